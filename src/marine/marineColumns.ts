import type { Hour } from "@/forecast/hours";
import { buildDirectionColumn, unitColumn, type Column } from "@/ui/hourly/columns";
import type { Units } from "@/units";
import { buildWeatherColumns } from "@/weather/weatherColumns";
import { buildWindColumns, FORCE_COLUMN } from "@/wind/windColumns";

export function buildMarineColumns(units: Units): Column<Hour>[] {
  return [
    ...buildWindColumns(units.speed),
    FORCE_COLUMN,
    unitColumn("Waves", units.height, 40, (hour) => hour.waveSig_m, { strong: true }),
    unitColumn("Swell", units.height, 34, (hour) => hour.swell_m),
    unitColumn("Period", units.period, 40, (hour) => hour.swellPeriod_s),
    buildDirectionColumn("Swell from", "swell", (hour) => hour.swellDir_deg),
    unitColumn("Water", units.temperature, 38, (hour) => hour.waterTemp_c, { strong: true }),
    ...buildWeatherColumns(units),
    unitColumn("Pressure", units.pressure, 56, (hour) => hour.pressure_hpa),
  ];
}
