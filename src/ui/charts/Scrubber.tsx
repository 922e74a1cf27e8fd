import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "@/numbers";

interface Props {
  /** From 0 at the left edge to 1 at the right. Keep its identity stable during a drag. */
  onScrub(fraction: number): void;
  children: ReactNode;
}

/** Reads taps and sideways drags along a chart, and leaves vertical drags to the page. */
export function Scrubber({ onScrub, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const gesture = useMemo(() => {
    const report = ({ x }: { x: number }): void => {
      if (width > 0) onScrub(clamp(x / width, 0, 1));
    };
    const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-10, 10]);
    return Gesture.Race(
      drag.onStart(report).onUpdate(report),
      Gesture.Tap().runOnJS(true).maxDistance(10).onStart(report),
    );
  }, [onScrub, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {children}
      </View>
    </GestureDetector>
  );
}
