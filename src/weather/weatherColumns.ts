import type { Hour, SeaHour } from "@/forecast/hours";
import { numberText } from "@/text";
import { unitColumn, type Column } from "@/ui/hourly/columns";
import type { Units } from "@/units";

/** The weather indicators that both the Weather and the Marine table list. */
export function buildWeatherColumns(units: Units): Column<SeaHour>[] {
  return [
    unitColumn("Air", units.temperature, 30, (hour) => hour.temp_c, { strong: true }),
    unitColumn("Feels", units.temperature, 34, (hour) => hour.feels_c),
    unitColumn("Rain", units.rain, 34, (hour) => hour.precip_mm),
    unitColumn("Cloud", units.percent, 36, (hour) => hour.cloud_pct),
    unitColumn("Visibility", units.fineDistance, 50, (hour) => hour.vis_km),
    unitColumn("Humidity", units.percent, 52, (hour) => hour.humidity_pct),
    unitColumn("Dew point", units.temperature, 58, (hour) => hour.dew_c),
    unitColumn("Wind chill", units.temperature, 56, (hour) => hour.windchill_c),
  ];
}

export const AIR_QUALITY_COLUMN: Column<Hour> = {
  title: "Air quality",
  unit: "US AQI",
  width: 62,
  cell: (hour) => ({ text: numberText(hour.aqi) }),
};
