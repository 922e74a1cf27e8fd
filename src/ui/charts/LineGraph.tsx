import type { ReactElement } from "react";
import { LineChart } from "react-native-chart-kit/v2";
import { getExtent } from "@/numbers";
import { numberText } from "@/text";
import type { Span } from "@/time";
import { ChartFrame } from "@/ui/charts/ChartFrame";
import { TimeOverlay, type TimeLabel } from "@/ui/charts/TimeOverlay";
import { FONTS, type Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";
import type { Unit } from "@/units";

const GRAPH_HEIGHT = 158;
/** chart-kit leaves this padding below its labels, and the card already has its own. */
const CHART_KIT_BOTTOM_PADDING = 12;

interface Props {
  /** Starts the accessibility label: "Temperature graph". */
  name: string;
  /** In time order, with metric values. A null value leaves a gap in the line. */
  points: readonly { time: number; value: number | null }[];
  unit: Unit;
  /** The smallest metric range of the y axis, so that noise is not drawn as a steep line. */
  minRange?: number;
  /** Fixes the y axis to these metric values, in place of fitting it to `points`. */
  domain?: [number, number];
  tone: Tone;
  timeLabels: readonly TimeLabel[];
  night: readonly Span[];
  now: number | null;
}

// Blank labels make chart-kit reserve the height in which TimeOverlay draws the time labels.
const formatBlankLabel = (): string => " ";

export function LineGraph(props: Props): ReactElement | null {
  const { name, points, unit, minRange = 0, domain, tone, timeLabels, night, now } = props;
  const { colours } = useTheme();
  const extent = getExtent(points.map(({ value }) => value));
  if (!extent) return null;

  const summary = `${name}: lowest ${unit.text(extent.min)}, highest ${unit.text(extent.max)}.`;
  const padding = Math.max(0, minRange - (extent.max - extent.min)) / 2;
  const [axisMin, axisMax] = domain ?? [extent.min - padding, extent.max + padding];
  const span = { start: points[0].time, end: points[points.length - 1].time };
  const data = points.map(({ time, value }) => ({
    time,
    value: value === null ? null : unit.convert(value),
  }));
  const theme = {
    background: "transparent",
    plotBackground: "transparent",
    grid: colours.line,
    mutedText: colours.quiet,
    series: [colours[tone]],
    typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
  };

  return (
    <ChartFrame bleed height={GRAPH_HEIGHT} summary={summary}>
      {(width) => (
        <LineChart
          data={data}
          xKey="time"
          yKey="value"
          width={width}
          height={GRAPH_HEIGHT + CHART_KIT_BOTTOM_PADDING}
          theme={theme}
          showDots={false}
          showHorizontalGridLines
          yDomain={{ min: unit.convert(axisMin), max: unit.convert(axisMax), nice: true }}
          formatYLabel={(value) => numberText(value, unit.decimals)}
          formatXLabel={formatBlankLabel}
          labelStrategy="skip"
          labelMinGap={width}
          accessibilityLabel={summary}
          // chart-kit passes the plot's bounds only to renderCrosshair, which needs a selected point.
          crosshair
          activeDot={false}
          selectedIndex={points.findIndex(({ value }) => value !== null)}
          renderCrosshair={({ plot }) => (
            <TimeOverlay plot={plot} span={span} labels={timeLabels} night={night} now={now} />
          )}
        />
      )}
    </ChartFrame>
  );
}
