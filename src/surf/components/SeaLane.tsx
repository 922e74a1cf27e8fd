import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { heightLines, LANES, type HeightAxis } from "@/surf/chartLayout";
import type { SurfDay } from "@/surf/surfWeek";
import type { Span } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import { areaPath, linePath, type Scale } from "@/ui/charts/scale";
import { useTheme } from "@/ui/useTheme";

const WINDOW_LABEL_ROOM = 54;

interface Props {
  day: SurfDay;
  window: Span | null;
  x: Scale;
  axis: HeightAxis;
}

/** The lead swell and the total sea from zero, with the cleanest window along the top. */
export function SeaLane({ day, window, x, axis }: Props): ReactElement {
  const { colours } = useTheme();
  const swell = heightLines(day, (hour) => hour.swell_m, x, axis.y);
  const total = heightLines(day, (hour) => hour.total_m, x, axis.y);
  const windowWidth = window ? x(window.end) - x(window.start) : 0;

  return (
    <>
      <Path d={axis.grid.map(({ y }) => `M0 ${y}H${x(day.end)}`).join("")} stroke={colours.line} />
      <Path
        d={swell.map((line) => areaPath(line, LANES.sea.bottom)).join("")}
        fill={colours.swell}
        opacity={0.2}
      />
      <Path
        d={total.map(linePath).join("")}
        fill="none"
        stroke={colours.quiet}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="0.1 4.5"
      />
      <Path
        d={swell.map(linePath).join("")}
        fill="none"
        stroke={colours.swell}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {axis.grid.map(({ y, label }) => (
        <ChartText key={label} x={3} y={y + 13} anchor="start">
          {label}
        </ChartText>
      ))}
      {window && (
        <Rect
          x={x(window.start)}
          y={LANES.sea.bottom - 4}
          width={windowWidth}
          height={4}
          fill={colours.good}
        />
      )}
      {window && windowWidth >= WINDOW_LABEL_ROOM && (
        <ChartText
          x={x(window.start) + windowWidth / 2}
          y={LANES.sea.bottom - 8}
          tone="good"
          weight="semibold"
        >
          Cleanest
        </ChartText>
      )}
    </>
  );
}
