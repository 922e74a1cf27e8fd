import { memo, useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import { heightAxis } from "@/surf/chartLayout";
import { ChartCursor } from "@/surf/components/ChartCursor";
import { ChartHeading } from "@/surf/components/ChartHeading";
import { DayChart } from "@/surf/components/DayChart";
import { LaneLabels } from "@/surf/components/LaneLabels";
import { selectHour } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { isAlmostTideless } from "@/tides/coefficient";
import { atGauge, NO_GAUGE_MESSAGE, TIDELESS_MESSAGE } from "@/tides/tideText";
import { HOUR } from "@/time";
import { Card } from "@/ui/Card";
import { Legend } from "@/ui/charts/Legend";
import { Scrubber } from "@/ui/charts/Scrubber";
import { rowAt } from "@/ui/hourly/lines";
import { Fill, Row } from "@/ui/Row";

function getTideLabel({ station, tides }: SurfView): string {
  if (tides) return `Tide${atGauge(tides.gauge)}`;
  if (!station.gauge) return NO_GAUGE_MESSAGE;
  return isAlmostTideless(station.meanSpringRange_m) ? TIDELESS_MESSAGE : "Tide not loaded";
}

interface LegendProps {
  tideLabel: string;
  hasTide: boolean;
}

const ChartLegend = memo(function ChartLegend({ tideLabel, hasTide }: LegendProps): ReactElement {
  return (
    <Row wrap gap={12} style={styles.legend}>
      <Legend tone="swell" text="Swell" />
      <Legend tone="quiet" icon="dots-horizontal" text="Total sea" />
      {hasTide ? (
        <Legend tone="tide" text={tideLabel} />
      ) : (
        <Legend tone="quiet" icon="circle-off-outline" text={tideLabel} />
      )}
    </Row>
  );
});

export function DayChartCard({ view }: { view: SurfView }): ReactElement {
  const { week, day, tides, selection } = view;
  const format = useFormat();
  const axis = useMemo(() => heightAxis(week, format.height), [week, format]);
  const selectNearestHour = useCallback(
    (fraction: number) => {
      const time = day.start + fraction * (day.end - day.start);
      selectHour(selection, rowAt(day.hours, time + HOUR / 2).time);
    },
    [day, selection],
  );

  return (
    <Card style={styles.card}>
      <ChartHeading view={view} />
      <Row gap={0} style={styles.chart}>
        <LaneLabels axis={axis} hasTide={tides !== null} />
        <Fill>
          <Scrubber onScrub={selectNearestHour}>
            <DayChart view={view} axis={axis} />
            <ChartCursor view={view} y={axis.y} />
          </Scrubber>
        </Fill>
      </Row>
      <ChartLegend tideLabel={getTideLabel(view)} hasTide={tides !== null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, gap: 0 },
  chart: { alignItems: "flex-start", marginLeft: -8, marginRight: -2 },
  legend: { marginTop: 8 },
});
