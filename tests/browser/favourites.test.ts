import assert from "node:assert/strict";
import { test } from "node:test";
import { searchStations } from "@/stations/search";
import { createFavouritesStorageState } from "../../dev/browser/favouritesStorage";
import { DISPLAY_MODES } from "./displayModes";
import { startTouch, swipeBy } from "./gestures";
import {
  assertPageAuditPasses,
  clickByName,
  getTabPath,
  startApp,
  waitForIdle,
  waitForText,
} from "./support";

const app = await startApp();

const [BREST] = searchStations("brest");
const [MONTAUK] = searchStations("montauk");
const FIFTY_STATIONS = searchStations("united states", 50);

function openFavourites(stations, options = {}) {
  const stationIds = stations.map(({ id }) => id);
  const storageState = createFavouritesStorageState(app.url, stationIds);
  return app.open("/", { hasTouch: true, storageState, ...options });
}

const getCard = (page, index) => page.getByTestId("favourite-card").nth(index);

const waitForStationAt = (page, index, station) =>
  getCard(page, index).getByText(station.name, { exact: true }).waitFor();

const getScrollOffset = (page) =>
  page.getByTestId("favourite-list").evaluate((list) => list.scrollTop);

async function waitForTides(page) {
  await getCard(page, 0).waitFor();
  await page.locator("[role=progressbar]").first().waitFor({ state: "detached" });
  await waitForIdle(page);
}

async function liftCard(page, index) {
  await waitForTides(page);
  const touch = await startTouch(getCard(page, index));
  await page.getByTestId("dragged-card").waitFor();
  return touch;
}

async function dropCard(page, touch) {
  await touch.release();
  await page.getByTestId("dragged-card").waitFor({ state: "detached" });
}

test("acceptance check 2: a starred station is listed with its next tide, and a swipe removes it", async () => {
  const page = await openFavourites([]);
  await waitForText(page, "No saved stations");
  await page.getByRole("searchbox").fill("brest");
  await page.getByTestId("station-row").first().tap();
  await clickByName(page, "Add to favourites");
  await clickByName(page, "Back");

  await getCard(page, 0).getByText("Low", { exact: true }).waitFor();
  assert.match(
    await getCard(page, 0).innerText(),
    /^Brest\n.*Low\n1[01]:\d\d\n.*High\n1[67]:\d\d\n/s,
  );

  await waitForTides(page);
  await swipeBy(getCard(page, 0), -160, 0);
  await waitForText(page, "No saved stations");
});

test("acceptance check 3: the second favourite, dragged above the first, stays there after a relaunch", async () => {
  const page = await openFavourites([BREST, MONTAUK]);
  const touch = await liftCard(page, 1);
  await touch.moveBy(0, -140);
  await dropCard(page, touch);
  await waitForStationAt(page, 0, MONTAUK);

  await page.reload();
  await waitForStationAt(page, 0, MONTAUK);
  await waitForStationAt(page, 1, BREST);
});

test("a card gives the same next tide and coefficient as the Tides tab", async () => {
  const page = await openFavourites([BREST]);
  await getCard(page, 0).getByText("Low", { exact: true }).waitFor();
  const label = await getCard(page, 0).getByRole("button").first().getAttribute("aria-label");
  const [, nextTide, coefficient] = label.match(/(Low \d\d:\d\d).*Coefficient (\d+)/);

  await page.goto(getTabPath("brest", "tides"));
  await waitForText(page, nextTide);
  assert.equal(await page.getByTestId("coefficient").innerText(), coefficient);
});

test("Undo returns a swiped card to its position", async () => {
  const page = await openFavourites([BREST, MONTAUK]);
  await waitForTides(page);
  await swipeBy(getCard(page, 0), -160, 0);
  await clickByName(page, "Undo");
  await waitForStationAt(page, 0, BREST);
});

test("a short swipe neither removes nor opens the station", async () => {
  const page = await openFavourites([BREST]);
  await waitForTides(page);
  await swipeBy(getCard(page, 0), -20, 0);
  await waitForIdle(page);
  assert.ok(await getCard(page, 0).isVisible());
});

test("a vertical swipe scrolls the list without reordering it", async () => {
  const page = await openFavourites(FIFTY_STATIONS);
  await waitForTides(page);
  await swipeBy(getCard(page, 2), 0, -300);
  assert.ok((await getScrollOffset(page)) > 200);
  await waitForStationAt(page, 2, FIFTY_STATIONS[2]);
});

test("dragging a card to the bottom edge scrolls the list", async () => {
  const page = await openFavourites(FIFTY_STATIONS);
  const touch = await liftCard(page, 1);
  await touch.moveBy(0, 340);
  await page.waitForFunction(
    "document.querySelector('[data-testid=favourite-list]').scrollTop > 200",
  );
});

for (const [modeName, options] of Object.entries(DISPLAY_MODES)) {
  test(`the empty state passes the audit in ${modeName}`, async () => {
    const page = await openFavourites([], options);
    await waitForText(page, "No saved stations");
    await assertPageAuditPasses(page);
  });

  test(`the list passes the audit in ${modeName}`, async () => {
    const page = await openFavourites([BREST, MONTAUK, { id: "from-a-newer-release" }], options);
    await waitForTides(page);
    await assertPageAuditPasses(page);
  });

  test(`a card with no data passes the audit in ${modeName}`, async () => {
    const page = await openFavourites([BREST], { ...options, switches: { offline: true } });
    await waitForText(page, "No data yet. Connect to load this station.");
    await assertPageAuditPasses(page);
  });

  test(`a card whose request failed passes the audit in ${modeName}`, async () => {
    const page = await openFavourites([BREST], { ...options, switches: { failing: "tides" } });
    await waitForText(page, "Could not load the tides.");
    await assertPageAuditPasses(page);
  });

  test(`a card's menu passes the audit in ${modeName}`, async () => {
    const page = await openFavourites([BREST, MONTAUK], options);
    await clickByName(page, "Move or remove Brest");
    await waitForText(page, "Move down");
    await assertPageAuditPasses(page);
  });
}
