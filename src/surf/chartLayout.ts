import type { SurfHour } from "@/surf/surfHour";
import type { SurfDay } from "@/surf/surfWeek";
import { HOUR } from "@/time";
import { linearScale, type Point, type Scale } from "@/ui/charts/scale";
import type { Unit } from "@/units";

/** Where each lane of the day chart lies, in points from its top. */
export const LANES = {
  sea: { top: 20, bottom: 108 },
  period: { middle: 122 },
  wind: { top: 135, bottom: 157 },
  tide: { labelBaseline: 177, top: 182, bottom: 218 },
};

const GRID_STEPS = [0.5, 1, 2, 3, 5, 10, 20, 50];
// A ripple should look small, not fill the chart.
const LEAST_DRAWN_M = 1.1;

export interface HeightAxis {
  y: Scale;
  /** At round figures in the user's unit. */
  grid: { y: number; label: string }[];
}

/** From zero to the week's highest sea, so that a small day looks small beside a big one. */
export function heightAxis(week: readonly SurfDay[], unit: Unit): HeightAxis {
  const heights = week.flatMap((day) => day.hours.map((hour) => hour.total_m ?? hour.swell_m ?? 0));
  const top_m = Math.max(LEAST_DRAWN_M, ...heights);
  const top = unit.convert(top_m);
  const y = linearScale([0, top_m], [LANES.sea.bottom, LANES.sea.top]);
  const step = GRID_STEPS.find((size) => top / size < 4) ?? top;
  const levels = [step, 2 * step, 3 * step].filter((level) => level <= top);
  return {
    y,
    grid: levels.map((level) => ({
      y: y((level / top) * top_m),
      label: `${level} ${unit.symbol}`,
    })),
  };
}

/** One polyline per run of non-null heights. The day's first and last hours extend to its edges. */
export function buildHeightLines(
  day: SurfDay,
  getHeight: (hour: SurfHour) => number | null,
  x: Scale,
  y: Scale,
): Point[][] {
  const heights_m = day.hours.map(getHeight);
  const hasHeight = (index: number): boolean => typeof heights_m[index] === "number";
  const lines: Point[][] = [];
  day.hours.forEach(({ time }, index) => {
    const height_m = heights_m[index];
    if (height_m === null) return;
    const times = index === 0 ? [day.start, time] : [time];
    // A single point would draw nothing, so an isolated hour also extends to its end.
    const isIsolated = !hasHeight(index - 1) && !hasHeight(index + 1);
    if (isIsolated || index === day.hours.length - 1) times.push(Math.min(time + HOUR, day.end));
    if (!hasHeight(index - 1)) lines.push([]);
    lines[lines.length - 1].push(
      ...times.map((pointTime) => ({ x: x(pointTime), y: y(height_m) })),
    );
  });
  return lines;
}
