// Sorts the fields found into what will be stored, leaving out those that are no use alone.
import type { Frame } from "../models/frames";
import { groupBy } from "../models/groupBy";
import { addWindow, windowsMaking, type WindowIndex } from "../models/hourlyTerms";
import {
  layoutOf,
  QUANTITIES,
  TRAINS,
  type Kind,
  type Quantity,
  type Train,
} from "../models/quantities";
import type { FieldName } from "./fieldTable";
import type { ModelField, Omission } from "./scanFile";

export interface BatchFrame extends Frame {
  /** One of each name. */
  fields: ModelField[];
}

/** The fields of one kind, model run and grid. */
export interface Batch {
  kind: Kind;
  model: string;
  run: number;
  /** In time order, and never empty. */
  frames: BatchFrame[];
  landMask?: ModelField;
  /** The earliest. */
  iceCover?: ModelField;
}

function quantityOf({ name }: ModelField): Quantity {
  return QUANTITIES.find((quantity) => layoutOf(quantity).parts.some((part) => part === name))!;
}

const partsOfTrain = (train: Train): FieldName[] => [
  `${train} height`,
  `${train} period`,
  `${train} direction`,
];

/** What must come with a field, itself included. */
function companionsOf(name: FieldName): FieldName[] {
  const train = TRAINS.find((candidate) => name.startsWith(candidate));
  if (train === "wind sea") return ["wave height", ...partsOfTrain(train)];
  if (train) return ["wave height", ...partsOfTrain("swell 1"), ...partsOfTrain(train)];
  if (name === "eastward wind" || name === "northward wind") return layoutOf("wind").parts;
  if (name === "surface temperature") return ["land mask", "ice cover"];
  if (name === "ice cover") return ["land mask", "surface temperature"];
  return [];
}

/** The GFS gives rain both since the run began and in 6-hour buckets. The shorter windows suffice. */
function withoutSpareWindows(frames: readonly BatchFrame[]): BatchFrame[] {
  const shortestFirst = [...frames].sort((a, b) => a.end - a.start - (b.end - b.start));
  return groupBy(shortestFirst, (frame) => frame.quantity).flatMap((ofQuantity) => {
    const kept: WindowIndex<BatchFrame> = new Map();
    return ofQuantity.filter((frame) => {
      if (frame.start === frame.end) return true;
      if (windowsMaking(kept, frame.start, frame.end)) return false;
      addWindow(kept, frame);
      return true;
    });
  });
}

export function omissionOf(
  field: ModelField,
  because: string,
  what: string = field.name,
): Omission {
  return { path: field.address.path, reason: `${what}, because ${because}` };
}

function batchOf(
  fields: ModelField[],
  landMask: ModelField | undefined,
  omissions: Omission[],
): Batch {
  fields.sort((a, b) => a.end - b.end || a.rule - b.rule);
  const iceCover = fields.find((field) => field.name === "ice cover");

  const frames = groupBy(fields, (field) => `${quantityOf(field)} ${field.start} ${field.end}`)
    .map((ofFrame) => {
      const preferred = groupBy(ofFrame, (field) => field.name).map(([first]) => first);
      const present = [...preferred, landMask, iceCover].map((field) => field?.name);
      const usable = preferred.filter((field) => {
        const absent = companionsOf(field.name).find((name) => !present.includes(name));
        if (absent) omissions.push(omissionOf(field, `there is no ${absent} with it`));
        return !absent;
      });
      const [{ start, end }] = ofFrame;
      return { quantity: quantityOf(ofFrame[0]), start, end, fields: usable };
    })
    .filter((frame) => frame.fields.length > 0);

  const [{ model, run }] = fields;
  const { kind } = layoutOf(quantityOf(fields[0]));
  const inTimeOrder = withoutSpareWindows(frames).sort((a, b) => a.end - b.end);
  return { kind, model, run, frames: inTimeOrder, landMask, iceCover };
}

/** Adds to `omissions` the fields that it leaves out. */
export function batchesOf(fields: readonly ModelField[], omissions: Omission[]): Batch[] {
  const landMasks = fields.filter((field) => field.name === "land mask");
  return groupBy(
    fields.filter((field) => field.name !== "land mask"),
    (field) => [layoutOf(quantityOf(field)).kind, field.model, field.run, field.grid.key].join(),
  )
    .map((ofBatch) => {
      const landMask = landMasks.find((mask) => mask.grid.key === ofBatch[0].grid.key);
      return batchOf(ofBatch, landMask, omissions);
    })
    .filter((batch) => batch.frames.length > 0);
}
