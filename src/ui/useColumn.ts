import { useWindowDimensions } from "react-native";
import { MAX_COLUMN_WIDTH } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

interface Column {
  width: number;
  /** A small phone, or a larger one with bigger text. */
  narrow: boolean;
  /** So little room for text that what stood side by side should stack. */
  stacked: boolean;
}

export function useColumn(): Column {
  const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
  const roomForText = width / useTheme().textScale;
  return { width, narrow: roomForText < 360, stacked: roomForText < 320 };
}
