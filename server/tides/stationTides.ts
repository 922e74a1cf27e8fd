import { datesFromTo } from "@/dates";
import type { Station } from "@/station";
import { dayCoefficient } from "@/tides/coefficient";
import type { TideEvent, TidesReply, TideTurn } from "@/tidesSchema";
import { calendarDay, spanOfDates, toIso } from "@/time";
import { gaugeNotes } from "./gauges";
import { predictTurnsAround } from "./predictTurns";

const NO_TIDES: TidesReply = {
  gauge: null,
  meanSpringRange_m: null,
  datum: null,
  attribution: null,
  before: null,
  after: null,
  tides: [],
};

/** The tides of a station's gauge, on the station's calendar. Both dates are included. */
export function stationTides(station: Station, first: string, last: string): TidesReply {
  const { gauge, meanSpringRange_m, timezone } = station;
  if (!gauge) return NO_TIDES;

  const turns = predictTurnsAround(gauge.id, spanOfDates(first, last, timezone));
  const toEvent = ({ time, height_m, type }: TideTurn): TideEvent => ({
    stationId: station.id,
    time: toIso(time),
    height_m,
    type,
  });
  const before = turns.at(0);
  const after = turns.at(-1);

  // turns[0] precedes the range. Each day takes turns[startIndex] up to, but not, turns[endIndex].
  let endIndex = 1;
  const tides = datesFromTo(first, last).map((date) => {
    const day = calendarDay(date, timezone);
    const startIndex = endIndex;
    while (endIndex < turns.length && turns[endIndex].time < day.end) endIndex++;
    return {
      date,
      events: turns.slice(startIndex, endIndex).map(toEvent),
      coefficient: dayCoefficient(
        turns.slice(startIndex - 1, endIndex + 1),
        day,
        meanSpringRange_m,
      ),
    };
  });

  return {
    gauge,
    meanSpringRange_m,
    ...gaugeNotes(gauge.id),
    before: before ? toEvent(before) : null,
    after: after ? toEvent(after) : null,
    tides,
  };
}
