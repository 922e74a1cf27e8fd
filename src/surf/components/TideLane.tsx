import type { ReactElement } from "react";
import { G } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES } from "@/surf/chartLayout";
import type { SurfDay } from "@/surf/surfWeek";
import { heightScale, TideLine } from "@/tides/components/TideLine";
import { tideCurve, turnsIn } from "@/tides/curve";
import { spreadLabels } from "@/tides/spreadLabels";
import type { TideTurn } from "@/tidesSchema";
import { ChartText } from "@/ui/charts/ChartText";
import type { Scale } from "@/ui/charts/scale";
import { NightBands } from "@/ui/charts/TimeAxis";

interface Props {
  turns: readonly TideTurn[];
  day: SurfDay;
  x: Scale;
}

export function TideLane({ turns, day, x }: Props): ReactElement {
  const format = useFormat();
  const { top, bottom, labelBaseline } = LANES.tide;
  const laneHeight = bottom - top;
  const curve = tideCurve(turns, day);
  const labelWidth = format.clock24 ? 38 : 54;
  const dayTurns = turnsIn(turns, day);
  // A day with more turns than fit has no labels. The table lists every turn.
  const labelledTurns = dayTurns.length * labelWidth <= x(day.end) ? dayTurns : [];
  const labelXs = spreadLabels(
    labelledTurns.map(({ time }) => x(time)),
    labelWidth,
    x(day.end),
  );

  return (
    <>
      {labelledTurns.map(({ time }, index) => (
        <ChartText key={index} x={labelXs[index]} y={labelBaseline} tone="tide">
          {format.time(time, day.zone)}
        </ChartText>
      ))}
      <G transform={`translate(0 ${top})`}>
        <NightBands night={day.sun.night} x={x} height={laneHeight} />
        <TideLine
          curve={curve}
          x={x}
          y={heightScale(curve, 3, laneHeight - 4)}
          floor={laneHeight}
        />
      </G>
    </>
  );
}
