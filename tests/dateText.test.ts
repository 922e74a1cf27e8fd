import { clockText, durationText, offsetText, relativeDay } from "@/dateText";
import { MINUTE } from "@/time";

test.each([
  ["2027-01-06T23:05:00Z", "00:05", "12:05am"],
  ["2027-01-07T11:00:00Z", "12:00", "12:00pm"],
  ["2027-01-07T15:30:00Z", "16:30", "4:30pm"],
])("%s reads %s or %s in Paris", (iso, on24, on12) => {
  expect(clockText(Date.parse(iso), "Europe/Paris", true)).toBe(on24);
  expect(clockText(Date.parse(iso), "Europe/Paris", false)).toBe(on12);
});

test("a weekday names a day only while it cannot mean two", () => {
  expect(relativeDay("2027-01-08", "2027-01-07")).toBe("tomorrow");
  expect(relativeDay("2027-01-07", "2027-01-09")).toBe("Thursday");
  expect(relativeDay("2027-01-14", "2027-01-07")).toBe("14 Jan");
});

test("durations leave out an empty part", () => {
  expect([41, 120, 101].map((minutes) => durationText(minutes * MINUTE))).toEqual([
    "41 min",
    "2 h",
    "1 h 41 min",
  ]);
});

test("offsets keep their sign and minutes", () => {
  expect([0, 330, -210, -480].map(offsetText)).toEqual(["UTC", "UTC+5:30", "UTC−3:30", "UTC−8"]);
});
