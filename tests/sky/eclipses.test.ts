import { nextEclipses } from "@/sky/eclipses";
import { toIso } from "@/time";
import { BREST, PLACES } from "./places";

const TARIFA = { lat: 36.01, lon: -5.6 };
const SYDNEY = { lat: -33.86, lon: 151.21 };

function nextFrom(position, from) {
  const [{ start, peak, end, ...rest }] = nextEclipses(position, Date.parse(from), 1);
  const times = [start, peak, end].map((time) => toIso(time).slice(11, 16)).join(" ");
  return { ...rest, date: toIso(peak).slice(0, 10), times };
}

// Expected values are from astronomy-engine's local searches.
test("a solar eclipse is total on its path, partial beside it and absent far away", () => {
  expect(nextFrom(TARIFA, "2027-08-01")).toEqual({
    kind: "solar",
    stage: "total",
    covered_pct: 100,
    date: "2027-08-02",
    times: "07:41 08:47 10:01",
  });
  expect(nextFrom(BREST, "2027-08-01")).toMatchObject({
    stage: "partial",
    covered_pct: 54,
    times: "07:55 08:54 09:57",
  });
  expect(nextFrom(SYDNEY, "2027-08-01").date).toBe("2027-08-17");
});

test("an annular eclipse leaves a ring of sun", () => {
  expect(nextFrom({ lat: -31.3, lon: -48.5 }, "2027-02-01")).toMatchObject({
    stage: "annular",
    covered_pct: 86,
  });
});

test("a lunar eclipse under way at moonrise is visible from then", () => {
  expect(nextFrom(BREST, "2028-12-30")).toMatchObject({
    kind: "lunar",
    stage: "total",
    times: expect.stringMatching(/^16:25 16:52 /),
  });
});

test("a total lunar eclipse counts as partial where the moon rises after totality", () => {
  expect(nextFrom({ lat: 32.65, lon: -16.91 }, "2028-12-30")).toMatchObject({
    date: "2028-12-31",
    stage: "partial",
  });
});

test("an eclipse stays listed until it ends", () => {
  expect(nextFrom(BREST, "2027-08-02T09:56Z").date).toBe("2027-08-02");
  expect(nextFrom(BREST, "2027-08-02T09:57Z").date).not.toBe("2027-08-02");
});

test.each(PLACES)(
  "$timezone has eclipses listed beyond ten years, and none past the table",
  (place) => {
    expect(nextEclipses(place, Date.parse("2037-01-01"), 3)).toHaveLength(3);
    expect(nextEclipses(place, Date.parse("2042-01-01"), 3)).toEqual([]);
  },
);
