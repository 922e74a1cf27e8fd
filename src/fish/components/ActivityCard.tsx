import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityBars } from "@/fish/components/ActivityBars";
import { FishRating } from "@/fish/components/FishRating";
import { type FishDay, getSortedPeriods } from "@/fish/fishDay";
import { describeNextPeriod, getRatingName } from "@/fish/fishText";
import { useFormat } from "@/settings/hooks/useFormat";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Card } from "@/ui/Card";
import { Headline } from "@/ui/Headline";
import { Row } from "@/ui/Row";
import { Strong, Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";

export function ActivityCard({ fish }: { fish: FishDay }): ReactElement {
  const format = useFormat();
  const { stacked } = useColumn();
  const { day, isToday, focusTime } = useOpenStation();
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <View style={styles.headline}>
          <Headline label="Fish activity" value={getRatingName(fish.rating)} />
        </View>
        <View style={!stacked && styles.score}>
          <FishRating rating={fish.rating} size={28} />
          <Text tone="quiet">
            Day score <Strong>{fish.score}</Strong>
          </Text>
        </View>
      </Row>
      {isToday && (
        <Text tone="quiet">
          {describeNextPeriod(getSortedPeriods(fish), focusTime, day.zone, format)}
        </Text>
      )}
      <ActivityBars fish={fish} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  headline: { flexShrink: 1 },
  score: { alignItems: "flex-end" },
});
