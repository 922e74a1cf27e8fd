import { MAX_RATING, TWILIGHT_REACH } from "@/fish/activity";
import { type SolunarPeriod, expandSpan } from "@/fish/solunar";
import type { Position } from "@/geometry";
import type { Format } from "@/settings/hooks/useFormat";
import { isRiseOrSet } from "@/sky/skyEvent";
import { MOON_EVENT_NAMES } from "@/sky/skyText";
import { sunEvents } from "@/sky/sun";
import { capitalised } from "@/text";
import { comingTurns, fishingWindow } from "@/tides/curve";
import { turnName } from "@/tides/tideText";
import type { TideTurn } from "@/tidesSchema";
import { contains, overlaps } from "@/time";

const RATING_NAMES = ["Slow day", "Fair day", "Good day", "Excellent day"];
const CAUSE_NAMES = {
  ...MOON_EVENT_NAMES,
  upperTransit: "Moon overhead",
  lowerTransit: "Moon underfoot",
};

export function getRatingName(rating: number): string {
  return RATING_NAMES[rating - 1];
}

export function formatRating(rating: number): string {
  return `${rating} of ${MAX_RATING} fish`;
}

/** "Moon overhead", or "Moonrise, near sunset". */
export function describeCause(period: SolunarPeriod, position: Position): string {
  const sunNotes = sunEvents(position, expandSpan(period, TWILIGHT_REACH))
    .filter(isRiseOrSet)
    .map(({ kind, time }) => `${contains(period, time) ? "at" : "near"} ${kind}`);
  return [CAUSE_NAMES[period.event.kind], ...sunNotes].join(", ");
}

/** "High tide 16:30" for a turn within an hour of `period`, otherwise "Tide rising until 16:30". */
export function describeTide(
  period: SolunarPeriod,
  turns: readonly TideTurn[],
  formatTurnTime: (turn: TideTurn) => string,
): string | null {
  const nearbyTurns = turns
    .filter((turn) => overlaps(fishingWindow(turn), period))
    .map((turn) => `${turnName(turn).toLowerCase()} tide ${formatTurnTime(turn)}`);
  if (nearbyTurns.length > 0) return capitalised(nearbyTurns.join(", "));

  const nextTurn = comingTurns(turns, period.end).at(0);
  if (!nextTurn) return null;
  return `Tide ${nextTurn.type === "HIGH" ? "rising" : "falling"} until ${formatTurnTime(nextTurn)}`;
}

/** The period that contains `now`, a major one if two do, or else the first that starts later. */
export function describeNextPeriod(
  periods: readonly SolunarPeriod[],
  now: number,
  zone: string,
  format: Format,
): string {
  const activePeriods = periods.filter((period) => contains(period, now));
  const current = activePeriods.find(({ strength }) => strength === "major") ?? activePeriods.at(0);
  if (current) {
    return `${capitalised(current.strength)} period now, until ${format.time(current.end, zone)}`;
  }
  const next = periods.find((period) => period.start > now);
  if (!next) return "No more periods today";
  return `Next: ${next.strength} period at ${format.time(next.start, zone)}`;
}
