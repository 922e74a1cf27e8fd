import { sql } from "kysely";
import type { Database } from "../database/database";
import type { ModelStore } from "../stores";
import { FRAME_BYTES, unpackFrames, withSamples } from "./frames";
import type { Kind } from "./quantities";
import type { SampledSeries } from "./readings";
import { stationForecast } from "./stationForecast";

type StoredRow = Omit<SampledSeries, "frames"> & { frames: Buffer; samples: Buffer };
type ReadRow = { revision: string; kinds: Kind[] } & (StoredRow | { batch_id: null });

// Every import that changes anything leaves a batch with a higher id.
const REVISION = sql`coalesce(
  (select id || '-' || digest from model_batches order by id desc limit 1), 'empty')`;

/** One statement, so one round trip and one snapshot. There is a row even if nothing is stored. */
async function readRows(db: Database, stationId: string): Promise<ReadRow[]> {
  const { rows } = await sql<ReadRow>`
    select *
    from (select ${REVISION} as revision, array(select distinct kind from model_batches) as kinds) store
    left join (
      select batch_id, kind, model, run, sampling, distance_km, keep_from, samples,
        substring(frames from first_frame * ${FRAME_BYTES} + 1 for frame_count * ${FRAME_BYTES}) as frames
      from model_series join model_batches on id = batch_id
      where station_id = ${stationId}
    ) series on true`.execute(db);
  return rows;
}

export function createModelStore(db: Database): ModelStore {
  return {
    async read(station, span) {
      const rows = await readRows(db, station.id);
      const [{ revision, kinds }] = rows;
      const stored = rows
        .filter((row) => row.batch_id !== null)
        .map((row) => ({ ...row, frames: withSamples(unpackFrames(row.frames), row.samples) }));
      return { ...stationForecast(stored, kinds, span), revision };
    },

    async revision() {
      const { rows } = await sql<{ revision: string }>`select ${REVISION} as revision`.execute(db);
      return rows[0].revision;
    },

    async newestRuns() {
      const rows = await db
        .selectFrom("model_batches")
        .select(({ fn }) => ["kind", "model", fn.max("run").as("run")])
        .groupBy(["kind", "model"])
        .orderBy("kind", "desc")
        .orderBy("model")
        .execute();
      return rows.map((row) => ({ ...row, run: row.run.getTime() }));
    },
  };
}
