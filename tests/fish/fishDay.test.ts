import { bestDays, fishDays } from "@/fish/fishDay";
import { wallClockAt } from "@/time";
import { BREST, MONTAUK, PLACES, spansAt, TROMSO } from "../sky/places";

const fishOn = (place, date) => fishDays(place, date, date)[0];

test("a day with no upper transit still has the major period that starts before midnight", () => {
  const day = fishOn(MONTAUK, "2027-10-14");
  const [fromYesterday, ...startingToday] = spansAt(MONTAUK, day.majors);
  expect(fromYesterday).toBe("22:25–00:25");
  expect(startingToday).toEqual(["10:47–12:47", "23:09–01:09"]);
  expect(spansAt(MONTAUK, day.minors)).toEqual(["05:30–06:30", "16:54–17:54"]);
  // Sunrise is at 06:58, sunset at 18:09, and the moon is a day from full.
  expect(day.hourly.join(" ")).toBe(
    "74 34 34 34 34 69 69 49 34 34 74 74 74 34 34 34 54 69 49 49 34 34 34 74",
  );
  expect(day).toMatchObject({ score: 49, rating: 2 });
});

test("a period that crosses midnight shows and scores on the next day too", () => {
  const day = fishOn(MONTAUK, "2027-10-15");
  expect(spansAt(MONTAUK, day.majors)[0]).toBe("23:09–01:09");
  expect(day.hourly.slice(0, 3)).toEqual([75, 75, 35]);
});

test.each(["2027-06-21", "2027-12-21"])("Tromsø has no sunrise bonus on %s", (date) => {
  const { hourly } = fishOn(TROMSO, date);
  const bonuses = hourly.map((activity) => activity - Math.min(...hourly));
  expect(bonuses.filter((bonus) => bonus % 20 !== 0)).toEqual([]);
});

test.each(["2027-03-28", "2027-10-31"])("bars follow the clock when it changes on %s", (date) => {
  const { hourly, majors } = fishOn(BREST, date);
  const { hour } = wallClockAt(majors.at(-1).event.time, BREST.timezone);
  const inMajor = hourly.slice(hour - 2, hour + 3).map((bar) => bar - Math.min(...hourly) >= 40);
  expect(hourly).toHaveLength(24);
  expect(inMajor).toEqual([false, true, true, true, false]);
});

test.each(PLACES)("the month table in $timezone agrees with each of its days", (place) => {
  const month = fishDays(place, "2027-10-01", "2027-10-31");
  expect(month).toHaveLength(31);
  expect(month).toEqual(month.map(({ date }) => fishOn(place, date)));
});

test("the best days are the top three and any that tie with them", () => {
  const month = [41, 50, 52, 36, 50, 51].map((score) => ({ score }));
  expect(bestDays(month).map(({ score }) => score)).toEqual([50, 52, 50, 51]);
});
