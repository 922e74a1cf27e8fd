import * as fc from "fast-check";
import { addDays } from "@/dates";
import { calendarDay, contains, dateAt, HOUR, offsetMinutes, toIso, wholeHoursIn } from "@/time";

const hoursLong = (date, zone) => {
  const day = calendarDay(date, zone);
  return (day.end - day.start) / HOUR;
};

test("a day is 23 or 25 hours long when the clocks change", () => {
  expect(hoursLong("2027-03-28", "Europe/Paris")).toBe(23);
  expect(hoursLong("2027-10-31", "Europe/Paris")).toBe(25);
  expect(hoursLong("2027-10-03", "Australia/Lord_Howe")).toBe(23.5);
});

test("a day whose midnight is skipped starts at 01:00", () => {
  expect(toIso(calendarDay("2027-09-05", "America/Santiago").start)).toBe("2027-09-05T04:00:00Z");
});

test("summer time still applies in the last year that the API serves", () => {
  expect(offsetMinutes(Date.parse("2050-07-01"), "Europe/Paris")).toBe(120);
});

test("model hours in India fall on whole UTC hours", () => {
  const hours = wholeHoursIn(calendarDay("2027-01-07", "Asia/Kolkata"));
  expect(hours).toHaveLength(24);
  expect(toIso(hours[0])).toBe("2027-01-06T19:00:00Z");
});

test("every instant lies in the calendar day of its date, and days meet exactly", () => {
  const zones = ["America/Havana", "America/Santiago", "Atlantic/Azores", "Pacific/Kiritimati"];
  const times = fc.integer({ min: Date.parse("2027-01-01"), max: Date.parse("2029-01-01") });
  fc.assert(
    fc.property(times, fc.constantFrom(...zones), (time, zone) => {
      const day = calendarDay(dateAt(time, zone), zone);
      expect(contains(day, time)).toBe(true);
      expect(dateAt(day.end - 1, zone)).toBe(day.date);
      expect(dateAt(day.end, zone)).toBe(addDays(day.date, 1));
    }),
    { numRuns: 3000 },
  );
});
