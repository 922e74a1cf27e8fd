import type { ReactElement } from "react";
import { View } from "react-native";
import { wrapDegrees } from "@/geometry";
import { Icon } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";

/** Labels say where swell or wind comes from. Arrows point where it goes: clockwise from up. */
export function arrowRotation(from: number): number {
  return wrapDegrees(from + 180);
}

interface Props {
  from: number | null;
  tone: Tone;
  size?: number;
}

export function FlowArrow({ from, tone, size = 16 }: Props): ReactElement | null {
  if (from === null) return null;
  return (
    <View testID="flow-arrow" style={{ transform: [{ rotate: `${arrowRotation(from)}deg` }] }}>
      <Icon name="navigation" tone={tone} size={size} />
    </View>
  );
}
