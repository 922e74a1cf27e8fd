import * as fc from "fast-check";
import { addDays, datesFromTo } from "@/dates";
import { sunDay, sunEvents } from "@/sky/sun";
import { spanOfDates } from "@/time";
import {
  BREST,
  clockAt,
  dayAt,
  KIRITIMATI,
  MONTAUK,
  PLACES,
  repeatsAmong,
  REYKJAVIK,
  spansAt,
  TROMSO,
} from "./places";

const sunOn = (place, date) => sunDay(place, dayAt(place, date));

// Expected times are astronomy-engine's.
test.each([
  ["an ordinary day", MONTAUK, "2027-10-14", "06:30 06:58 18:09 18:37"],
  ["a 23-hour day", BREST, "2027-03-28", "07:34 08:05 20:42 21:14"],
  ["a 25-hour day", BREST, "2027-10-31", "07:29 08:02 18:01 18:33"],
  ["a day ahead of solar time", KIRITIMATI, "2027-10-14", "05:53 06:14 18:18 18:39"],
])("first light, sunrise, sunset and last light on %s", (_, place, date, expected) => {
  const { firstLight, sunrise, sunset, lastLight, daylight } = sunOn(place, date);
  const times = [firstLight, sunrise, sunset, lastLight].map((time) => clockAt(place, time));
  expect(times.join(" ")).toBe(expected);
  expect(daylight).toEqual([{ start: sunrise, end: sunset }]);
});

test("azimuths run clockwise from north", () => {
  const sun = sunOn(MONTAUK, "2027-10-14");
  expect(sun.riseAzimuth_deg).toBeCloseTo(100.1, 0);
  expect(sun.setAzimuth_deg).toBeCloseTo(259.7, 0);
});

test("at Tromsø the sun is up all day in June and down all day in December", () => {
  const noCrossing = { sunrise: null, sunset: null, riseAzimuth_deg: null, setAzimuth_deg: null };
  expect(sunOn(TROMSO, "2027-06-21")).toMatchObject({ ...noCrossing, night: [], firstLight: null });
  const december = sunOn(TROMSO, "2027-12-21");
  expect(december).toMatchObject({ ...noCrossing, daylight: [] });
  expect(clockAt(TROMSO, december.firstLight)).toBe("09:31");
});

test("a sunset after midnight leaves daylight at both ends of the day", () => {
  const { daylight, night } = sunOn(REYKJAVIK, "2027-06-21");
  expect(spansAt(REYKJAVIK, daylight)).toEqual(["00:00–00:04", "02:55–00:00"]);
  expect(spansAt(REYKJAVIK, night)).toEqual(["00:04–02:55"]);
});

test.each(PLACES)("a year of days in $timezone holds each event once", (place) => {
  const events = datesFromTo("2027-01-01", "2027-12-31").flatMap(
    (date) => sunOn(place, date).events,
  );
  expect(events).toEqual(sunEvents(place, spanOfDates("2027-01-01", "2027-12-31", place.timezone)));
  expect(events.filter(({ kind }) => kind === "solarNoon")).toHaveLength(365);
  expect(repeatsAmong(events, "sunrise", "sunset")).toEqual([]);
});

test("daylight and night fill the day with no gap or overlap", () => {
  const property = fc.property(fc.constantFrom(...PLACES), fc.nat(3650), (place, days) => {
    const day = dayAt(place, addDays("2027-01-01", days));
    const { daylight, night } = sunDay(place, day);
    const spans = [...daylight, ...night].sort((a, b) => a.start - b.start);
    expect([...spans.map(({ start }) => start), day.end]).toEqual([
      day.start,
      ...spans.map(({ end }) => end),
    ]);
  });
  fc.assert(property, { seed: 6 });
});
