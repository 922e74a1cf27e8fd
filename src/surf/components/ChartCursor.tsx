import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "@/numbers";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES } from "@/surf/chartLayout";
import { selectHour, useDisplayedHour } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { describeSea } from "@/surf/seaText";
import { windPhrase } from "@/surf/windText";
import type { Scale } from "@/ui/charts/scale";
import { timeScale } from "@/ui/charts/TimeAxis";
import { hourLabel } from "@/ui/hourly/lines";
import { themedSheet } from "@/ui/useTheme";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** Hours to move for a screen reader's action or a key. */
const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};
const DOT = 12;

/** Lies over the chart, so that a drag moves this alone. To a screen reader it is a slider. */
export function ChartCursor({ view, y }: { view: SurfView; y: Scale }): ReactElement {
  const { day, tides, isToday, selection } = view;
  const styles = useSheet();
  const format = useFormat();
  const { hour, isSelected } = useDisplayedHour(view);
  const hourIndex = day.hours.indexOf(hour);
  const lastIndex = day.hours.length - 1;

  const stepHour = (action: string): void => {
    const step = STEPS[action];
    if (step) selectHour(selection, day.hours[clamp(hourIndex + step, 0, lastIndex)].time);
  };
  const keyboard = {
    onKeyDown: (event: { nativeEvent: { key: string } }) => stepHour(event.nativeEvent.key),
  };

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait that VoiceOver needs.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label="Hour"
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={hourIndex}
      aria-valuetext={`${hourLabel(hour.time, day.zone, format.clock24)}: ${describeSea(hour.sea, format)}, ${windPhrase(hour.wind, format)}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => stepHour(nativeEvent.actionName)}
      {...keyboard}
      style={StyleSheet.absoluteFill}
    >
      {(isSelected || !isToday) && (
        <View style={[styles.cursor, { left: `${timeScale(day, 100)(hour.time)}%` }]}>
          <View style={[styles.line, styles.seaLine]} />
          {tides && <View style={[styles.line, styles.tideLine]} />}
          {hour.sea && <View style={[styles.dot, { top: y(hour.sea.height_m) - DOT / 2 }]} />}
        </View>
      )}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  cursor: { position: "absolute", top: 0, pointerEvents: "none" },
  line: { position: "absolute", left: -1, width: 2, backgroundColor: colours.text },
  seaLine: { top: LANES.sea.top, height: LANES.sea.bottom - LANES.sea.top },
  tideLine: { top: LANES.tide.top, height: LANES.tide.bottom - LANES.tide.top },
  dot: {
    position: "absolute",
    left: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.text,
  },
}));
