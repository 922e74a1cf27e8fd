import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "@/numbers";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES } from "@/surf/chartLayout";
import { chooseHour, useShownHour } from "@/surf/hooks/useShownHour";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { seaPhrase } from "@/surf/seaText";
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
  const { day, tides, isToday, choice } = view;
  const styles = useSheet();
  const format = useFormat();
  const { hour, isChosen } = useShownHour(view);
  const at = day.hours.indexOf(hour);
  const last = day.hours.length - 1;

  const step = (action: string): void => {
    const hours = STEPS[action];
    if (hours) chooseHour(choice, day.hours[clamp(at + hours, 0, last)].time);
  };
  const keyboard = {
    onKeyDown: (event: { nativeEvent: { key: string } }) => step(event.nativeEvent.key),
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Hour"
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={at}
      aria-valuetext={`${hourLabel(hour.time, day.zone, format.clock24)}: ${seaPhrase(hour.sea, format)}, ${windPhrase(hour.wind, format)}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...keyboard}
      style={StyleSheet.absoluteFill}
    >
      {(isChosen || !isToday) && (
        <View style={[styles.cursor, { left: `${timeScale(day, 100)(hour.time)}%` }]}>
          <View style={[styles.line, styles.overSea]} />
          {tides && <View style={[styles.line, styles.overTide]} />}
          {hour.sea && <View style={[styles.dot, { top: y(hour.sea.height_m) - DOT / 2 }]} />}
        </View>
      )}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  cursor: { position: "absolute", top: 0, pointerEvents: "none" },
  line: { position: "absolute", left: -1, width: 2, backgroundColor: colours.text },
  overSea: { height: LANES.sea.bottom },
  overTide: { top: LANES.wind.bottom + 4, height: LANES.tide.floor - LANES.wind.bottom - 4 },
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
