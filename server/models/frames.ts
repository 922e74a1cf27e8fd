// The stored form of a series: frames in time order, each with a sample for every point and part.
import {
  layoutOf,
  QUANTITIES,
  type Part,
  type Point,
  type Quantity,
  type Scale,
} from "./quantities";

/** A quantity over a window of hours after the run, or at an instant when `start` equals `end`. */
export interface Frame {
  quantity: Quantity;
  start: number;
  end: number;
}

export interface SampledFrame extends Frame {
  samples: Buffer;
  offset: number;
}

export const FRAME_BYTES = 6;
export const SAMPLE_BYTES = 2;
export const NO_SAMPLE = 0xffff;

const QUANTITY_BY_CODE = Object.fromEntries(QUANTITIES.map((name) => [layoutOf(name).code, name]));

export function packFrames(frames: readonly Frame[]): Buffer {
  const bytes = Buffer.alloc(frames.length * FRAME_BYTES);
  frames
    .flatMap(({ quantity, start, end }) => [layoutOf(quantity).code, start, end])
    .forEach((word, index) => bytes.writeUInt16LE(word, index * 2));
  return bytes;
}

export function unpackFrames(bytes: Buffer): Frame[] {
  const frames: Frame[] = [];
  for (let at = 0; at < bytes.length; at += FRAME_BYTES) {
    frames.push({
      quantity: QUANTITY_BY_CODE[bytes.readUInt16LE(at)],
      start: bytes.readUInt16LE(at + 2),
      end: bytes.readUInt16LE(at + 4),
    });
  }
  return frames;
}

function bytesOf(quantity: Quantity): number {
  const { points, parts } = layoutOf(quantity);
  return points.length * parts.length * SAMPLE_BYTES;
}

export function sampleBytes(frames: readonly Frame[]): number {
  return frames.reduce((sum, frame) => sum + bytesOf(frame.quantity), 0);
}

export function withSamples(frames: readonly Frame[], samples: Buffer): SampledFrame[] {
  let next = 0;
  return frames.map(({ quantity, start, end }) => {
    const offset = next;
    next += bytesOf(quantity);
    return { quantity, start, end, samples, offset };
  });
}

/** NaN, and a value off the scale, are stored as unknown. */
export function toSample(value: number, { low, perUnit }: Scale): number {
  const sample = Math.round((value - low) * perUnit);
  return sample >= 0 && sample < NO_SAMPLE ? sample : NO_SAMPLE;
}

/** NaN where unknown, which carries through any sum. */
export function valueIn(frame: SampledFrame, part: Part, point: Point): number {
  const { points, parts, scales } = layoutOf(frame.quantity);
  const partIndex = parts.indexOf(part);
  const index = points.indexOf(point) * parts.length + partIndex;
  const sample = frame.samples.readUInt16LE(frame.offset + index * SAMPLE_BYTES);
  const { low, perUnit } = scales[partIndex];
  return sample === NO_SAMPLE ? NaN : (sample + low * perUnit) / perUnit;
}
