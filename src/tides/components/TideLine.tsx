import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import type { CurvePoint } from "@/tides/curve";
import { areaPath, linearScale, linePath, type Point, type Scale } from "@/ui/charts/scale";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

// A few centimetres of tide should look small, not fill the chart.
const LEAST_DRAWN_RANGE_M = 0.4;

export function heightScale(curve: readonly CurvePoint[], top: number, bottom: number): Scale {
  const heights = curve.map((point) => point.height_m);
  const [low, high] = [Math.min(...heights), Math.max(...heights)];
  const slack = Math.max(0, LEAST_DRAWN_RANGE_M - (high - low)) / 2;
  return linearScale([low - slack, high + slack], [bottom, top]);
}

interface Props {
  curve: readonly CurvePoint[];
  x: Scale;
  y: Scale;
  /** Fills the water down to here. */
  floor?: number;
}

export function TideLine({ curve, x, y, floor }: Props): ReactElement {
  const { colours } = useTheme();
  const points = curve.map(({ time, height_m }) => ({ x: x(time), y: y(height_m) }));
  return (
    <>
      {floor !== undefined && (
        <Path d={areaPath(points, floor)} fill={colours.tide} opacity={0.15} />
      )}
      <Path
        d={linePath(points)}
        fill="none"
        stroke={colours.tide}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </>
  );
}

export function CurveDot({ x, y, tone }: Point & { tone: Tone }): ReactElement {
  const { colours } = useTheme();
  return (
    <Circle cx={x} cy={y} r={5.5} fill={colours[tone]} stroke={colours.card} strokeWidth={2} />
  );
}
