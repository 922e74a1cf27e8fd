import { createHash } from "node:crypto";
import type { Database } from "../database/database";
import { packFrames } from "../models/frames";
import { prune } from "./prune";
import type { SampledBatch } from "./sampleBatch";
import { saveBatch } from "./saveBatch";

export type Outcome = "stored" | "already stored" | "superseded";

function digestOf(batches: readonly SampledBatch[]): string {
  const hash = createHash("sha256");
  for (const { model, run, frames, covered, withoutSea, columns } of batches) {
    const stations = covered.map(({ station, distance_km, slots }) => [
      station.id,
      distance_km,
      slots,
    ]);
    hash.update(JSON.stringify([model, run, stations, withoutSea.map(({ id }) => id)]));
    hash.update(packFrames(frames));
    new Set(columns.map((column) => column.samples)).forEach((samples) => hash.update(samples));
  }
  return hash.digest("hex");
}

async function isStored(db: Database, digest: string): Promise<boolean> {
  const rows = await db
    .selectFrom("model_batches")
    .select("id")
    .where("digest", "=", digest)
    .execute();
  return rows.length > 0;
}

/** Stores an import's batches of one kind and run, in place of what they cover. */
export async function storeRun(
  db: Database,
  batches: readonly SampledBatch[],
  onSaved: (stations: number) => void,
): Promise<Outcome> {
  const digest = digestOf(batches);
  if (await isStored(db, digest)) return "already stored";

  // Where two grids of a run overlap, the one saved last wins.
  const finestLast = [...batches].sort((a, b) => b.grid.spacing_km - a.grid.spacing_km);
  for (const batch of finestLast) await saveBatch(db, batch, digest, onSaved);
  await prune(db, batches[0].kind);
  return (await isStored(db, digest)) ? "stored" : "superseded";
}
