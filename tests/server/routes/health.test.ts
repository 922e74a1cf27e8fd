import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "@/time";
import { createTestApp } from "../support/testApp";

test("/health gives the age of each model's newest run", async (t) => {
  const { app, models, clock } = await createTestApp();
  const newestRun = { kind: "waves", model: "NOAA GFS-Wave", run: clock.time - 6 * HOUR };
  t.mock.method(models, "newestRuns", async () => [newestRun]);

  assert.deepEqual((await app.inject("/health")).json(), {
    database: "up",
    models: [{ kind: "waves", model: "NOAA GFS-Wave", run: "2027-01-07T06:00:00Z", age_hours: 6 }],
  });
});
