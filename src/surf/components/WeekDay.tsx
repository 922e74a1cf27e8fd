import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { longDate, shortWeekday } from "@/dateText";
import { useFormat, type Format } from "@/settings/hooks/useFormat";
import { describeSea } from "@/surf/seaText";
import type { Sea } from "@/surf/surfHour";
import type { DaySummary } from "@/surf/weekSummary";
import { windPhrase, windTone, windWord } from "@/surf/windText";
import { FlowArrow } from "@/ui/FlowArrow";
import { TapCover } from "@/ui/TapCover";
import { Text } from "@/ui/Text";
import { tint } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

const BAR_HEIGHT = { min: 2, max: 32 };

interface Props {
  summary: DaySummary;
  width: number;
  isSelected: boolean;
  onSelect(date: string): void;
}

function formatPeriod(sea: Sea | null, format: Format): string {
  if (sea?.shows === "flat") return "flat";
  if (sea?.train?.role === "heading away") return "away";
  return format.period.text(sea?.train?.period_s ?? null);
}

export const WeekDay = memo(function WeekDay(props: Props): ReactElement {
  const { summary, width, isSelected, onSelect } = props;
  const { day, outlook, sea, relativeHeight, wind, isBest } = summary;
  const styles = useSheet();
  const format = useFormat();
  const barHeight = Math.max(BAR_HEIGHT.min, BAR_HEIGHT.max * relativeHeight);
  const nameTone = isSelected ? "text" : "quiet";
  const labelParts = [
    `${longDate(day.date)}: ${describeSea(sea, format)}`,
    windPhrase(wind, format),
    outlook.window && `cleanest ${format.span(outlook.window, day.zone)}`,
    isBest && "the best day",
  ];

  return (
    <View style={[styles.day, { width }, isSelected && styles.selected]}>
      <View aria-hidden style={styles.values}>
        <View style={[styles.name, isBest && styles.bestName]}>
          <Text
            variant="caption"
            tone={isBest ? "card" : nameTone}
            weight={isSelected || isBest ? "semibold" : "regular"}
          >
            {shortWeekday(day.date)}
          </Text>
        </View>
        <View style={styles.track}>
          {sea && (
            <View
              style={[styles.bar, sea.shows === "total" && styles.totalBar, { height: barHeight }]}
            />
          )}
        </View>
        <Text weight="bold" tone={sea ? "text" : "quiet"}>
          {format.height.number(sea?.height_m ?? null)}
        </Text>
        <Text variant="caption" tone="quiet">
          {formatPeriod(sea, format)}
        </Text>
        <View style={styles.wind}>
          <FlowArrow from={wind.from_deg} tone={windTone(wind)} size={13} />
          <Text variant="caption" tone={windTone(wind)} weight="semibold">
            {format.speed.number(wind.kph)}
          </Text>
        </View>
        <Text variant="caption" tone={windTone(wind)} style={styles.windEffect}>
          {windWord(wind, "shortest")}
        </Text>
      </View>
      {isSelected && <View style={styles.outline} />}
      <TapCover
        role="radio"
        aria-checked={isSelected}
        label={labelParts.filter(Boolean).join(", ")}
        onPress={() => onSelect(day.date)}
      />
    </View>
  );
});

const useSheet = themedSheet(({ colours }) => ({
  day: { flexGrow: 1, borderRadius: 12, overflow: "hidden" },
  selected: { backgroundColor: tint(colours.swell) },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colours.swell,
  },
  values: { alignItems: "center", paddingVertical: 5 },
  name: { borderRadius: 8, paddingHorizontal: 4 },
  bestName: { backgroundColor: colours.good },
  track: { height: BAR_HEIGHT.max + 3, justifyContent: "flex-end", marginBottom: 2 },
  bar: { width: 20, borderRadius: 5, backgroundColor: colours.swell },
  totalBar: { backgroundColor: colours.card, borderWidth: 1.5, borderColor: colours.quiet },
  wind: { flexDirection: "row", alignItems: "center", columnGap: 1, marginTop: 2 },
  windEffect: { marginTop: -4 },
}));
