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
    {
      title: "Force",
      width: 43,
      cell: ({ wind_kph }) => ({
        text: wind_kph === null ? DASH : String(beaufortForce(wind_kph)),
      }),
    },
  ];
}

export function buildConditionColumn(surface: Surface): Column<SeaHour> {
  return {
    title: "Condition",
    width: 112,
    cell({ wind_kph }) {
      const condition = getWindCondition(wind_kph, surface);
      return condition
        ? { text: condition.name, strong: true, note: condition.effect }
        : { text: DASH };
    },
  };
}
