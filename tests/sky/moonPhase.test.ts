import { moonPhase } from "@/sky/moonPhase";
import { calendarDay } from "@/time";

const phaseOn = (date, zone = "UTC") => moonPhase(calendarDay(date, zone));

test.each([
  ["2027-01-06", "Waning crescent"],
  ["2027-01-07", "New moon"],
  ["2027-01-08", "Waxing crescent"],
  ["2027-01-15", "First quarter"],
  ["2027-01-21", "Waxing gibbous"],
  ["2027-01-22", "Full moon"],
  ["2027-01-23", "Waning gibbous"],
  ["2027-01-29", "Last quarter"],
])("%s is named %s", (date, name) => {
  expect(phaseOn(date).name).toBe(name);
});

test("the new moon of 20:25 UTC falls a day later in Tokyo", () => {
  expect(phaseOn("2027-01-07", "Asia/Tokyo").name).toBe("Waning crescent");
  expect(phaseOn("2027-01-08", "Asia/Tokyo").name).toBe("New moon");
});

test("illumination is 0% at new moon, 100% at full moon and 50% at a quarter", () => {
  const lit = ["2027-01-07", "2027-01-22", "2027-01-29"].map(
    (date) => phaseOn(date).illumination_pct,
  );
  expect(lit).toEqual([0, 100, 50]);
});
