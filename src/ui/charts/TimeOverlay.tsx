import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";
import { clamp } from "@/numbers";
import { contains, overlaps, type Span } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import { linearScale } from "@/ui/charts/scale";
import { TimeMarker } from "@/ui/charts/TimeAxis";
import { PALETTES } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const LABEL_BASELINE_OFFSET = 18;

export interface TimeLabel {
  time: number;
  text: string;
}

interface Props {
  plot: { x: number; y: number; width: number; height: number };
  /** The times at the left and right edges of `plot`. */
  span: Span;
  labels: readonly TimeLabel[];
  night: readonly Span[];
  now: number | null;
}

/** Night bands, the "now" marker and time labels, drawn over a chart-kit plot. */
export function TimeOverlay({ plot, span, labels, night, now }: Props): ReactElement {
  const { dark } = useTheme();
  const scale = linearScale([span.start, span.end], [plot.x, plot.x + plot.width]);
  const getX = (time: number): number => scale(clamp(time, span.start, span.end));
  const bottom = plot.y + plot.height;
  const visibleNights = night.filter((interval) => overlaps(interval, span));
  const visibleLabels = labels.filter(({ time }) => contains(span, time));

  return (
    <G>
      {visibleNights.map(({ start, end }) => (
        <Rect
          key={start}
          x={getX(start)}
          y={plot.y}
          width={getX(end) - getX(start)}
          height={plot.height}
          fill={PALETTES.dark.page}
          fillOpacity={dark ? 0.22 : 0.06}
        />
      ))}
      {now !== null && <TimeMarker x={getX(now)} top={plot.y} bottom={bottom} />}
      {visibleLabels.map(({ time, text }) => (
        <ChartText key={time} x={getX(time)} y={bottom + LABEL_BASELINE_OFFSET}>
          {text}
        </ChartText>
      ))}
    </G>
  );
}
