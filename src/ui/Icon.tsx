import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export const ICON_FONT = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = "quiet", size = 22 }: Props): ReactElement {
  const { colours } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colours[tone]} />;
});
