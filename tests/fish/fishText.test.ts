import { clockText } from "@/dateText";
import { fishDays, getSortedPeriods } from "@/fish/fishDay";
import { describeCause, describeNextPeriod, describeTide } from "@/fish/fishText";
import { periodAround } from "@/fish/solunar";
import { HOUR } from "@/time";
import { MONTAUK } from "../sky/places";

const format = { time: (time, zone) => clockText(time, zone, true) };
const MINOR = periodAround({ kind: "moonrise", time: 13 * HOUR });
const MAJOR = periodAround({ kind: "upperTransit", time: 14 * HOUR });

test("describeCause names the moon event and any sunrise or sunset within an hour", () => {
  const periods = getSortedPeriods(fishDays(MONTAUK, "2027-10-14", "2027-10-14")[0]);
  expect(periods.map((period) => describeCause(period, MONTAUK))).toEqual([
    "Moon overhead",
    "Moonset, near sunrise",
    "Moon underfoot",
    "Moonrise, near sunset",
    "Moon overhead",
  ]);
});

test.each([
  [{ LOW: 9, HIGH: 15.5 }, "High tide 15:30"],
  [{ LOW: 12.5, HIGH: 14 }, "Low tide 12:30, high tide 14:00"],
  [{ LOW: 10, HIGH: 16 }, "Tide rising until 16:00"],
  [{ HIGH: 12, LOW: 18 }, "Tide falling until 18:00"],
  [{ HIGH: 6 }, null],
])("describeTide for 13:00–15:00 with turns at %j returns %j", (hourByType, expected) => {
  const turns = Object.entries(hourByType).map(([type, hour]) => ({ type, time: hour * HOUR }));
  expect(describeTide(MAJOR, turns, (turn) => format.time(turn.time, "UTC"))).toBe(expected);
});

test.each([
  [12, "Next: minor period at 12:30"],
  [12.5, "Minor period now, until 13:30"],
  [13, "Major period now, until 15:00"],
  [15, "No more periods today"],
])("describeNextPeriod at hour %d returns %j", (hour, expected) => {
  expect(describeNextPeriod([MINOR, MAJOR], hour * HOUR, "UTC", format)).toBe(expected);
});
