import { memo, type ReactElement } from "react";
import { Text } from "react-native-svg";
import { FONTS, type Tone, type Weight } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

interface Props {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: "start" | "middle" | "end";
  tone?: Tone;
  weight?: Weight;
  size?: number;
  children: string;
}

export const ChartText = memo(function ChartText({
  anchor = "middle",
  tone = "quiet",
  weight = "regular",
  size = 12,
  ...rest
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Text
      {...rest}
      textAnchor={anchor}
      fill={colours[tone]}
      fontFamily={FONTS[weight]}
      fontSize={size}
    />
  );
});
