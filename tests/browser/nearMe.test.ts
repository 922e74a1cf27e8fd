import assert from "node:assert/strict";
import { test } from "node:test";
import { searchStations } from "@/stations/search";
import { DISPLAY_MODES } from "./displayModes";
import { assertPageAuditPasses, clickByName, startApp, waitForIdle, waitForText } from "./support";

const app = await startApp();

const [BREST] = searchStations("brest");
// 0.2 km north of the station.
const LATITUDE = BREST.lat + 0.0018;
const NEAR_BREST = {
  permissions: ["geolocation"],
  geolocation: { latitude: LATITUDE, longitude: BREST.lon },
};

async function showNearestStations(page) {
  await clickByName(page, "Near me");
  await waitForText(page, "Nearest stations");
}

test("Near me lists ten stations by distance", async () => {
  const page = await app.open("/", NEAR_BREST);
  await showNearestStations(page);

  const rows = await page.getByTestId("station-row").allInnerTexts();
  const distances = rows.map((row) => parseFloat(row.split("\n").at(-1)));
  assert.equal(rows.length, 10);
  assert.match(rows[0], /^Brest\n.*\n0\.2 km$/s);
  assert.deepEqual(
    distances,
    distances.toSorted((a, b) => a - b),
  );
});

test("the position is neither sent nor stored", async () => {
  const page = await app.open("/", NEAR_BREST);
  const requests = [];
  page.on("request", (request) => requests.push([request.url(), request.postData()]));
  await showNearestStations(page);
  await page.getByTestId("station-row").first().click();
  await waitForIdle(page);

  const output = JSON.stringify([requests, await page.context().storageState()]);
  assert.ok(output.includes(BREST.id));
  assert.ok(!output.includes(String(LATITUDE).slice(0, 6)));
});

for (const [modeName, options] of Object.entries(DISPLAY_MODES)) {
  test(`the nearest stations pass the audit in ${modeName}`, async () => {
    const page = await app.open("/", { ...options, ...NEAR_BREST });
    await showNearestStations(page);
    await assertPageAuditPasses(page);
  });

  test(`the denial notice passes the audit in ${modeName}`, async () => {
    const page = await app.open("/", { ...options, permissions: [] });
    await clickByName(page, "Near me");
    await waitForText(page, "Location access is off.");
    await assertPageAuditPasses(page);
  });
}
