import { useMemo } from "react";
import type { TableShape } from "@/ui/hourly/columns";
import {
  BODY_OVER_CAPTION,
  getTimeColumnWidth,
  type TableLayout,
} from "@/ui/hourly/useTableLayout";
import { GUTTER, TOUCH_TARGET } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

/** The padding before the first scrolling column. */
export const CELLS_PADDING = 12;
const COLUMN_GAP = 8;
/** Body text stops growing at this scale. */
const MAX_TEXT_SCALE = 2;

export interface WideLayout extends TableLayout {
  /** Fixed, so that the time column and the scrolling columns stay aligned. */
  rowHeight: number;
  /** The total width of the scrolling columns. */
  contentWidth: number;
}

/** Column widths in points, for a table that scrolls horizontally. */
export function useWideLayout<Row>({ columns, day, clock24 }: TableShape<Row>): WideLayout {
  const textScale = Math.min(useTheme().textScale, MAX_TEXT_SCALE);
  const timeWidth = getTimeColumnWidth(day, clock24);

  return useMemo(() => {
    const scaleWidth = (width: number): number => width * BODY_OVER_CAPTION * textScale;
    const columnWidths = columns.map((column) => scaleWidth(column.width) + COLUMN_GAP);
    return {
      wrapped: false,
      variant: "body",
      padding: { paddingLeft: GUTTER, paddingRight: 0 },
      timeCell: { width: scaleWidth(timeWidth) },
      cells: columnWidths.map((width) => ({ width })),
      contentWidth: columnWidths.reduce((sum, width) => sum + width, CELLS_PADDING),
      rowHeight: Math.max(TOUCH_TARGET, Math.round(28 * textScale)),
    };
  }, [columns, timeWidth, textScale]);
}
