import assert from "node:assert/strict";
import { test } from "node:test";
import { stationsById } from "@neaps/tide-database";
import { useStation as createLibraryPredictor } from "@neaps/tide-predictor";
import * as fc from "fast-check";
import { contains, DAY, HOUR, MINUTE } from "@/time";
import { gaugeConstants, gaugeNotes, predictableGauges } from "../../../server/tides/gauges";
import { predictTurns, predictTurnsAround } from "../../../server/tides/predictTurns";

const SEED = 2027;
const JANUARY = { start: Date.UTC(2027, 0), end: Date.UTC(2027, 1) };
const GAUGE_IDS = predictableGauges().map(({ id }) => id);

const anyGaugeId = fc.noBias(fc.constantFrom(...GAUGE_IDS));
const anySpan = fc
  .tuple(fc.noBias(fc.nat(50 * 365 * 24)), fc.integer({ min: 1, max: 20 * 24 }))
  .map(([startHour, hourCount]) => {
    const start = Date.UTC(2000, 0) + startHour * HOUR;
    return { start, end: start + hourCount * HOUR };
  });

for (const [gaugeType, gaugeId] of [
  ["semidiurnal", "noaa/8443970"],
  ["mixed", "noaa/9414290"],
  ["shallow-water", "noaa/9455920"],
  ["computed-datum", "ticon/brest-822-fra-uhslc_fd"],
  ["ratio-offset", "noaa/9413745"],
  ["fixed-offset", "noaa/1613077"],
]) {
  test(`a ${gaugeType} gauge is within 2 min and 1 cm of the predictor library's search`, () => {
    const { extremes } = createLibraryPredictor(stationsById.get(gaugeId)).getExtremesPrediction({
      start: new Date(JANUARY.start - DAY),
      end: new Date(JANUARY.end + DAY),
    });

    const turns = predictTurns(gaugeId, JANUARY);

    assert.ok(turns.length > 100);
    for (const turn of turns) {
      const expected = extremes.find(({ time }) => Math.abs(time - turn.time) <= 2 * MINUTE);
      assert.equal(turn.type === "HIGH", expected?.high, JSON.stringify(turn));
      assert.ok(Math.abs(expected.level - turn.height_m) < 0.01, JSON.stringify(turn));
    }
  });
}

test("highs and lows alternate in time order, each high above its neighbours", () => {
  const property = fc.property(anyGaugeId, anySpan, (gaugeId, span) => {
    const turns = predictTurnsAround(gaugeId, span);
    turns.slice(1).forEach((turn, index) => {
      const previous = turns[index];
      assert.notEqual(turn.type, previous.type);
      assert.ok(turn.time > previous.time);
      assert.equal(Math.sign(turn.height_m - previous.height_m), turn.type === "HIGH" ? 1 : -1);
    });
  });
  fc.assert(property, { seed: SEED, numRuns: 400 });
});

test("predictTurnsAround returns a turn beyond each end of the span", () => {
  const property = fc.property(anyGaugeId, anySpan, (gaugeId, span) => {
    const turns = predictTurnsAround(gaugeId, span);
    assert.ok(turns[0].time < span.start);
    assert.ok(turns.at(-1).time >= span.end);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test("a turn does not depend on the requested span", () => {
  const property = fc.property(anyGaugeId, anySpan, (gaugeId, span) => {
    const widerSpan = { start: span.start - 11 * DAY, end: span.end + 17 * DAY };
    const expected = predictTurns(gaugeId, widerSpan).filter(({ time }) => contains(span, time));
    assert.deepEqual(predictTurns(gaugeId, span), expected);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

for (const [description, gaugeId] of [
  ["the dip in the Seine's double high water", "ticon/balisearouentg_05minute-bal-fra-cmems"],
  [
    "the ripples in the long low water at Étaples",
    "ticon/etaplesvigicruestg_06minute-eta-fra-cmems",
  ],
]) {
  test(`${description} adds no turns to the 120 of a month`, () => {
    const turnCount = predictTurns(gaugeId, JANUARY).length;

    assert.ok(turnCount === 119 || turnCount === 120, `turnCount is ${turnCount}`);
  });
}

test("Norway's SA_KV constituent is predicted as SA", () => {
  const { harmonics } = gaugeConstants("kartverket/ANX");

  assert.ok(harmonics.find(({ name }) => name === "SA").amplitude > 0.1);
});

test("a subordinate gauge is predictable only in its reference gauge's time zone", () => {
  const [santaCruz, easterIsland] = ["noaa/9413745", "noaa/TPT2819"];

  assert.ok(GAUGE_IDS.includes(santaCruz));
  assert.ok(!GAUGE_IDS.includes(easterIsland));
});

test("every datum is named in words, and only Norway's own is called chart datum", () => {
  for (const gaugeId of GAUGE_IDS) {
    const expected = gaugeId.startsWith("kartverket/") ? /^chart datum$/ : /water|tide|sea level/;
    assert.match(gaugeNotes(gaugeId).datum, expected, gaugeId);
  }
});
