import { SECOND } from "@/time";
import type { ModelStore } from "../stores";

/** Follows the model store's revision, so that an import invalidates cached forecasts. */
export interface RevisionTracker {
  /** A counter that increments each time the recorded revision changes. */
  getGeneration(): number;
  recordRevision(revision: string): void;
  /** Queries the store's revision and records it. Rejects while the database is down. */
  refreshRevision(): Promise<void>;
  /** The `fetchedAt` of a forecast built now. It never decreases, even if the clock is set back. */
  createTimestamp(): number;
}

export function createRevisionTracker(models: ModelStore, now: () => number): RevisionTracker {
  let generation = 0;
  let lastRevision: string | undefined;
  let pendingRefresh: Promise<void> | undefined;
  let lastTimestamp = 0;

  function recordRevision(revision: string): void {
    lastRevision ??= revision;
    if (revision === lastRevision) return;
    lastRevision = revision;
    generation += 1;
    // The app orders forecasts by fetchedAt, which has a resolution of one second.
    lastTimestamp += SECOND;
  }

  return {
    getGeneration: () => generation,
    recordRevision,
    refreshRevision() {
      // Concurrent requests share one query.
      pendingRefresh ??= models
        .revision()
        .then(recordRevision)
        .finally(() => (pendingRefresh = undefined));
      return pendingRefresh;
    },
    createTimestamp() {
      lastTimestamp = Math.max(lastTimestamp, now());
      return lastTimestamp;
    },
  };
}
