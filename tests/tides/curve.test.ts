import * as fc from "fast-check";
import { comingTurns, fishingWindow, heightAt, tideCurve } from "@/tides/curve";
import { spreadLabels } from "@/tides/spreadLabels";
import { HOUR } from "@/time";

const low = { time: 0, height_m: 1, type: "LOW" };
const high = { time: 6 * HOUR, height_m: 5, type: "HIGH" };

test("the height between two turns follows a cosine", () => {
  const heights = [0, 2, 3, 4, 6].map((hour) => heightAt([low, high], hour * HOUR));
  expect(heights).toEqual([1, 2, 3, 4, 5].map((height) => expect.closeTo(height)));
});

test("there is no height outside the known turns", () => {
  expect(heightAt([low, high], -1)).toBeNull();
  expect(heightAt([low, high], 7 * HOUR)).toBeNull();
});

test("a day with no turn still has a curve from end to end", () => {
  const day = { start: HOUR, end: 25 * HOUR };
  const curve = tideCurve([low, { ...high, time: 27 * HOUR }], day);
  expect([curve[0].time, curve.at(-1).time]).toEqual([day.start, day.end]);
});

test("a turn stays the next one during its own minute", () => {
  expect(comingTurns([low, high], 0)).toEqual([low, high]);
  expect(comingTurns([low, high], 60_000)).toEqual([high]);
});

test("the fishing window is an hour either side of a turn", () => {
  expect(fishingWindow(high)).toEqual({ start: 5 * HOUR, end: 7 * HOUR });
});

test("labels never overlap or leave the chart", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 256 }), { minLength: 1, maxLength: 4 }),
      (xs) => {
        const spread = spreadLabels(
          xs.sort((a, b) => a - b),
          64,
          256,
        );
        expect(spread[0]).toBeGreaterThanOrEqual(32);
        expect(spread.at(-1)).toBeLessThanOrEqual(224);
        spread.slice(1).forEach((x, at) => expect(x - spread[at]).toBeGreaterThanOrEqual(64));
      },
    ),
  );
});
