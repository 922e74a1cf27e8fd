import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { offsetMinutes, type CalendarDay } from "@/time";
import type { TableShape } from "@/ui/hourly/columns";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

export const BODY_OVER_CAPTION = 15 / 13;
// Cells are left-aligned, so the last one leaves a margin of its own.
const PADDING = { paddingLeft: GUTTER, paddingRight: 6 };
const TIGHT_PADDING = { paddingLeft: 10, paddingRight: 3 };
const LABELLED_CELL_WIDTH = 135;

export interface TableLayout {
  /** The columns do not fit, so a row takes several lines with a label beside each value. */
  wrapped: boolean;
  variant: "body" | "caption";
  padding: typeof PADDING;
  timeCell: Pick<ViewStyle, "width">;
  cells: Pick<ViewStyle, "width" | "minWidth">[];
}

/** In 13 pt type. A zone with a fractional UTC offset has 12-hour labels as wide as "10:30pm". */
export function getTimeColumnWidth(day: CalendarDay, clock24: boolean): number {
  return clock24 || offsetMinutes(day.start, day.zone) % 60 === 0 ? 44 : 60;
}

export function useTableLayout<Row>({ columns, day, clock24 }: TableShape<Row>): TableLayout {
  const { textScale } = useTheme();
  const { width, narrow } = useColumn();
  const timeWidth = getTimeColumnWidth(day, clock24);

  return useMemo(() => {
    const padding = narrow ? TIGHT_PADDING : PADDING;
    const availableWidth =
      (width - 2 * GUTTER - padding.paddingLeft - padding.paddingRight) / textScale;
    const requiredWidth = columns.reduce((sum, column) => sum + column.width, timeWidth);
    const wrapped = requiredWidth > availableWidth;
    const cellsPerLine = Math.max(1, Math.floor(availableWidth / LABELLED_CELL_WIDTH));
    const toPercentWidth = (points: number): `${number}%` => `${(100 * points) / requiredWidth}%`;
    return {
      wrapped,
      variant: requiredWidth * BODY_OVER_CAPTION <= availableWidth ? "body" : "caption",
      padding,
      timeCell: { width: wrapped ? "100%" : toPercentWidth(timeWidth) },
      cells: columns.map((column) =>
        wrapped
          ? { minWidth: `${Math.floor(100 / cellsPerLine)}%` }
          : { width: toPercentWidth(column.width) },
      ),
    };
  }, [columns, timeWidth, width, narrow, textScale]);
}
