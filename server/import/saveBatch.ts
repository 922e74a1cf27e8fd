import { sql } from "kysely";
import { addDays } from "@/dates";
import type { Station } from "@/station";
import { dateAt, timeAt, toIso } from "@/time";
import type { Database } from "../database/database";
import { NO_SAMPLE, packFrames, SAMPLE_BYTES } from "../models/frames";
import type { Column, SampledBatch, SampledStation } from "./sampleBatch";

const STATEMENT_BYTES = 2_000_000;

interface Rows {
  stations: Station[];
  distances: (number | null)[];
  frameCount: number;
  /** Each station's samples in turn. */
  samples: Buffer;
}

function seriesSamples(stations: readonly SampledStation[], columns: readonly Column[]): Buffer {
  const points = new Set(columns.map((column) => column.point));
  const slotsByPoint = new Map(
    [...points].map((point) => [point, stations.map(({ slots }) => slots[point] ?? -1)]),
  );
  const series = new Uint16Array(stations.length * columns.length);
  columns.forEach(({ point, samples }, column) => {
    const slots = slotsByPoint.get(point)!;
    for (let row = 0; row < slots.length; row++) {
      series[row * columns.length + column] = slots[row] < 0 ? NO_SAMPLE : samples[slots[row]];
    }
  });
  return Buffer.from(series.buffer);
}

/** The start of the day before the run, by time zone. */
function keepFromTimes(run: number, stations: readonly Station[]): Map<string, string> {
  const zones = new Set(stations.map((station) => station.timezone));
  return new Map(
    [...zones].map((zone) => [zone, toIso(timeAt(addDays(dateAt(run, zone), -1), 0, zone))]),
  );
}

export async function saveBatch(
  db: Database,
  batch: SampledBatch,
  digest: string,
  onSaved: (stations: number) => void,
): Promise<void> {
  const { kind, model, run, frames, covered, withoutSea, columns } = batch;
  const sampling = `${frames[0].fields[0].grid.key}${batch.landMask ? " masked" : ""}`;
  const { id } = await db
    .insertInto("model_batches")
    .values({ kind, model, run: new Date(run), sampling, digest, frames: packFrames(frames) })
    .returning("id")
    .executeTakeFirstOrThrow();
  const keepFrom = keepFromTimes(run, [...covered.map(({ station }) => station), ...withoutSea]);

  // The samples go as one binary value that PostgreSQL cuts up. An array would go as hexadecimal.
  async function insert({ stations, distances, frameCount, samples }: Rows): Promise<void> {
    const size = samples.length / stations.length;
    await sql`
      insert into model_series (station_id, batch_id, distance_km, keep_from, first_frame, frame_count, samples)
      select station_id, ${id}, distance_km, keep_from, 0, ${frameCount},
        substring(${samples}::bytea from (place::int - 1) * ${size} + 1 for ${size})
      from unnest(
        ${stations.map((station) => station.id)}::text[],
        ${distances}::real[],
        ${stations.map((station) => keepFrom.get(station.timezone))}::timestamptz[]
      ) with ordinality as station (station_id, distance_km, keep_from, place)`.execute(db);
  }

  const perStatement = Math.ceil(STATEMENT_BYTES / (columns.length * SAMPLE_BYTES));
  for (let first = 0; first < covered.length; first += perStatement) {
    const some = covered.slice(first, first + perStatement);
    await insert({
      stations: some.map(({ station }) => station),
      distances: some.map(({ distance_km }) => distance_km),
      frameCount: frames.length,
      samples: seriesSamples(some, columns),
    });
    onSaved(some.length);
  }
  if (withoutSea.length > 0) {
    const distances = withoutSea.map(() => null);
    await insert({ stations: withoutSea, distances, frameCount: 0, samples: Buffer.alloc(0) });
  }
}
