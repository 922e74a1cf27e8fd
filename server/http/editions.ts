import { SECOND } from "@/time";
import type { ModelStore } from "../stores";

/** An edition is a stretch of time over which the model data stays the same. */
export interface Editions {
  /** Rises whenever the store's revision changes. Rejects while the database is down. */
  current(): Promise<number>;
  /** The time for a forecast built now: always later than those of earlier editions. */
  stamp(): number;
}

export function trackEditions(models: ModelStore, now: () => number): Editions {
  let edition = 0;
  let revision: string | undefined;
  let asking: Promise<number> | undefined;
  let latestStamp = 0;

  async function ask(): Promise<number> {
    const answer = await models.revision();
    if (answer !== revision) {
      revision = answer;
      edition += 1;
      // Phones keep the forecast with the later time, which must hold if the clock is set back.
      latestStamp += SECOND;
    }
    return edition;
  }

  return {
    current() {
      // Requests that arrive together share one query.
      asking ??= ask().finally(() => (asking = undefined));
      return asking;
    },
    stamp() {
      latestStamp = Math.max(latestStamp, now());
      return latestStamp;
    },
  };
}
