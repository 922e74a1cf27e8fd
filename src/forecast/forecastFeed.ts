import { entryFor } from "@/forecast/cache/entries";
import {
  forecastColumnsSchema,
  packForecast,
  unpackForecast,
  type ForecastColumns,
} from "@/forecast/cache/forecastColumns";
import { checkedColumns, oncePerPart, type Part } from "@/forecast/cache/parts";
import type { Feed } from "@/forecast/feed";
import { services } from "@/services";
import { HOUR, MINUTE } from "@/time";

const FRESH_FOR = HOUR;

const columnsIn = checkedColumns(forecastColumnsSchema);

export const forecastIn = oncePerPart((part) => {
  const columns = columnsIn(part);
  return columns && unpackForecast(columns);
});

/** A clock set back to before the fetch leaves the age unknown, which counts as stale. */
function isFresh(part: Part | undefined, now: number): boolean {
  if (!part) return false;
  const age = now - part.receivedAt;
  // Screens know the time only to the minute.
  return age > -MINUTE && age < FRESH_FOR && columnsIn(part) !== null;
}

function isOlder(reply: ForecastColumns, held: Part | undefined, now: number): boolean {
  const heldAt = columnsIn(held)?.fetchedAt ?? 0;
  // A forecast that a wrong server clock dated in the future must not block all later ones.
  return reply.fetchedAt < heldAt && heldAt < now + FRESH_FOR;
}

export function forecastFeed(stationId: string): Feed {
  const entry = entryFor("forecast", stationId);
  const names = ["forecast"];
  return {
    entry,
    names,
    due: (parts, now) => (isFresh(parts.forecast, now) ? [] : names),
    async download() {
      const columns = packForecast(await services().forecasts.forecast(stationId));
      if (!columns) throw new Error("The server sent an incomplete forecast.");
      const receivedAt = services().clock.now();
      if (isOlder(columns, entry.state.parts.forecast, receivedAt)) return {};
      return { forecast: { receivedAt, columns } };
    },
  };
}
