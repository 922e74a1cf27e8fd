import type { SeaHour } from "@/forecast/hours";
import { DASH } from "@/text";
import { buildDirectionColumn, unitColumn, type Column } from "@/ui/hourly/columns";
import type { Unit } from "@/units";
import { beaufortForce } from "@/wind/beaufort";
import { getWindCondition, type Surface } from "@/wind/conditions";

export function buildWindColumns(speedUnit: Unit): Column<SeaHour>[] {
  return [
    unitColumn("Wind", speedUnit, 38, (hour) => hour.wind_kph, { strong: true }),
    unitColumn("Gust", speedUnit, 38, (hour) => hour.gust_kph),
    buildDirectionColumn("From", "action", (hour) => hour.wind_deg),
  ];
}

export const FORCE_COLUMN: Column<SeaHour> = {
  title: "Force",
  width: 38,
  cell: ({ wind_kph }) => ({ text: wind_kph === null ? DASH : String(beaufortForce(wind_kph)) }),
};

/** The Beaufort force with its name and its visible effect on `surface`. */
export function buildConditionColumn(surface: Surface): Column<SeaHour> {
  return {
    title: "Force",
    width: 126,
    cell({ wind_kph }) {
      const condition = getWindCondition(wind_kph, surface);
      if (!condition) return { text: DASH };
      return { text: `${condition.force} ${condition.name}`, strong: true, note: condition.effect };
    },
  };
}
