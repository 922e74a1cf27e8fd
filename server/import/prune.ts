// Deletes what no reader can be served any more: hours that are replaced, or too old.
import { sql } from "kysely";
import type { Database } from "../database/database";
import { sampleBytes, unpackFrames, type Frame } from "../models/frames";
import type { Kind } from "../models/quantities";
import { newestFirst, timelineOf, wholeRuns, type Series } from "../models/timeline";

/** Stations that hold the same frames, and whose days start together. There are a few dozen. */
interface Cohort {
  station_ids: string[];
  keep_from: Date;
  held: [batch_id: number, first_frame: number, frame_count: number][];
}

async function cohortsOf(db: Database, batchIds: number[]): Promise<Cohort[]> {
  const { rows } = await sql<Cohort>`
    select json_agg(station_id) as station_ids, keep_from, held
    from (
      select station_id, max(keep_from) as keep_from,
        array_agg(array[batch_id, first_frame, frame_count] order by batch_id) as held
      from model_series
      where batch_id = any(${batchIds})
      group by station_id
    ) stations
    group by keep_from, held`.execute(db);
  return rows;
}

function framesInUse(stored: readonly Series[]): Set<Frame> {
  // The newest run stays whole: a window of rain may be waiting for the rest of the run.
  const inUse = new Set(wholeRuns(stored)[0].frames);
  for (const supplies of timelineOf(stored).values()) {
    for (const { terms } of supplies.values()) terms.forEach(({ frame }) => inUse.add(frame));
  }
  return inUse;
}

async function pruneCohort(db: Database, stationIds: string[], stored: Series[]): Promise<void> {
  const inUse = framesInUse(stored);
  for (const { batch_id, frames } of newestFirst(stored).slice(1)) {
    const rows = sql`batch_id = ${batch_id} and station_id = any(${stationIds})`;
    const first = frames.findIndex((frame) => inUse.has(frame));
    const kept = frames.slice(first, frames.findLastIndex((frame) => inUse.has(frame)) + 1);
    if (kept.length === 0) {
      await sql`delete from model_series where ${rows}`.execute(db);
    } else if (kept.length < frames.length) {
      const skipped = sampleBytes(frames.slice(0, first));
      await sql`
        update model_series
        set first_frame = first_frame + ${first}, frame_count = ${kept.length},
          samples = substring(samples from ${skipped + 1} for ${sampleBytes(kept)})
        where ${rows}`.execute(db);
    }
  }
}

export async function prune(db: Database, kind: Kind): Promise<void> {
  const rows = await db.selectFrom("model_batches").selectAll().where("kind", "=", kind).execute();
  const batches = new Map(
    rows.map((row) => [row.id, { ...row, frames: unpackFrames(row.frames) }]),
  );

  for (const { station_ids, keep_from, held } of await cohortsOf(db, [...batches.keys()])) {
    const stored = held.map(([batch_id, first, count]) => {
      const batch = batches.get(batch_id)!;
      return { ...batch, batch_id, keep_from, frames: batch.frames.slice(first, first + count) };
    });
    await pruneCohort(db, station_ids, stored);
  }
  await sql`
    delete from model_batches where id not in (select distinct batch_id from model_series)`.execute(
    db,
  );
}
