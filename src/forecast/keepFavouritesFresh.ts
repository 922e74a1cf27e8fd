import pLimit from "p-limit";
import { isOnline, onReconnect } from "@/connectivity";
import { addDays, addMonths, lastDateOf, monthOf } from "@/dates";
import { catchUp } from "@/forecast/feed";
import { forecastFeed } from "@/forecast/forecastFeed";
import { monthsCovering } from "@/forecast/tideMonths";
import { tidesFeed } from "@/forecast/tidesFeed";
import { services, type Unsubscribe } from "@/services";
import { findStation } from "@/stations/catalogue";
import { knownFavouriteIds, onFavouritesKnown, onStarred } from "@/stations/hooks/useFavourites";
import { dateAt, SECOND } from "@/time";

const MONTHS_AHEAD = 12;
const STATIONS_AT_ONCE = 3;
/** Lets the screen in front of the user draw, and make its own requests, first. */
const HEAD_START = 2 * SECOND;

function monthsToKeep(zone: string): string[] {
  const today = dateAt(services().clock.now(), zone);
  return monthsCovering(addDays(today, -1), lastDateOf(addMonths(monthOf(today), MONTHS_AHEAD)));
}

async function refreshStation(id: string): Promise<void> {
  const station = findStation(id);
  if (!station || !isOnline()) return;
  if (station.gauge) await catchUp(tidesFeed(id, monthsToKeep(station.timezone)));
  await catchUp(forecastFeed(id));
}

/** Keeps a forecast and a year of tides on the phone for each favourite. */
export function keepFavouritesFresh(): Unsubscribe {
  const queue = pLimit(STATIONS_AT_ONCE);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelRound(): void {
    clearTimeout(timer);
    queue.clearQueue();
  }

  function startRound(): void {
    cancelRound();
    timer = setTimeout(() => void queue.map(knownFavouriteIds() ?? [], refreshStation), HEAD_START);
  }

  startRound();
  const stops = [
    onFavouritesKnown(startRound),
    onReconnect(startRound),
    services().onForeground(startRound),
    onStarred((id) => void refreshStation(id)),
    cancelRound,
  ];
  return () => stops.forEach((stop) => stop());
}
