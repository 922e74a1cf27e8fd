import { linePath } from "@/ui/charts/scale";
import { arrowRotation } from "@/ui/FlowArrow";
import type { Tone } from "@/ui/theme";

export const PILL_WIDTH = 34;
const PILL_RADIUS = 7;
/** Pointing up, centred on the origin, with the tip first. */
const ARROW_VERTICES = [
  { x: 0, y: -5.5 },
  { x: 4, y: 5 },
  { x: 0, y: 2.8 },
  { x: -4, y: 5 },
];

interface Shape {
  tone: Tone;
  path: string;
}

/** An arrow that points where a swell or wind from `from_deg` goes. */
export function buildArrowPath(centreX: number, centreY: number, from_deg: number): string {
  const radians = (arrowRotation(from_deg) * Math.PI) / 180;
  const vertices = ARROW_VERTICES.map(({ x, y }) => ({
    x: centreX + x * Math.cos(radians) - y * Math.sin(radians),
    y: centreY + x * Math.sin(radians) + y * Math.cos(radians),
  }));
  return `${linePath(vertices)}Z`;
}

export function buildPillPath(
  centreX: number,
  { top, bottom }: { top: number; bottom: number },
): string {
  const left = centreX - PILL_WIDTH / 2;
  const right = centreX + PILL_WIDTH / 2;
  return [
    `M${left} ${top + PILL_RADIUS}Q${left} ${top} ${left + PILL_RADIUS} ${top}`,
    `H${right - PILL_RADIUS}Q${right} ${top} ${right} ${top + PILL_RADIUS}`,
    `V${bottom - PILL_RADIUS}Q${right} ${bottom} ${right - PILL_RADIUS} ${bottom}`,
    `H${left + PILL_RADIUS}Q${left} ${bottom} ${left} ${bottom - PILL_RADIUS}Z`,
  ].join("");
}

/** Each SVG element is a native view, so one path per tone renders faster than one per shape. */
export function mergePathsByTone(shapes: readonly Shape[]): Shape[] {
  const pathsByTone = new Map<Tone, string>();
  for (const { tone, path } of shapes) pathsByTone.set(tone, (pathsByTone.get(tone) ?? "") + path);
  return Array.from(pathsByTone, ([tone, path]) => ({ tone, path }));
}
