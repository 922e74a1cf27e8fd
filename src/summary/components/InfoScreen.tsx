import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { longDate } from "@/dateText";
import { SourceBanner } from "@/forecast/components/SourceBanner";
import { SourceNote } from "@/forecast/components/SourceNote";
import type { Source } from "@/forecastSchema";
import { stationPath } from "@/stations/stationPath";
import { ReadingView } from "@/summary/components/ReadingView";
import { StatusBanner } from "@/summary/components/StatusBanner";
import { useSummary, type Summary } from "@/summary/hooks/useSummary";
import { getLoadedData, MEASURES, type Measure } from "@/summary/measures";
import { DASH } from "@/text";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { PageNotFound } from "@/ui/PageNotFound";
import { Page } from "@/ui/Page";
import { RichText } from "@/ui/RichText";
import { Text } from "@/ui/Text";

function getModelSource({ dataSource }: Measure, { forecast }: Summary): Source | undefined {
  if (dataSource === "device" || dataSource === "tides") return undefined;
  return forecast.data?.sources[dataSource];
}

export function InfoScreen(): ReactElement {
  const params = useLocalSearchParams<{ measure: string }>();
  const summary = useSummary();
  const measure = MEASURES.find(({ id }) => id === params.measure);
  if (!measure) return <PageNotFound />;

  const { station, day, isToday } = summary;
  const reading = measure.getReading(summary);
  const loaded = getLoadedData(measure, summary);
  const source = getModelSource(measure, summary);
  const timeLabel = isToday ? "now" : `midday on ${longDate(day.date)}`;

  return (
    <Page title={reading.title ?? measure.title}>
      {loaded && <StatusBanner requests={[loaded]} />}
      {source && <SourceBanner sources={[source]} />}
      <Card>
        <View accessible testID="info-value">
          <Text tone="quiet">
            {station.name}, {source ? timeLabel : longDate(day.date)}
          </Text>
          <ReadingView reading={reading} tone={measure.tone} />
          {source && reading.value === DASH && (
            <Text tone="quiet">The forecast has no value for this place and hour.</Text>
          )}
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
      {source && <SourceNote subject="Source" source={source} />}
    </Page>
  );
}
