import type { SurfHour } from "@/surf/surfHour";
import type { SurfDay } from "@/surf/surfWeek";
import { HOUR } from "@/time";
import { linearScale, type Point, type Scale } from "@/ui/charts/scale";
import type { Unit } from "@/units";

/** Where each lane of the day chart lies, in points from its top. */
export const LANES = {
  sea: { top: 6, bottom: 92 },
  period: { middle: 105 },
  wind: { top: 117, bottom: 139 },
  tide: { top: 149, bottom: 181, floor: 186 },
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

/** One line for each unbroken run of known heights. The day's first and last hours reach its edges. */
export function heightLines(
  day: SurfDay,
  read: (hour: SurfHour) => number | null,
  x: Scale,
  y: Scale,
): Point[][] {
  const lines: Point[][] = [[]];
  for (const hour of day.hours) {
    const height = read(hour);
    const times = [hour.time];
    if (hour.time - HOUR < day.start) times.unshift(day.start);
    if (hour.time + HOUR >= day.end) times.push(day.end);
    if (height === null) lines.push([]);
    else lines[lines.length - 1].push(...times.map((time) => ({ x: x(time), y: y(height) })));
  }
  return lines.filter((line) => line.length > 0);
}
