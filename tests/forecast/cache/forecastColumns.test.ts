import * as fc from "fast-check";
import {
  forecastColumnsSchema,
  packForecast,
  unpackForecast,
} from "@/forecast/cache/forecastColumns";
import { UNKNOWN_HOUR, UNKNOWN_WEATHER } from "@/forecastSchema";
import { HOUR } from "@/time";
import { forecastReply, testForecast, testStation } from "../../support/replies";

const value = fc.integer({ min: -400, max: 400 }).map((tenths) => tenths / 10);
const train = fc.record({ height_m: value, period_s: value, dir_deg: fc.nat(359) });
const readingsFor = (fields: object) =>
  Object.fromEntries(Object.keys(fields).map((field) => [field, fc.option(value)]));
const inRotation = (arbitrary) =>
  fc.array(arbitrary, { minLength: 1 }).map((rows) => (time) => rows[(time / HOUR) % rows.length]);

test("every field of every hour comes back from storage as it was served", () => {
  const overrides = fc.record({
    hour: inRotation(
      fc.record({
        ...readingsFor(UNKNOWN_HOUR),
        swells: fc.array(train, { maxLength: 3 }),
        windSea: fc.option(train),
      }),
    ),
    sea: inRotation(fc.record(readingsFor(UNKNOWN_WEATHER))),
  });
  const property = fc.property(overrides, (values) => {
    const text = JSON.stringify(packForecast(forecastReply(testStation(), values)));
    const forecast = unpackForecast(forecastColumnsSchema.parse(JSON.parse(text)));
    expect(forecast).toEqual(testForecast(testStation(), values));
  });
  fc.assert(property, { numRuns: 10 });
});
