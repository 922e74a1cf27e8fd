import { calendarDay } from "@/time";
import { clockText } from "@/dateText";

export const MONTAUK = { lat: 41.048, lon: -71.959, timezone: "America/New_York" };
export const BREST = { lat: 48.383, lon: -4.495, timezone: "Europe/Paris" };
export const REYKJAVIK = { lat: 64.15, lon: -21.94, timezone: "Atlantic/Reykjavik" };
export const TROMSO = { lat: 69.647, lon: 18.961, timezone: "Europe/Oslo" };
export const LONGYEARBYEN = { lat: 78.22, lon: 15.63, timezone: "Arctic/Longyearbyen" };
export const MCMURDO = { lat: -77.85, lon: 166.67, timezone: "Antarctica/McMurdo" };
export const KIRITIMATI = { lat: 1.984, lon: -157.473, timezone: "Pacific/Kiritimati" };

export const PLACES = [MONTAUK, BREST, REYKJAVIK, TROMSO, LONGYEARBYEN, MCMURDO, KIRITIMATI];

export const dayAt = (place, date) => calendarDay(date, place.timezone);
export const clockAt = (place, time) => clockText(time, place.timezone, true);
export const spansAt = (place, spans) =>
  spans.map(({ start, end }) => `${clockAt(place, start)}–${clockAt(place, end)}`);

/** The events that follow one of their own kind, among two kinds that must take turns. */
export function repeatsAmong(events, ...kinds) {
  return events
    .filter(({ kind }) => kinds.includes(kind))
    .filter(({ kind }, index, all) => kind === all[index - 1]?.kind);
}
