// What every chart of one day draws on its time axis. Each part goes inside an Svg.
import type { ReactElement } from "react";
import { Line, Rect } from "react-native-svg";
import { timeAt, type CalendarDay, type Span } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import { linearScale, type Scale } from "@/ui/charts/scale";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

export const AXIS_HOURS = [3, 6, 9, 12, 15, 18, 21];
const LETTER_ROOM = 9;

export function timeScale(span: Span, width: number): Scale {
  return linearScale([span.start, span.end], [0, width]);
}

interface NightProps {
  night: readonly Span[];
  x: Scale;
  height: number;
}

export function NightBands({ night, x, height }: NightProps): ReactElement[] {
  const { colours } = useTheme();
  return night.map(({ start, end }) => (
    <Rect key={start} x={x(start)} width={x(end) - x(start)} height={height} fill={colours.night} />
  ));
}

interface MarkerProps {
  x: number;
  top?: number;
  bottom: number;
  tone?: Tone;
}

export function TimeMarker({ x, top = 0, bottom, tone = "now" }: MarkerProps): ReactElement {
  const { colours } = useTheme();
  return <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colours[tone]} strokeWidth={2} />;
}

interface LabelProps {
  day: CalendarDay;
  x: Scale;
  y: number;
  hourText(hour: number): string;
}

export function HourLabels({ day, x, y, hourText }: LabelProps): ReactElement[] {
  const tooTight = (x(day.end) - x(day.start)) / 8 < hourText(12).length * LETTER_ROOM;
  return AXIS_HOURS.filter((hour) => !tooTight || hour % 6 === 0).map((hour) => (
    <ChartText key={hour} x={x(timeAt(day.date, hour, day.zone))} y={y}>
      {hourText(hour)}
    </ChartText>
  ));
}
