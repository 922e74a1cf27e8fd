import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { roundTo } from "@/numbers";
import {
  airQualityIndex,
  dewPointFromHumidity,
  feelsLike,
  humidityFromDewPoint,
  windChill,
} from "../../../server/models/derived";

test("wind chill is below the temperature in cold, moving air", () => {
  assert.equal(Math.round(windChill(-10, 20)), -18);
  assert.equal(Math.round(windChill(5, 40)), -1);
});

test("wind chill equals the temperature above 10 °C or up to 4.8 km/h", () => {
  assert.equal(windChill(10.1, 50), 10.1);
  assert.equal(windChill(-5, 4.8), -5);
});

test("humidity raises the feels-like temperature", () => {
  assert.equal(roundTo(feelsLike(30, 80, 0), 1), 37.5);
});

test("wind lowers the feels-like temperature", () => {
  assert.equal(roundTo(feelsLike(10, 60, 36), 1), 3.1);
});

test("20 °C with a dew point of 10 °C is 53% humidity", () => {
  assert.equal(Math.round(humidityFromDewPoint(20, 10)), 53);
});

test("humidity is capped at 100%", () => {
  assert.equal(humidityFromDewPoint(20, 21), 100);
});

test("dewPointFromHumidity is the inverse of humidityFromDewPoint", () => {
  const anyTemperature = fc.integer({ min: -40, max: 50 });
  const anyHumidity = fc.integer({ min: 1, max: 100 });
  const property = fc.property(anyTemperature, anyHumidity, (temperature, humidity) => {
    const dewPoint = dewPointFromHumidity(temperature, humidity);
    assert.equal(roundTo(humidityFromDewPoint(temperature, dewPoint), 6), humidity);
  });
  fc.assert(property, { seed: 1 });
});

test("the air quality index matches the breakpoints of each band", () => {
  const concentrations = [0, 9, 9.1, 35.4, 35.5, 55.4, 55.5, 125.4, 125.5, 225.4, 225.5, 325.4];
  const expected = [0, 50, 51, 100, 101, 150, 151, 200, 201, 300, 301, 500];
  assert.deepEqual(concentrations.map(airQualityIndex), expected);
});

test("a concentration between two bands is truncated into the lower", () => {
  assert.equal(airQualityIndex(9.09), 50);
});
