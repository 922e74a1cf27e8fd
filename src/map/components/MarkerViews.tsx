import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, type Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

interface CircleProps {
  diameter: number;
  fillTone: Tone;
  borderTone: Tone;
  children: ReactNode;
}

function MarkerCircle({ diameter, fillTone, borderTone, children }: CircleProps): ReactElement {
  const { colours } = useTheme();
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: colours[fillTone],
    borderColor: colours[borderTone],
  };
  return (
    <View style={[styles.centred, styles.touchTarget]}>
      <View style={[styles.centred, styles.circle, circleStyle]}>{children}</View>
    </View>
  );
}

export function ClusterBubble({ count }: { count: number }): ReactElement {
  const diameter = Math.min(TOUCH_TARGET, 28 + 4 * String(count).length);
  return (
    <MarkerCircle diameter={diameter} fillTone="card" borderTone="action">
      <Text variant="axis" weight="bold" tone="action">
        {count}
      </Text>
    </MarkerCircle>
  );
}

interface PinProps {
  hasTides: boolean;
  isSelected: boolean;
}

export function StationPin({ hasTides, isSelected }: PinProps): ReactElement {
  const diameter = isSelected ? 42 : 30;
  const unselectedTone = hasTides ? "tide" : "quiet";
  return (
    <MarkerCircle
      diameter={diameter}
      fillTone={isSelected ? "now" : unselectedTone}
      borderTone="card"
    >
      <Icon name={hasTides ? "waves" : "map-marker"} tone="onAction" size={isSelected ? 22 : 16} />
    </MarkerCircle>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  touchTarget: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  circle: { borderRadius: TOUCH_TARGET / 2, borderWidth: 2 },
});
