import type { ReactElement } from "react";
import { Svg } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES, type HeightAxis } from "@/surf/chartLayout";
import { HourReadings } from "@/surf/components/HourReadings";
import { SeaLane } from "@/surf/components/SeaLane";
import { TideLane } from "@/surf/components/TideLane";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { describeSea } from "@/surf/seaText";
import { findPeakSea, prevailingWind } from "@/surf/surfWeek";
import { windPhrase } from "@/surf/windText";
import { ChartFrame } from "@/ui/charts/ChartFrame";
import { NightBands, TimeMarker, timeScale } from "@/ui/charts/TimeAxis";

const AXIS_HEIGHT = 18;

export function DayChart({ view, axis }: { view: SurfView; axis: HeightAxis }): ReactElement {
  const { day, tides, isToday, now } = view;
  const format = useFormat();
  const height = (tides ? LANES.tide.bottom : LANES.wind.bottom) + AXIS_HEIGHT;
  const summary = `Chart of the day. At its biggest, ${describeSea(findPeakSea(day.hours), format)}. Mostly ${windPhrase(prevailingWind(day.hours), format)}.`;

  return (
    <ChartFrame height={height} summary={summary}>
      {(width) => {
        const x = timeScale(day, width);
        return (
          <Svg width={width} height={height}>
            <NightBands night={day.sun.night} x={x} height={LANES.sea.bottom} />
            <SeaLane day={day} window={view.outlook.window} x={x} axis={axis} />
            {isToday && <TimeMarker x={x(now)} bottom={LANES.sea.bottom} />}
            <HourReadings day={day} x={x} axisY={height - 3} />
            {tides && <TideLane turns={tides.turns} day={day} x={x} />}
            {tides && isToday && (
              <TimeMarker x={x(now)} top={LANES.tide.top} bottom={LANES.tide.bottom} />
            )}
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
