import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";

interface Props {
  /** What a screen reader hears in place of the picture. */
  summary: string;
  height: number;
  /** Reaches the card's edges, for a chart that brings its own padding. */
  bleed?: boolean;
  children(width: number): ReactNode;
}

export function ChartFrame({ summary, height, bleed, children }: Props): ReactElement {
  // Starting from a card's width lets the first frame draw the chart.
  const cardWidth = useColumn().width - (bleed ? 2 : 4) * GUTTER;
  const [shortfall, setShortfall] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height, marginHorizontal: bleed ? -GUTTER : 0 }}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setShortfall(Math.round(cardWidth - layout.width));
      }}
    >
      {children(cardWidth - shortfall)}
    </View>
  );
}
