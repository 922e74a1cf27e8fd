import assert from "node:assert/strict";
import { describe, test } from "node:test";
import * as fc from "fast-check";
import {
  buildForecast,
  buildSeries,
  createInstant,
  createRun,
  createWindow,
} from "../support/storedSeries";

describe("interpolation", () => {
  const createTemperatureRun = (valuesByStep, runHour) =>
    createRun(
      Object.entries(valuesByStep).map(([step, value]) =>
        createInstant(Number(step), "temperature", value),
      ),
      runHour,
    );

  test("fills a gap of 6 hours linearly", () => {
    const run = createTemperatureRun({ 0: 10, 6: 16 });
    assert.deepEqual(buildSeries("temp_c", [run], 7), [10, 11, 12, 13, 14, 15, 16]);
  });

  test("leaves a gap of 7 hours empty", () => {
    const run = createTemperatureRun({ 0: 10, 7: 17 });
    assert.deepEqual(buildSeries("temp_c", [run], 8), [10, ...Array(6).fill(null), 17]);
  });

  test("does not extrapolate", () => {
    const run = createTemperatureRun({ 1: 10, 2: 11 });
    assert.deepEqual(buildSeries("temp_c", [run], 4), [null, 10, 11, null]);
  });

  test("does not bridge two runs", () => {
    const runs = [createTemperatureRun({ 0: 10 }, 0), createTemperatureRun({ 0: 20 }, 2)];
    assert.deepEqual(buildSeries("temp_c", runs, 3), [10, null, 20]);
  });
});

test("`sources` names the run of each stretch of hours", () => {
  const frames = [createInstant(0, "pressure", 1000), createInstant(3, "pressure", 1003)];

  const { sources } = buildForecast([createRun(frames, 0), createRun(frames, 2)], 9);

  assert.deepEqual(sources.weather.runs, [
    { run: "2027-01-07T00:00:00Z", from: "2027-01-07T00:00:00Z", to: "2027-01-07T01:00:00Z" },
    { run: "2027-01-07T02:00:00Z", from: "2027-01-07T02:00:00Z", to: "2027-01-07T05:00:00Z" },
  ]);
});

test("16-bit storage does not change the served decimal", () => {
  const anyTemperature = fc
    .integer({ min: -60_000, max: 60_000 })
    .map((value) => value / 1000 + 0.0003);
  const property = fc.property(anyTemperature, (temperature) => {
    const run = createRun([createInstant(0, "temperature", temperature)]);
    return buildSeries("temp_c", [run], 1)[0] === Number(temperature.toFixed(1));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

describe("wind", () => {
  function createWind(step, kph, fromDeg) {
    const radians = (fromDeg * Math.PI) / 180;
    return createInstant(step, "wind", -kph * Math.sin(radians), -kph * Math.cos(radians));
  }
  const veeringRun = createRun([createWind(0, 40, 300), createWind(2, 40, 60)]);

  test("turns through north along the shorter arc", () => {
    assert.deepEqual(buildSeries("wind_deg", [veeringRun], 3), [300, 0, 60]);
  });

  test("keeps its speed while it turns", () => {
    assert.deepEqual(buildSeries("wind_kph", [veeringRun], 3), [40, 40, 40]);
  });

  test("has no direction in a calm", () => {
    assert.deepEqual(buildSeries("wind_deg", [createRun([createWind(0, 0, 0)])], 1), [null]);
  });
});

describe("rain", () => {
  const createRain = (start, end, mm) => createWindow(start, end, "rain", mm);

  test("in overlapping windows is counted once", () => {
    const run = createRun([
      createRain(0, 3, 3),
      createRain(0, 6, 9),
      createRain(6, 9, 1.5),
      createRain(0, 9, 10.5),
    ]);
    assert.deepEqual(buildSeries("precip_mm", [run], 10), [null, 1, 1, 1, 2, 2, 2, 0.5, 0.5, 0.5]);
  });

  test("is recovered from any mix of 6-hour buckets and running totals", () => {
    const anyHour = fc.record({ mm: fc.nat(30), isBucket: fc.boolean() });
    const anyHours = fc.array(anyHour, { minLength: 1, maxLength: 30, size: "max" });
    const property = fc.property(anyHours, (hours) => {
      const expected = hours.map(({ mm }) => mm);
      const windows = hours.map(({ isBucket }, index) => {
        const start = isBucket ? index - (index % 6) : 0;
        const total = expected.slice(start, index + 1).reduce((sum, mm) => sum + mm);
        return createRain(start, index + 1, total);
      });
      const series = buildSeries("precip_mm", [createRun(windows)], hours.length + 1);
      assert.deepEqual(series, [null, ...expected]);
    });
    fc.assert(property, { seed: 1 });
  });

  test("in a window longer than 6 hours is not spread over its hours", () => {
    const run = createRun([createRain(0, 12, 24)]);
    assert.deepEqual(buildSeries("precip_mm", [run], 13), Array(13).fill(null));
  });

  test("at a new run's hour 0 comes from the previous run", () => {
    const older = createRun([createRain(0, 1, 4), createRain(1, 2, 4)], 0);
    const newer = createRun([createInstant(0, "pressure", 1000), createRain(0, 1, 7)], 1);
    assert.deepEqual(buildSeries("precip_mm", [older, newer], 3), [null, 4, 7]);
  });
});

describe("cloud", () => {
  test("means over overlapping windows are separated", () => {
    const run = createRun([createWindow(0, 2, "cloud", 20), createWindow(0, 4, "cloud", 50)]);
    assert.deepEqual(buildSeries("cloud_pct", [run], 5), [null, 20, 20, 80, 80]);
  });

  test("at an instant is preferred to a mean", () => {
    const run = createRun([createWindow(0, 2, "cloud", 20), createInstant(2, "cloud", 70)]);
    assert.deepEqual(buildSeries("cloud_pct", [run], 3), [null, 20, 70]);
  });

  test("is clamped to 0–100%", () => {
    const run = createRun([createInstant(0, "cloud", -0.9), createInstant(1, "cloud", 101)]);
    assert.deepEqual(buildSeries("cloud_pct", [run], 2), [0, 100]);
  });
});

describe("with temperature and dew point alone", () => {
  const run = createRun([createInstant(0, "temperature", 20), createInstant(0, "dew point", 10)]);

  test("humidity is derived", () => {
    assert.deepEqual(buildSeries("humidity_pct", [run], 1), [53]);
  });

  test("readings that depend on the wind are unknown", () => {
    assert.deepEqual(buildSeries("feels_c", [run], 1), [null]);
    assert.deepEqual(buildSeries("windchill_c", [run], 1), [null]);
  });
});

test("water temperature is unknown under ice or below the freezing point of sea water", () => {
  const run = createRun([
    createInstant(0, "water", 0.5, 0),
    createInstant(1, "water", -1, 30),
    createInstant(2, "water", -5, 0),
  ]);
  assert.deepEqual(buildSeries("waterTemp_c", [run], 3), [0.5, null, null]);
});

test("air quality uses the mean of the last 24 hours", () => {
  const frames = Array.from({ length: 25 }, (_, step) =>
    createInstant(step, "PM2.5", step === 0 ? 216 : 0),
  );

  const series = buildSeries("aqi", [createRun(frames)], 25);

  assert.deepEqual(series.slice(23), [50, 0]);
});

test("air quality is unknown after its last step", () => {
  assert.deepEqual(buildSeries("aqi", [createRun([createInstant(0, "PM2.5", 9)])], 2), [50, null]);
});
