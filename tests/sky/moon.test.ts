import * as fc from "fast-check";
import { getMoonTimes } from "suncalc";
import { addDays, datesFromTo } from "@/dates";
import { moonAzimuth, getMoonDay, moonEvents } from "@/sky/moon";
import { timesOf } from "@/sky/skyEvent";
import { calendarDay, MINUTE, spanAround, spanOfDates } from "@/time";
import { clockAt, dayAt, MONTAUK, PLACES, repeatsAmong, spansAt, TROMSO } from "./places";

const YEAR = datesFromTo("2027-01-01", "2027-12-31");
const eventsOn = (place, date) => moonEvents(place, dayAt(place, date));

test("Montauk has no upper transit on 14 October 2027", () => {
  const events = eventsOn(MONTAUK, "2027-10-14");
  expect(events.map(({ kind, time }) => `${kind} ${clockAt(MONTAUK, time)}`)).toEqual([
    "moonset 06:00",
    "lowerTransit 11:47",
    "moonrise 17:24",
  ]);
  expect(moonAzimuth(MONTAUK, events[0].time)).toBeCloseTo(278.9, 0);
});

test("Montauk has no moonrise on 22 October 2027", () => {
  const rises = (date) => timesOf(eventsOn(MONTAUK, date), "moonrise").length;
  expect(["2027-10-21", "2027-10-22", "2027-10-23"].map(rises)).toEqual([1, 0, 1]);
});

test("an Arctic day keeps its second moonrise", () => {
  const counts = YEAR.map((date) => timesOf(eventsOn(TROMSO, date), "moonrise").length);
  expect(new Set(counts)).toEqual(new Set([0, 1, 2]));
});

test.each([
  ["until moonset and from moonrise", MONTAUK, "2027-10-14", ["00:00–06:00", "17:24–00:00"]],
  ["all day when it does not set", TROMSO, "2027-01-20", ["00:00–00:00"]],
  ["at no time when it does not rise", TROMSO, "2027-06-21", []],
])("the moon is up %s", (_, position, date, expected) => {
  expect(spansAt(position, getMoonDay(position, dayAt(position, date)).up)).toEqual(expected);
});

test.each(PLACES)("a year of days in $timezone holds each event once", (place) => {
  const events = YEAR.flatMap((date) => eventsOn(place, date));
  expect(events).toEqual(moonEvents(place, spanOfDates(YEAR[0], YEAR.at(-1), place.timezone)));
  expect(repeatsAmong(events, "moonrise", "moonset")).toEqual([]);
  expect(repeatsAmong(events, "upperTransit", "lowerTransit")).toEqual([]);
});

test("every event that suncalc's own search finds is found within a minute", () => {
  const kinds = {
    rise: "moonrise",
    set: "moonset",
    transit: "upperTransit",
    lowerTransit: "lowerTransit",
  };
  const positions = fc.record({
    lat: fc.integer({ min: -58, max: 58 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(positions, fc.nat(7300), (position, days) => {
    const { start } = calendarDay(addDays("2027-01-01", days), "UTC");
    const theirs = getMoonTimes(new Date(start), position.lat, position.lon, 0);
    for (const [field, time] of Object.entries(theirs)) {
      expect(moonEvents(position, spanAround(time.getTime(), MINUTE))).toMatchObject([
        { kind: kinds[field] },
      ]);
    }
  });
  fc.assert(property, { seed: 6 });
});
