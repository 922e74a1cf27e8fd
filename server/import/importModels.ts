import { sql } from "kysely";
import type { Station } from "@/station";
import { DAY, toIso } from "@/time";
import type { Database } from "../database/database";
import { groupBy } from "../models/groupBy";
import { batchesOf, omissionOf, type Batch } from "./batches";
import { startDecoders, type Decoders } from "./decoders";
import { modelFiles, watchForChanges } from "./modelFiles";
import { gridOf } from "./nodes/chooseNodes";
import { sampleBatch, type SampledBatch } from "./sampleBatch";
import type { ModelField, Omission } from "./scanFile";
import { storeRun } from "./storeRun";
import { omissionLines, summariseBatch, type BatchSummary, type ImportSummary } from "./summary";

/** Told that a stage has begun, it returns a function to call as parts of the total are done. */
export type Progress = (stage: string, total: number) => (done?: number) => void;

export interface ImportOptions {
  stations: readonly Station[];
  now: number;
  progress?: Progress;
}

interface Job {
  stations: readonly Station[];
  decoders: Decoders;
  progress: Progress;
  omissions: Omission[];
}

const fieldsOf = (batch: Batch): ModelField[] => batch.frames.flatMap((frame) => frame.fields);

/** A misdated run would outrank every real one, and put all their hours out of date. */
function refuseFutureRuns(fields: readonly ModelField[], now: number): void {
  const field = fields.find(({ run }) => run > now + DAY);
  if (field)
    throw new Error(`${field.address.path}: its run, ${toIso(field.run)}, is in the future.`);
}

async function sampleRun(batches: readonly Batch[], job: Job): Promise<SampledBatch[]> {
  const advance = job.progress("Decoding fields", batches.flatMap(fieldsOf).length);
  const sample = async (batch: Batch): Promise<SampledBatch[]> => {
    const grid = await gridOf(fieldsOf(batch)[0], job.decoders);
    const sampled =
      grid && (await sampleBatch({ ...batch, grid }, job.stations, job.decoders, advance));
    if (sampled && sampled.covered.length + sampled.withoutSea.length > 0) return [sampled];
    const because = grid ? "its grid covers no station" : "its grid has no usable coordinates";
    job.omissions.push(
      ...fieldsOf(batch).map((field) => omissionOf(field, because, `${batch.model} ${batch.kind}`)),
    );
    return [];
  };
  return (await Promise.all(batches.map(sample))).flat();
}

async function importRun(
  db: Database,
  batches: readonly Batch[],
  job: Job,
): Promise<BatchSummary[]> {
  const sampled = await sampleRun(batches, job);
  const advance = job.progress(
    "Saving forecasts",
    sampled.flatMap((batch) => batch.covered).length,
  );
  const summaries: BatchSummary[] = [];
  for (const ofKind of groupBy(sampled, (batch) => batch.kind)) {
    const outcome = await storeRun(db, ofKind, advance);
    summaries.push(...ofKind.map((batch) => summariseBatch(batch, outcome)));
  }
  return summaries;
}

/** One transaction, which waits for any other import. Readers are never held up. */
function exclusively<T>(db: Database, work: (transaction: Database) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (transaction) => {
    // The transaction sits idle while fields are decoded.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
    await sql`lock table model_batches in exclusive mode`.execute(transaction);
    return work(transaction);
  });
}

/** Imports GRIB2 files, or folders of them. If it throws, the database is as it was. */
export async function importModels(
  db: Database,
  paths: readonly string[],
  { stations, now, progress = () => () => {} }: ImportOptions,
): Promise<ImportSummary> {
  const files = modelFiles(paths);
  const checkUnchanged = watchForChanges(files);
  const decoders = startDecoders(files);
  try {
    const advance = progress("Reading files", files.length);
    const scans = await Promise.all(files.map((path) => decoders.scan(path).finally(advance)));
    const omissions = scans.flatMap((scan) => scan.omissions);
    const fields = scans.flatMap((scan) => scan.fields);
    refuseFutureRuns(fields, now);
    const found = batchesOf(fields, omissions);

    const batches: BatchSummary[] = [];
    await exclusively(db, async (transaction) => {
      // One run at a time bounds the memory. With the newest first, each outcome is final.
      for (const ofRun of groupBy(
        found.sort((a, b) => b.run - a.run),
        (batch) => batch.run,
      )) {
        batches.push(
          ...(await importRun(transaction, ofRun, { stations, decoders, progress, omissions })),
        );
      }
      checkUnchanged();
    });
    if (batches.length === 0) {
      const refusal = `${paths.join(", ")}: there is no usable field.`;
      throw new Error([refusal, ...omissionLines(omissions)].join("\n"));
    }
    const skipped = scans.reduce((sum, scan) => sum + scan.skipped, 0);
    return { files: files.length, stations: stations.length, batches, omissions, skipped };
  } finally {
    await decoders.stop();
  }
}
