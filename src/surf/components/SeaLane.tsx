import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { buildHeightLines, LANES, type HeightAxis } from "@/surf/chartLayout";
import type { SurfDay } from "@/surf/surfWeek";
import type { Span } from "@/time";
import { ChartText } from "@/ui/charts/ChartText";
import { areaPath, linePath, type Point, type Scale } from "@/ui/charts/scale";
import { useTheme } from "@/ui/useTheme";

const WINDOW_LABEL_WIDTH = 56;
const WINDOW_BAR_HEIGHT = 4;

interface Props {
  day: SurfDay;
  window: Span | null;
  x: Scale;
  axis: HeightAxis;
}

function buildAreaPath(lines: readonly Point[][]): string {
  return lines.map((line) => areaPath(line, LANES.sea.bottom)).join("");
}

/** The lead swell and the total sea from zero, with the cleanest window along the top. */
export function SeaLane({ day, window, x, axis }: Props): ReactElement {
  const { colours } = useTheme();
  const swell = buildHeightLines(day, (hour) => hour.swell_m, x, axis.y);
  const total = buildHeightLines(day, (hour) => hour.total_m, x, axis.y);

  return (
    <>
      <Path d={axis.grid.map(({ y }) => `M0 ${y}H${x(day.end)}`).join("")} stroke={colours.line} />
      <Path d={buildAreaPath(total)} fill={colours.swell} fillOpacity={0.08} />
      <Path d={buildAreaPath(swell)} fill={colours.swell} fillOpacity={0.14} />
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
      {window && (
        <>
          <Rect
            x={x(window.start)}
            width={x(window.end) - x(window.start)}
            height={WINDOW_BAR_HEIGHT}
            rx={WINDOW_BAR_HEIGHT / 2}
            fill={colours.good}
          />
          <ChartText
            x={Math.min(x(window.start) + 3, x(day.end) - WINDOW_LABEL_WIDTH)}
            y={LANES.sea.top - 3}
            anchor="start"
            tone="good"
            weight="semibold"
          >
            Cleanest
          </ChartText>
        </>
      )}
    </>
  );
}
