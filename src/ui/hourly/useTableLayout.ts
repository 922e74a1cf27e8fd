import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { offsetMinutes } from "@/time";
import type { TableShape } from "@/ui/hourly/columns";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

const BODY_OVER_CAPTION = 15 / 13;
const TIGHT_PADDING = 10;
const LABELLED_CELL_WIDTH = 135;

export interface TableLayout {
  /** The columns do not fit, so a row takes several lines with a label beside each value. */
  wrapped: boolean;
  variant: "body" | "caption";
  padding: Pick<ViewStyle, "paddingHorizontal">;
  timeCell: Pick<ViewStyle, "width">;
  cells: Pick<ViewStyle, "width" | "minWidth">[];
}

export function useTableLayout<Row>({ columns, day, clock24 }: TableShape<Row>): TableLayout {
  const { textScale } = useTheme();
  const { width, narrow } = useColumn();
  const timeWidth = clock24 || offsetMinutes(day.start, day.zone) % 60 === 0 ? 44 : 60;

  return useMemo(() => {
    const paddingHorizontal = narrow ? TIGHT_PADDING : GUTTER;
    const room = (width - 2 * (GUTTER + paddingHorizontal)) / textScale;
    const needed = columns.reduce((sum, column) => sum + column.width, timeWidth);
    const wrapped = needed > room;
    const across = Math.max(1, Math.floor(room / LABELLED_CELL_WIDTH));
    const share = (points: number): `${number}%` => `${(100 * points) / needed}%`;
    return {
      wrapped,
      variant: needed * BODY_OVER_CAPTION <= room ? "body" : "caption",
      padding: { paddingHorizontal },
      timeCell: { width: wrapped ? "100%" : share(timeWidth) },
      cells: columns.map((column) =>
        wrapped ? { minWidth: `${Math.floor(100 / across)}%` } : { width: share(column.width) },
      ),
    };
  }, [columns, timeWidth, width, narrow, textScale]);
}
