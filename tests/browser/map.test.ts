import assert from "node:assert/strict";
import { test } from "node:test";
import { nearestStations } from "@/stations/nearest";
import { searchStations } from "@/stations/search";
import { createFavouritesStorageState } from "../../dev/browser/favouritesStorage";
import { DISPLAY_MODES } from "./displayModes";
import { swipeBy } from "./gestures";
import { assertPageAuditPasses, clickByName, startApp, waitForText } from "./support";

const app = await startApp();

const [BREST] = searchStations("brest");
// No neighbour is near enough to be clustered with it.
const ISOLATED_STATION = searchStations("australia", 500).find(
  (station) => station.meanSpringRange_m > 1 && nearestStations(station, 2)[1].distance_km > 50,
);

/** The map opens on the first favourite. */
function openMapAt(station, options = {}) {
  const storageState = createFavouritesStorageState(app.url, [station.id]);
  return app.open("/map", { hasTouch: true, storageState, ...options });
}

const getMarkers = (page, name) =>
  page.getByTestId("map-surface").getByRole("button", { name, exact: true });

async function openPinCard(options) {
  const page = await openMapAt(ISOLATED_STATION, options);
  await getMarkers(page, ISOLATED_STATION.name).tap();
  await page.getByTestId("pin-card").getByText(/^High/).waitFor();
  return page;
}

test("a pin shows a card with the name and the next tide", async () => {
  const page = await openPinCard();
  const cardText = await page.getByTestId("pin-card").innerText();
  assert.ok(cardText.startsWith(ISOLATED_STATION.name));
  assert.match(cardText, /Low.*\n\d\d:\d\d\n/);
});

test("tapping the card opens the station", async () => {
  const page = await openPinCard();
  await page.getByTestId("pin-card").tap();
  await page.waitForURL(new RegExp(`/station/${ISOLATED_STATION.id}`));
});

test("tapping the open sea closes the card", async () => {
  const page = await openPinCard();
  await page.getByTestId("map-surface").tap({ position: { x: 40, y: 40 } });
  await page.getByTestId("pin-card").waitFor({ state: "detached" });
});

test("tapping a cluster zooms in until it splits", async () => {
  const page = await app.open("/map");
  const clusters = getMarkers(page, /^\d+ stations, zoom in$/);
  await clusters.first().waitFor();
  const getLargestCount = async () => Math.max(...(await clusters.allInnerTexts()).map(Number));
  const largestCount = await getLargestCount();

  const largestCluster = getMarkers(page, `${largestCount} stations, zoom in`);
  await largestCluster.click();
  await largestCluster.waitFor({ state: "detached" });
  await clusters.first().waitFor();
  assert.ok((await getLargestCount()) < largestCount);
});

test("panning brings other stations into view", async () => {
  const page = await openMapAt(BREST);
  const getLabels = () =>
    getMarkers(page).evaluateAll((markers) => markers.map(({ ariaLabel }) => ariaLabel));
  await getMarkers(page).first().waitFor();
  const initialLabels = await getLabels();

  await swipeBy(page.getByTestId("map-surface"), -170, 0);
  assert.ok((await getLabels()).some((label) => !initialLabels.includes(label)));
});

test("offline, the map links to the focused search field", async () => {
  const page = await app.open("/", { switches: { offline: true } });
  await clickByName(page, "Map", "tab");
  await waitForText(page, "Map needs a connection");
  await clickByName(page, /^Search$/);
  await page.locator("input:focus").waitFor();
});

for (const [modeName, options] of Object.entries(DISPLAY_MODES)) {
  test(`clusters pass the audit in ${modeName}`, async () => {
    const page = await app.open("/map", options);
    await getMarkers(page).first().waitFor();
    await assertPageAuditPasses(page);
  });

  test(`a pin's card passes the audit in ${modeName}`, async () => {
    await assertPageAuditPasses(await openPinCard(options));
  });

  test(`the offline message passes the audit in ${modeName}`, async () => {
    const page = await app.open("/map", { ...options, switches: { offline: true } });
    await waitForText(page, "Map needs a connection");
    await assertPageAuditPasses(page);
  });
}
