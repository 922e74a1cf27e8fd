import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { longDate } from "@/dateText";
import { SourceBanner } from "@/forecast/components/SourceBanner";
import { StatusBanner } from "@/summary/components/StatusBanner";
import { SummaryTile } from "@/summary/components/SummaryTile";
import { usePrefetchTabs } from "@/summary/hooks/usePrefetchTabs";
import { useSummary } from "@/summary/hooks/useSummary";
import { MEASURES } from "@/summary/measures";
import { Banner } from "@/ui/Banner";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";
import { CARD_GAP } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";

const SECTION_TITLES = [...new Set(MEASURES.map(({ section }) => section))];

export function SummaryTab(): ReactElement {
  const summary = useSummary();
  const { narrow, stacked } = useColumn();
  const { forecast, tides, day, isToday } = summary;
  usePrefetchTabs(summary.station.id, forecast.state !== "loading" && tides.state !== "loading");

  const sections = SECTION_TITLES.map((title) => {
    const measures = MEASURES.filter(({ section }) => section === title);
    const isRow = measures.length > 1 && !stacked;
    const tiles = measures.map((measure) => (
      <View key={measure.id} style={isRow && styles.cell}>
        <SummaryTile measure={measure} summary={summary} compact={isRow && narrow} />
      </View>
    ));
    return { title, content: <View style={isRow ? styles.row : styles.column}>{tiles}</View> };
  });
  const top = (
    <>
      <StatusBanner requests={[forecast, tides]} />
      {forecast.data && <SourceBanner sources={Object.values(forecast.data.sources)} />}
      {!isToday && (
        <Banner icon="clock-outline" tone="action" text={`At midday on ${longDate(day.date)}`} />
      )}
    </>
  );

  return (
    <SectionedScroll
      top={top}
      sections={sections}
      onRefresh={() => Promise.all([forecast.refresh(), tides.refresh()])}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CARD_GAP },
  column: { gap: CARD_GAP },
  cell: { flex: 1 },
});
