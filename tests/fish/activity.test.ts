import { activityIn, clockHoursOf, ratingOf } from "@/fish/activity";
import { periodAround } from "@/fish/solunar";
import { calendarDay, HOUR, MINUTE } from "@/time";

const hours = (from, to) => ({ start: from * HOUR, end: to * HOUR });
const QUARTER_MOON = { majors: [], minors: [], twilights: [], phaseAngle_deg: 90 };
const bar = (hour, influences) =>
  activityIn(hours(hour, hour + 1), { ...QUARTER_MOON, ...influences });

test("acceptance check 6: a transit at 14:00 gives a major period of 13:00–15:00 and bars of 60", () => {
  const major = periodAround({ kind: "upperTransit", time: 14 * HOUR });
  expect(major).toMatchObject({ strength: "major", ...hours(13, 15) });
  expect([12, 13, 14, 15].map((hour) => bar(hour, { majors: [major] }))).toEqual([20, 60, 60, 20]);
});

test("a minor period is half an hour either side, and one minute of it scores an hour", () => {
  const minor = periodAround({ kind: "moonset", time: 9 * HOUR + 31 * MINUTE });
  expect(minor.strength).toBe("minor");
  expect([8, 9, 10, 11].map((hour) => bar(hour, { minors: [minor] }))).toEqual([20, 40, 40, 20]);
});

test("sunrise and sunset in the same hour count once", () => {
  expect(bar(11, { twilights: [hours(10, 12), hours(11, 13)] })).toBe(35);
});

test("the phase adds 15 at new and full moon and nothing at the quarters", () => {
  const bars = [0, 30, 90, 180, 270].map((phaseAngle_deg) => bar(0, { phaseAngle_deg }));
  expect(bars).toEqual([35, 31, 20, 35, 20]);
});

test("an hour with every bonus stops at 100", () => {
  const all = [hours(0, 1)];
  expect(bar(0, { majors: all, minors: all, twilights: all, phaseAngle_deg: 0 })).toBe(100);
});

test("the rating steps up at 35, 50 and 65", () => {
  expect([34, 35, 49, 50, 64, 65].map(ratingOf)).toEqual([1, 2, 2, 3, 3, 4]);
});

test.each([
  ["2027-03-27", 1],
  ["2027-03-28", 0],
  ["2027-10-31", 2],
])("on %s in Paris the hour from 02:00 lasts %i h", (date, length) => {
  const lengths = clockHoursOf(calendarDay(date, "Europe/Paris")).map(
    ({ start, end }) => (end - start) / HOUR,
  );
  expect(lengths).toEqual([1, 1, length, ...Array(21).fill(1)]);
});
