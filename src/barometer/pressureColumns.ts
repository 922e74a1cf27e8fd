import { TREND_HOURS, type PressureDirection, type PressureHour } from "@/barometer/pressure";
import { capitalised, DASH, numberText } from "@/text";
import { unitColumn, type Column } from "@/ui/hourly/columns";
import type { IconName } from "@/ui/Icon";
import type { Unit } from "@/units";

export const TREND_ICONS: Record<PressureDirection, IconName> = {
  rising: "arrow-top-right",
  steady: "arrow-right",
  falling: "arrow-bottom-right",
};

/** "+1.2", with at least one decimal, since the thresholds lie within a few hPa of zero. */
export function formatPressureChange(change_hpa: number, unit: Unit): string {
  const text = numberText(unit.convert(change_hpa), Math.max(1, unit.decimals));
  return Number(text) > 0 ? `+${text}` : text;
}

export function buildPressureColumns(unit: Unit): Column<PressureHour>[] {
  return [
    unitColumn("Pressure", unit, 60, (hour) => hour.pressure_hpa, { strong: true }),
    {
      title: `${TREND_HOURS} h change`,
      unit: unit.symbol,
      width: 76,
      cell: ({ trend }) => ({ text: trend ? formatPressureChange(trend.change_hpa, unit) : DASH }),
    },
    {
      title: "Trend",
      width: 66,
      cell: ({ trend }) =>
        trend
          ? {
              text: capitalised(trend.direction),
              icon: TREND_ICONS[trend.direction],
              markTone: "action",
            }
          : { text: DASH },
    },
  ];
}
