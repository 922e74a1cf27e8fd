import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { allStations } from "@/stations/catalogue";
import { DISPLAY_MODES } from "./displayModes";
import {
  assertPageAuditPasses,
  clickByName,
  getTabPath,
  startApp,
  waitForIdle,
  waitForText,
} from "./support";

const app = await startApp();

const PHONES = {
  "the light theme": {},
  "the dark theme at 320 pt with 200% text": {
    ...DISPLAY_MODES["320 pt with 200% text"],
    colorScheme: "dark",
  },
};

const findSurfPath = (predicate) => `/station/${allStations().find(predicate).id}/surf`;

/** Relaunches with `switches`, after the loaded forecast has become stale. */
async function relaunchWithCache(page, switches) {
  await page.getByRole("slider").waitFor();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes("forecast")),
  );
  await waitForIdle(page);
  Object.assign(app.switches, { clock: "2027-01-07T12:00:00Z" }, switches);
  await page.reload();
}

const STATES = [
  { name: "sample data", expected: "Sample data, not a real forecast" },
  { name: "a flat sea", switches: { weather: "flat" }, expected: "Nothing to ride" },
  { name: "wind sea only", switches: { weather: "wind sea only" }, expected: "Wind sea only" },
  { name: "a storm", switches: { weather: "storm" }, expected: "Gusts reach gale force." },
  {
    name: "a swell heading away",
    switches: { weather: "swell heading away" },
    expected: "Heading away from this shore",
  },
  { name: "no sea node", switches: { weather: "no sea node" }, expected: "sheltered water" },
  {
    name: "a station outside the grid",
    switches: { weather: "outside the grid" },
    expected: "outside the area",
  },
  {
    name: "no imported model",
    switches: { weather: "not imported" },
    expected: "No wave forecast yet",
  },
  {
    name: "a day past the forecast's end",
    switches: { weather: "ends early" },
    setUp: (page) => clickByName(page, /^Sunday 10 January/, "radio"),
    expected: "Past the end of the forecast",
  },
  { name: "an old run", switches: { weather: "old run" }, expected: "This forecast is 3 days old" },
  {
    name: "no shore bearing",
    path: findSurfPath(({ seawardBearing_deg }) => seawardBearing_deg === null),
    expected: "The angle of this shore is unknown",
  },
  {
    name: "no tide gauge",
    path: findSurfPath(({ gauge }) => gauge === null),
    expected: "No tide gauge near here",
  },
  {
    name: "a polar night",
    path: getTabPath("tromso", "surf"),
    expected: "The sun stays down all day.",
  },
  { name: "failed tides", switches: { failing: "tides" }, expected: "Could not load the tides" },
  {
    name: "offline without a cache",
    switches: { offline: true },
    expected: "No data yet. Connect to load this station.",
  },
  {
    name: "offline with a cache",
    setUp: (page) => relaunchWithCache(page, { offline: true }),
    expected: /^Offline – data from 0?8:40/,
  },
  {
    name: "an error without a cache",
    switches: { failing: "forecast" },
    expected: "Could not load the surf forecast",
  },
  {
    name: "an error with a cache",
    setUp: (page) => relaunchWithCache(page, { failing: "forecast" }),
    expected: /^Could not update – data from 0?8:40/,
  },
];

for (const { name, path = getTabPath("capbreton", "surf"), switches, setUp, expected } of STATES) {
  for (const [mode, phone] of Object.entries(PHONES)) {
    test(`${name} passes the audit in ${mode}`, async () => {
      const page = await app.open(path, { ...phone, switches });
      await setUp?.(page);
      await waitForText(page, expected);
      await assertPageAuditPasses(page);
    });
  }
}

for (const [mode, phone] of Object.entries(PHONES)) {
  test(`the loading outline has no axe violation in ${mode}`, async () => {
    const page = await app.open("/", phone);
    // The handler never responds, so the request stays pending.
    await page.route("**/forecast*", () => {});
    await page.goto(getTabPath("capbreton", "surf"));
    await page.getByRole("progressbar", { name: "Loading" }).waitFor();
    await page.evaluate(axe.source);
    assert.deepEqual((await page.evaluate("axe.run()")).violations, []);
  });
}
