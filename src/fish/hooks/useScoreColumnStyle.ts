import type { ViewStyle } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

const SCORE_COLUMN: ViewStyle = { width: 56, alignItems: "flex-end" };
const MIN_WIDTH_FOR_12_HOUR_TIMES = 410;

/** The style of the month table's score column, or null when the row is too narrow for one. */
export function useScoreColumnStyle(): ViewStyle | null {
  const { width, stacked } = useColumn();
  const { textScale } = useTheme();
  const isWideEnough = useFormat().clock24
    ? !stacked
    : width / textScale >= MIN_WIDTH_FOR_12_HOUR_TIMES;
  return isWideEnough ? SCORE_COLUMN : null;
}
