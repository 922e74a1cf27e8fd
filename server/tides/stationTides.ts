import { datesFromTo } from "@/dates";
import type { Station } from "@/station";
import { dayCoefficient } from "@/tides/coefficient";
import type { TideEvent, TidesReply, TideTurn } from "@/tidesSchema";
import { calendarDay, contains, spanOfDates, toIso } from "@/time";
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

  return {
    gauge,
    meanSpringRange_m,
    ...gaugeNotes(gauge.id),
    before: before ? toEvent(before) : null,
    after: after ? toEvent(after) : null,
    tides: datesFromTo(first, last).map((date) => {
      const day = calendarDay(date, timezone);
      return {
        date,
        events: turns.filter(({ time }) => contains(day, time)).map(toEvent),
        coefficient: dayCoefficient(turns, day, meanSpringRange_m),
      };
    }),
  };
}
