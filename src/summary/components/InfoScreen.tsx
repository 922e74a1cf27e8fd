import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { longDate } from "@/dateText";
import { SourceBanner } from "@/forecast/components/SourceBanner";
import { SourceNote } from "@/forecast/components/SourceNote";
import { stationPath } from "@/stations/stationPath";
import { ReadingView } from "@/summary/components/ReadingView";
import { StatusBanner } from "@/summary/components/StatusBanner";
import { evaluateMeasure } from "@/summary/evaluateMeasure";
import { useSummary } from "@/summary/hooks/useSummary";
import { MEASURES } from "@/summary/measures";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { PageNotFound } from "@/ui/PageNotFound";
import { Page } from "@/ui/Page";
import { RichText } from "@/ui/RichText";
import { Text } from "@/ui/Text";

export function InfoScreen(): ReactElement {
  const params = useLocalSearchParams<{ measure: string }>();
  const summary = useSummary();
  const measure = MEASURES.find(({ id }) => id === params.measure);
  if (!measure) return <PageNotFound />;

  const { station, day, isToday } = summary;
  const { reading, request, source } = evaluateMeasure(measure, summary);
  const timeLabel = isToday ? "now" : `midday on ${longDate(day.date)}`;

  return (
    <Page title={reading.title ?? measure.title}>
      {request && <StatusBanner requests={[request]} />}
      {source && <SourceBanner sources={[source]} />}
      <Card>
        <View accessible testID="info-value">
          <Text tone="quiet">
            {station.name}, {source ? timeLabel : longDate(day.date)}
          </Text>
          <ReadingView reading={reading} tone={measure.tone} />
        </View>
      </Card>
      <Card title="What it means">
        <RichText markdown={measure.explanation} />
      </Card>
      <Button
        kind="filled"
        label={`Open ${measure.tab.title}`}
        onPress={() => router.dismissTo(stationPath(station.id, measure.tab.name))}
      />
      {/* `distance_km` is omitted because water temperature is sampled at a different node. */}
      {source && <SourceNote subject="Source" source={{ ...source, distance_km: null }} />}
    </Page>
  );
}
