import type { ReactElement } from "react";
import { Rect, Svg } from "react-native-svg";
import { durationText } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import { sumDurations } from "@/sky/skyEvent";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import type { Span } from "@/time";
import { ChartFrame } from "@/ui/charts/ChartFrame";
import { HourLabels, TimeMarker, timeScale } from "@/ui/charts/TimeAxis";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const BAND = { y: 5, height: 14, rx: 7 };
const HEIGHT = 42;

interface Props {
  body: "Sun" | "Moon";
  up: readonly Span[];
  tone: Tone;
}

/** The selected day as a band, filled while a body is above the horizon. */
export function HorizonStrip({ body, up, tone }: Props): ReactElement {
  const { colours } = useTheme();
  const format = useFormat();
  const { day, isToday, focusTime } = useOpenStation();
  return (
    <ChartFrame
      height={HEIGHT}
      summary={`${body} above the horizon for ${durationText(sumDurations(up))}.`}
    >
      {(width) => {
        const x = timeScale(day, width);
        return (
          <Svg width={width} height={HEIGHT}>
            <Rect {...BAND} width={width} fill={colours.night} />
            {up.map(({ start, end }) => (
              <Rect
                key={start}
                {...BAND}
                x={x(start)}
                width={x(end) - x(start)}
                fill={colours[tone]}
              />
            ))}
            {isToday && <TimeMarker x={x(focusTime)} bottom={2 * BAND.y + BAND.height} />}
            <HourLabels day={day} x={x} y={HEIGHT - 3} hourText={format.hour} />
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
