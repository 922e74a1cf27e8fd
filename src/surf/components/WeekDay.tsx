import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { longDate, shortWeekday } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import type { CleanWindow } from "@/surf/cleanWindow";
import { seaPhrase } from "@/surf/seaText";
import type { Sea } from "@/surf/surfHour";
import { prevailingWind, type SurfDay } from "@/surf/surfWeek";
import { windPhrase, windTone, windWord } from "@/surf/windText";
import { FlowArrow } from "@/ui/FlowArrow";
import { Icon } from "@/ui/Icon";
import { TapCover } from "@/ui/TapCover";
import { Text } from "@/ui/Text";
import { tint, TOUCH_TARGET } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

const TALLEST_BAR = 30;

interface Props {
  day: SurfDay;
  sea: Sea | null;
  window: CleanWindow | null;
  /** The height of the tallest bar. */
  scale_m: number;
  isToday: boolean;
  isBest: boolean;
  isChosen: boolean;
  onChoose(date: string): void;
}

export const WeekDay = memo(function WeekDay(props: Props): ReactElement {
  const { day, sea, window, scale_m, isToday, isBest, isChosen, onChoose } = props;
  const styles = useSheet();
  const format = useFormat();
  const wind = prevailingWind(window?.hours ?? day.daytime);
  const sentence = [
    `${longDate(day.date)}: ${seaPhrase(sea, format)}`,
    windPhrase(wind, format),
    window && `cleanest ${format.span(window, day.zone)}`,
    isBest && "the best day",
  ];

  return (
    <View style={[styles.day, isChosen && styles.chosen]}>
      <View aria-hidden style={styles.figures}>
        <Text
          variant="caption"
          tone={isBest ? "good" : isChosen ? "text" : "quiet"}
          weight={isChosen || isBest ? "semibold" : "regular"}
        >
          {isToday ? "Today" : shortWeekday(day.date)}
        </Text>
        <View style={styles.track}>
          {sea && (
            <View
              style={[
                styles.bar,
                sea.shows === "total" && styles.hollow,
                { height: Math.max(2, (TALLEST_BAR * sea.height_m) / scale_m) },
              ]}
            />
          )}
          {isBest && (
            <View style={styles.rosette}>
              <Icon name="check-decagram" tone="good" size={14} />
            </View>
          )}
        </View>
        <Text weight="bold" tone={sea ? "text" : "quiet"}>
          {format.height.number(sea?.height_m ?? null)}
        </Text>
        <Text variant="caption" tone="quiet">
          {sea?.shows === "flat" ? "flat" : format.period.text(sea?.train?.period_s ?? null)}
        </Text>
        <View style={styles.wind}>
          <FlowArrow from={wind.from_deg} tone={windTone(wind)} size={12} />
          <Text variant="axis" tone={windTone(wind)}>
            {windWord(wind, "shortest")}
          </Text>
        </View>
      </View>
      <TapCover
        role="radio"
        aria-checked={isChosen}
        label={sentence.filter(Boolean).join(", ")}
        onPress={() => onChoose(day.date)}
      />
    </View>
  );
});

const useSheet = themedSheet(({ colours, textScale }) => ({
  day: { flexGrow: 1, width: TOUCH_TARGET * textScale, borderRadius: 12, overflow: "hidden" },
  chosen: { backgroundColor: tint(colours.swell), boxShadow: `inset 0 0 0 1.5px ${colours.swell}` },
  figures: { alignItems: "center", paddingVertical: 5 },
  track: { height: TALLEST_BAR + 2, justifyContent: "flex-end", marginBottom: 2 },
  bar: { width: 20, borderRadius: 5, backgroundColor: colours.swell },
  hollow: { backgroundColor: colours.card, borderWidth: 1.5, borderColor: colours.quiet },
  rosette: {
    position: "absolute",
    right: -8,
    bottom: -1,
    borderRadius: 7,
    backgroundColor: colours.card,
  },
  wind: { flexDirection: "row", alignItems: "center" },
}));
