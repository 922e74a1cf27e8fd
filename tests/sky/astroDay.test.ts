import { forecastReplySchema } from "@/forecastSchema";
import { astroDay } from "@/sky/astroDay";
import { dayAt, MONTAUK, TROMSO } from "./places";

test("a day is served in UTC, to the minute", () => {
  expect(astroDay(MONTAUK, dayAt(MONTAUK, "2027-10-14"))).toEqual({
    date: "2027-10-14",
    sunrise: "2027-10-14T10:58:00Z",
    sunset: "2027-10-14T22:09:00Z",
    moonrise: "2027-10-14T21:24:00Z",
    moonset: "2027-10-14T10:00:00Z",
    moonPhase: "Waxing gibbous",
    illumination_pct: 99,
    sunAzRise_deg: 100.1,
    sunAzSet_deg: 259.7,
    moonTransitUpper: null,
    moonTransitLower: "2027-10-14T15:47:00Z",
  });
});

test("a polar day is served with nulls", () => {
  const [served] = forecastReplySchema.shape.astro.parse([
    astroDay(TROMSO, dayAt(TROMSO, "2027-06-21")),
  ]);
  expect(served).toMatchObject({ sunrise: null, sunset: null, sunAzRise_deg: null });
});
