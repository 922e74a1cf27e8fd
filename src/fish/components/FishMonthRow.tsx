import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FishRating } from "@/fish/components/FishRating";
import { type FishDay, getSortedPeriods } from "@/fish/fishDay";
import { formatRating } from "@/fish/fishText";
import { useScoreColumnStyle } from "@/fish/hooks/useScoreColumnStyle";
import type { SolunarPeriod } from "@/fish/solunar";
import { useFormat } from "@/settings/hooks/useFormat";
import { capitalised, DASH } from "@/text";
import { timeAt } from "@/time";
import { Icon } from "@/ui/Icon";
import { MonthTableRow } from "@/ui/MonthTable";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";

interface Props {
  fish: FishDay;
  isBest: boolean;
  zone: string;
  today: string;
}

export function FishMonthRow({ fish, isBest, zone, today }: Props): ReactElement {
  const format = useFormat();
  const { narrow, stacked } = useColumn();
  const scoreColumnStyle = useScoreColumnStyle();
  const dayStart = timeAt(fish.date, 0, zone);

  const formatTimes = (period: SolunarPeriod): string =>
    period.start < dayStart ? `until ${format.time(period.end, zone)}` : format.span(period, zone);
  const describePeriod = (period: SolunarPeriod): string =>
    `${capitalised(period.strength)} ${formatTimes(period)}`;
  const ratingLabel = `${formatRating(fish.rating)}, score ${fish.score}${isBest ? ", one of the best days" : ""}`;

  const renderPeriod = (period: SolunarPeriod, index: number): ReactElement => (
    <Text
      key={index}
      numeric={format.clock24}
      variant={narrow || !format.clock24 ? "caption" : "body"}
      tone={period.strength === "major" ? "text" : "quiet"}
    >
      {formatTimes(period)}
    </Text>
  );
  const columns = Object.entries({ Major: fish.majors, Minor: fish.minors }).map(
    ([title, periods]) => (
      <View key={title} style={!stacked && styles.fill}>
        {stacked && (
          <Text variant="caption" weight="semibold">
            {title}
          </Text>
        )}
        {periods.length > 0 ? periods.map(renderPeriod) : <Text tone="quiet">{DASH}</Text>}
      </View>
    ),
  );
  const score = (
    <View style={scoreColumnStyle ?? styles.scoreLine}>
      <FishRating rating={fish.rating} size={scoreColumnStyle ? 14 : 20} />
      <Row gap={2}>
        {isBest && <Icon name="star" tone="fish" size={16} />}
        <Text numeric weight={isBest ? "bold" : "semibold"} tone={isBest ? "fish" : "text"}>
          {stacked ? `Score ${fish.score}` : fish.score}
        </Text>
      </Row>
    </View>
  );

  return (
    <MonthTableRow
      date={fish.date}
      today={today}
      sentence={[ratingLabel, ...getSortedPeriods(fish).map(describePeriod)].join(". ")}
    >
      <View style={!stacked && styles.fill}>
        {!scoreColumnStyle && score}
        {stacked ? columns : <Row gap={0}>{columns}</Row>}
      </View>
      {scoreColumnStyle && score}
    </MonthTableRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scoreLine: { flexDirection: "row", alignItems: "center", gap: 8 },
});
