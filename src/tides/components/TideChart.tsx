import { useMemo, type ReactElement } from "react";
import { Rect, Svg } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { CurveDot, heightScale, TideLine } from "@/tides/components/TideLine";
import { LABEL_HEIGHT, TurnLabels } from "@/tides/components/TurnLabels";
import { heightAt, tideCurve, turnsIn } from "@/tides/curve";
import { turnName } from "@/tides/tideText";
import type { TideTurn } from "@/tidesSchema";
import type { CalendarDay, Span } from "@/time";
import { ChartFrame } from "@/ui/charts/ChartFrame";
import { HourLabels, NightBands, TimeMarker, timeScale } from "@/ui/charts/TimeAxis";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const PLOT_HEIGHT = 184;
const STRIP_HEIGHT = 16;
const AXIS_HEIGHT = 18;

interface Props {
  turns: readonly TideTurn[];
  day: CalendarDay;
  night: readonly Span[];
  fishing: readonly Span[];
  markers: readonly { time: number; tone: Tone }[];
}

export function TideChart({ turns, day, night, fishing, markers }: Props): ReactElement {
  const { colours } = useTheme();
  const format = useFormat();
  const curve = useMemo(() => tideCurve(turns, day), [turns, day]);
  const y = heightScale(curve, LABEL_HEIGHT, PLOT_HEIGHT - LABEL_HEIGHT);
  const height = PLOT_HEIGHT + (fishing.length > 0 ? STRIP_HEIGHT : 0) + AXIS_HEIGHT;

  const dayTurns = turnsIn(turns, day);
  const spoken = dayTurns.map(
    (turn) =>
      `${turnName(turn)} ${format.time(turn.time, day.zone)}, ${format.tideHeight.text(turn.height_m)}`,
  );
  const readings = markers.flatMap((marker) => {
    const level = heightAt(turns, marker.time);
    return level === null ? [] : { ...marker, level };
  });

  return (
    <ChartFrame
      height={height}
      summary={`Tide curve. ${spoken.join(". ") || "No high or low on this day"}.`}
    >
      {(width) => {
        const x = timeScale(day, width);
        return (
          <Svg width={width} height={height}>
            <NightBands night={night} x={x} height={PLOT_HEIGHT} />
            <TideLine curve={curve} x={x} y={y} floor={PLOT_HEIGHT} />
            {readings.map(({ time, tone, level }) => (
              // The line runs away from the nearer turn's label.
              <TimeMarker
                key={tone}
                x={x(time)}
                top={y(level)}
                bottom={isNearerHigh(turns, time) ? PLOT_HEIGHT : 0}
                tone={tone}
              />
            ))}
            <TurnLabels
              turns={dayTurns}
              zone={day.zone}
              x={x}
              y={y}
              width={width}
              height={PLOT_HEIGHT}
            />
            {readings.map(({ time, tone, level }) => (
              <CurveDot key={tone} x={x(time)} y={y(level)} tone={tone} />
            ))}
            {fishing.map(({ start, end }, at) => (
              <Rect
                key={at}
                x={x(start)}
                y={PLOT_HEIGHT + 6}
                width={x(end) - x(start)}
                height={10}
                rx={5}
                fill={colours.fish}
              />
            ))}
            <HourLabels day={day} x={x} y={height - 3} hourText={format.hour} />
          </Svg>
        );
      }}
    </ChartFrame>
  );
}

function isNearerHigh(turns: readonly TideTurn[], time: number): boolean {
  const gap = (turn: TideTurn): number => Math.abs(turn.time - time);
  return (
    turns.reduce((nearest, turn) => (gap(turn) < gap(nearest) ? turn : nearest)).type === "HIGH"
  );
}
