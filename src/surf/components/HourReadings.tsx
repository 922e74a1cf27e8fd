import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES } from "@/surf/chartLayout";
import { trainTone } from "@/surf/seaText";
import type { SurfDay } from "@/surf/surfWeek";
import { windTone } from "@/surf/windText";
import { timeAt } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import type { Point, Scale } from "@/ui/charts/scale";
import { AXIS_HOURS } from "@/ui/charts/TimeAxis";
import { arrowRotation } from "@/ui/FlowArrow";
import { rowAt } from "@/ui/hourly/lines";
import { tint } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const FEWER_HOURS = [4, 8, 12, 16, 20];
const READING_WIDTH = 34;
const ARROW = "M0 -5.5L4 5L0 2.8L-4 5Z";
const ARROW_X = -9;
const VALUE_X = 6.5;

function Arrow({ x, y, from, fill }: Point & { from: number; fill: string }): ReactElement {
  return (
    <Path d={ARROW} fill={fill} transform={`translate(${x} ${y}) rotate(${arrowRotation(from)})`} />
  );
}

interface Props {
  day: SurfDay;
  x: Scale;
  /** The baseline of the hours. */
  axisY: number;
}

/** Every few hours: the swell's direction and period, the wind, and the hour itself. */
export function HourReadings({ day, x, axisY }: Props): ReactElement[] {
  const { colours } = useTheme();
  const format = useFormat();
  const { period, wind: lane } = LANES;
  const windY = (lane.top + lane.bottom) / 2;

  return (x(day.end) / 8 > READING_WIDTH ? AXIS_HOURS : FEWER_HOURS).map((clockHour) => {
    const time = timeAt(day.date, clockHour, day.zone);
    const { sea, wind } = rowAt(day.hours, time);
    const train = sea?.train;
    const tone = windTone(wind);
    return (
      <G key={clockHour} transform={`translate(${x(time)} 0)`}>
        {train && (
          <Arrow
            x={ARROW_X}
            y={period.middle}
            from={train.dir_deg}
            fill={colours[trainTone(train)]}
          />
        )}
        <ChartText x={train ? VALUE_X : 0} y={period.middle + 4} tone="text" weight="semibold">
          {format.period.number(train?.period_s ?? null)}
        </ChartText>
        <Rect
          x={-READING_WIDTH / 2}
          y={lane.top}
          width={READING_WIDTH}
          height={lane.bottom - lane.top}
          rx={7}
          fill={tint(colours[tone])}
        />
        {wind.from_deg !== null && (
          <Arrow x={ARROW_X} y={windY} from={wind.from_deg} fill={colours[tone]} />
        )}
        <ChartText
          x={wind.from_deg === null ? 0 : VALUE_X}
          y={windY + 4}
          tone={tone}
          weight="semibold"
        >
          {format.speed.number(wind.kph)}
        </ChartText>
        <ChartText x={0} y={axisY}>
          {format.hour(clockHour)}
        </ChartText>
      </G>
    );
  });
}
