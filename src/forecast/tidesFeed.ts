import { addMonths, daysBetween, firstDateOf, lastDateOf, monthOf } from "@/dates";
import { entryFor } from "@/forecast/cache/entries";
import type { Parts } from "@/forecast/cache/parts";
import { packTideMonth } from "@/forecast/cache/tideColumns";
import type { Feed } from "@/forecast/feed";
import { monthsToFetch } from "@/forecast/tideMonths";
import { services } from "@/services";
import { MAX_TIDE_DAYS } from "@/tidesSchema";
import { toIso } from "@/time";

async function downloadMonths(stationId: string, months: readonly string[]): Promise<Parts> {
  if (months.length === 0) return {};
  const { forecasts, clock } = services();
  const from = firstDateOf(months[0]);
  const batch = months.filter((month) => daysBetween(from, lastDateOf(month)) < MAX_TIDE_DAYS);
  const reply = await forecasts.tides(stationId, from, lastDateOf(batch[batch.length - 1]));
  const parts = batch.map((month) => {
    const columns = packTideMonth(reply, month);
    if (!columns) throw new Error("The server has no tides for these dates here.");
    return [month, { receivedAt: clock.now(), columns }] as const;
  });
  const rest = await downloadMonths(stationId, months.slice(batch.length));
  return { ...Object.fromEntries(parts), ...rest };
}

/** Blanks the months that no screen reaches any more, so that an entry does not grow for ever. */
function pastMonthsCleared(parts: Parts): Parts {
  const lastMonth = addMonths(monthOf(toIso(services().clock.now())), -1);
  const past = Object.keys(parts).filter((month) => month < lastMonth);
  return Object.fromEntries(past.map((month) => [month, undefined]));
}

export function tidesFeed(stationId: string, months: readonly string[]): Feed {
  const entry = entryFor("tides", stationId);
  return {
    entry,
    names: months,
    due: (parts) => monthsToFetch(parts, months),
    async download(wanted) {
      const received = await downloadMonths(stationId, wanted);
      return { ...pastMonthsCleared(entry.state.parts), ...received };
    },
  };
}
