import type { ReactElement } from "react";
import { clamp } from "@/numbers";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES } from "@/surf/chartLayout";
import { heightScale, TideLine } from "@/tides/components/TideLine";
import { tideCurve, turnsIn } from "@/tides/curve";
import type { TideTurn } from "@/tidesSchema";
import type { CalendarDay } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import type { Scale } from "@/ui/charts/scale";

interface Props {
  turns: readonly TideTurn[];
  day: CalendarDay;
  x: Scale;
}

export function TideLane({ turns, day, x }: Props): ReactElement {
  const format = useFormat();
  const { top, bottom, floor } = LANES.tide;
  const curve = tideCurve(turns, day);
  const y = heightScale(curve, top, bottom);
  const room = format.clock24 ? 36 : 52;
  const labels = turnsIn(turns, day)
    .map(({ time, height_m }) => ({
      text: format.time(time, day.zone),
      x: clamp(x(time), room / 2, x(day.end) - room / 2),
      y: y(height_m) + (y(height_m) < (top + bottom) / 2 ? 20 : -11),
    }))
    // The table has the time of a turn that is too close to the last.
    .filter((label, at, all) => at === 0 || label.x - all[at - 1].x >= room);

  return (
    <>
      <TideLine curve={curve} x={x} y={y} floor={floor} />
      {labels.map(({ text, ...place }, at) => (
        <ChartText key={at} {...place} tone="text">
          {text}
        </ChartText>
      ))}
    </>
  );
}
