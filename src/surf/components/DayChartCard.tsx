import { useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import { heightAxis } from "@/surf/chartLayout";
import { ChartCursor } from "@/surf/components/ChartCursor";
import { ChartHeading } from "@/surf/components/ChartHeading";
import { DayChart } from "@/surf/components/DayChart";
import { chooseHour } from "@/surf/hooks/useShownHour";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { isAlmostTideless } from "@/tides/coefficient";
import { atGauge } from "@/tides/tideText";
import { HOUR } from "@/time";
import { Card } from "@/ui/Card";
import { Legend } from "@/ui/charts/Legend";
import { Scrubber } from "@/ui/charts/Scrubber";
import { rowAt } from "@/ui/hourly/lines";
import { Row } from "@/ui/Row";

function noTideText({ station }: SurfView): string {
  if (!station.gauge) return "No tide gauge near here";
  return isAlmostTideless(station.meanSpringRange_m) ? "Almost no tide here" : "Tide not loaded";
}

export function DayChartCard({ view }: { view: SurfView }): ReactElement {
  const { week, day, tides, choice } = view;
  const format = useFormat();
  const axis = useMemo(() => heightAxis(week, format.height), [week, format]);
  const chooseNearestHour = useCallback(
    (fraction: number) => {
      const time = day.start + fraction * (day.end - day.start);
      chooseHour(choice, rowAt(day.hours, time + HOUR / 2).time);
    },
    [day, choice],
  );

  return (
    <Card style={styles.card}>
      <ChartHeading view={view} />
      <Scrubber onScrub={chooseNearestHour}>
        <DayChart view={view} axis={axis} />
        <ChartCursor view={view} y={axis.y} />
      </Scrubber>
      <Row wrap gap={12} style={styles.legend}>
        <Legend tone="swell" text="Swell" />
        <Legend tone="quiet" icon="dots-horizontal" text="Total sea" />
        <Legend tone="quiet" icon="weather-windy" text={`Wind, ${format.speed.symbol}`} />
        {tides ? (
          <Legend tone="tide" text={`Tide${atGauge(tides.gauge)}`} />
        ) : (
          <Legend tone="quiet" icon="circle-off-outline" text={noTideText(view)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, gap: 0 },
  legend: { marginTop: 8 },
});
