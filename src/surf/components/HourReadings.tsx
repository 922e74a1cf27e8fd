import { Fragment, type ReactElement } from "react";
import { Path } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES } from "@/surf/chartLayout";
import { buildArrowPath, buildPillPath, mergePathsByTone, PILL_WIDTH } from "@/surf/chartPaths";
import { trainTone } from "@/surf/seaText";
import type { SurfDay } from "@/surf/surfWeek";
import { windTone } from "@/surf/windText";
import { timeAt } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import type { Scale } from "@/ui/charts/scale";
import { AXIS_HOURS } from "@/ui/charts/TimeAxis";
import { rowAt } from "@/ui/hourly/lines";
import { tint } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const NARROW_AXIS_HOURS = [4, 8, 12, 16, 20];
const ARROW_OFFSET_X = -9;
const VALUE_OFFSET = { x: 6.5, y: 4 };

interface Props {
  day: SurfDay;
  x: Scale;
  /** The baseline of the hours. */
  axisY: number;
}

/** Every few hours: the swell's direction and period, the wind, and the hour itself. */
export function HourReadings({ day, x, axisY }: Props): ReactElement {
  const { colours } = useTheme();
  const format = useFormat();
  const periodY = LANES.period.middle;
  const windY = (LANES.wind.top + LANES.wind.bottom) / 2;

  const clockHours = x(day.end) / 8 > PILL_WIDTH ? AXIS_HOURS : NARROW_AXIS_HOURS;
  const columns = clockHours.map((clockHour) => {
    const time = timeAt(day.date, clockHour, day.zone);
    const { sea, wind } = rowAt(day.hours, time);
    return { clockHour, centreX: x(time), train: sea?.train, wind };
  });

  const pills = [];
  const arrows = [];
  for (const { centreX, train, wind } of columns) {
    const arrowX = centreX + ARROW_OFFSET_X;
    pills.push({ tone: windTone(wind), path: buildPillPath(centreX, LANES.wind) });
    if (train) {
      arrows.push({ tone: trainTone(train), path: buildArrowPath(arrowX, periodY, train.dir_deg) });
    }
    if (wind.from_deg !== null) {
      arrows.push({ tone: windTone(wind), path: buildArrowPath(arrowX, windY, wind.from_deg) });
    }
  }

  return (
    <>
      {mergePathsByTone(pills).map(({ tone, path }) => (
        <Path key={tone} d={path} fill={tint(colours[tone])} />
      ))}
      {mergePathsByTone(arrows).map(({ tone, path }) => (
        <Path key={tone} d={path} fill={colours[tone]} />
      ))}
      {columns.map(({ clockHour, centreX, train, wind }) => (
        <Fragment key={clockHour}>
          <ChartText
            x={train ? centreX + VALUE_OFFSET.x : centreX}
            y={periodY + VALUE_OFFSET.y}
            tone="text"
            weight="semibold"
          >
            {format.period.number(train?.period_s ?? null)}
          </ChartText>
          <ChartText
            x={wind.from_deg === null ? centreX : centreX + VALUE_OFFSET.x}
            y={windY + VALUE_OFFSET.y}
            tone={windTone(wind)}
            weight="semibold"
          >
            {format.speed.number(wind.kph)}
          </ChartText>
          <ChartText x={centreX} y={axisY}>
            {format.hour(clockHour)}
          </ChartText>
        </Fragment>
      ))}
    </>
  );
}
