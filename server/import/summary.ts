import { capitalised } from "@/text";
import { toIso } from "@/time";
import { groupBy } from "../models/groupBy";
import { layoutOf, quantitiesOf, type Kind } from "../models/quantities";
import type { FieldName } from "./fieldTable";
import type { SampledBatch } from "./sampleBatch";
import type { Omission } from "./scanFile";
import type { Outcome } from "./storeRun";

export interface BatchSummary {
  kind: Kind;
  model: string;
  run: number;
  /** Hours after the run, in order. */
  steps: number[];
  found: FieldName[];
  missing: FieldName[];
  covered: number;
  withoutSea: number;
  outcome: Outcome;
}

export interface ImportSummary {
  files: number;
  stations: number;
  batches: BatchSummary[];
  omissions: Omission[];
  skipped: number;
}

export function summariseBatch(batch: SampledBatch, outcome: Outcome): BatchSummary {
  const { kind, model, run, frames, landMask, iceCover } = batch;
  const wanted: FieldName[] = quantitiesOf(kind).flatMap((quantity) => layoutOf(quantity).parts);
  if (kind === "weather") wanted.push("land mask");
  const fields = [...frames.flatMap((frame) => frame.fields), landMask, iceCover];
  const present = new Set(fields.map((field) => field?.name));
  return {
    kind,
    model,
    run,
    steps: [...new Set(frames.map((frame) => frame.end))],
    found: wanted.filter((name) => present.has(name)),
    missing: wanted.filter((name) => !present.has(name)),
    covered: batch.covered.length,
    withoutSea: batch.withoutSea.length,
    outcome,
  };
}

const OUTCOMES: Record<Outcome, string> = {
  stored: "imported",
  "already stored": "no change: it was imported before",
  superseded: "no change: newer data has taken its place",
};

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

function batchLines(batch: BatchSummary, stations: number): string[] {
  const { steps, covered, withoutSea } = batch;
  const noSea = withoutSea > 0 ? `, ${withoutSea} with no sea node` : "";
  const outside = stations - covered - withoutSea;
  return [
    `${capitalised(batch.kind)}: ${batch.model}, run ${toIso(batch.run)}`,
    `  Hours     ${steps[0]} to ${steps.at(-1)}, in ${counted(steps.length, "step")}`,
    `  Found     ${batch.found.join(", ")}`,
    `  Missing   ${batch.missing.join(", ") || "nothing"}`,
    `  Stations  ${covered} covered${noSea}, ${outside} outside the grid`,
    `  Result    ${OUTCOMES[batch.outcome]}`,
    "",
  ];
}

/** One line for each reason. */
export function omissionLines(omissions: readonly Omission[]): string[] {
  return groupBy(omissions, (omission) => omission.reason).map((alike) => {
    const [first, ...others] = new Set(alike.map((omission) => omission.path));
    const more = others.length > 0 ? ` and ${counted(others.length, "other file")}` : "";
    return `Left out ${alike[0].reason}: ${counted(alike.length, "field")} in ${first}${more}.`;
  });
}

export function summaryText({
  files,
  stations,
  batches,
  omissions,
  skipped,
}: ImportSummary): string {
  return [
    ...batches.flatMap((batch) => batchLines(batch, stations)),
    ...omissionLines(omissions),
    `Read ${counted(files, "file")}, and skipped ${counted(skipped, "field")} that the app does not use.`,
  ].join("\n");
}
