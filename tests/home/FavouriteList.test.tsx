import { allStations } from "@/stations/catalogue";
import { searchStations } from "@/stations/search";
import { fireEvent, renderApp, screen } from "../support/renderApp";
import { perform } from "../support/timing";
import { createServicesWithFavourites, pressButton } from "./support";

const [BREST] = searchStations("brest");
const [MONTAUK] = searchStations("montauk");
const FIFTY_STATIONS = searchStations("united states", 50);

const renderFavourites = (stations, url = "/") =>
  renderApp(url, createServicesWithFavourites(stations));

const getCard = (station) =>
  screen.getByRole("button", { name: new RegExp(`^${station.name}\\.`) });

const getStoredIds = ({ storage }) =>
  JSON.parse(storage.items.get("favourites")).data.map(({ stationId }) => stationId);

const fireAccessibilityAction = (station, actionName) =>
  perform(() =>
    fireEvent(getCard(station), "accessibilityAction", { nativeEvent: { actionName } }),
  );

test("a screen reader hears the next high, the next low and the coefficient", async () => {
  await renderFavourites([BREST]);
  expect(getCard(BREST)).toHaveAccessibleName(
    /High 11:00, \d\.\d\d m\. Low 17:12, \d\.\d\d m\. Coefficient 100, very strong$/,
  );
});

test("a card in another time zone uses the station's clock and names its offset", async () => {
  await renderFavourites([MONTAUK]);
  expect(getCard(MONTAUK)).toHaveAccessibleName(/UTC−5\. High 05:00/);
});

test("a card names a gauge that is over 10 km away", async () => {
  const station = searchStations("france", 500).find(({ gauge }) => gauge?.distance_km > 10);
  await renderFavourites([station]);
  expect(getCard(station)).toHaveAccessibleName(`Tides at ${station.gauge.name},`, {
    exact: false,
  });
});

test("a card for a place with no gauge gives no times", async () => {
  const station = allStations().find(({ gauge }) => gauge === null);
  await renderFavourites([station]);
  expect(getCard(station)).toHaveAccessibleName(/^[^:]*No tide gauge near here$/);
});

test("a card drops a tide that has passed when the app returns to the foreground", async () => {
  const fake = await renderFavourites([BREST]);
  fake.setNow("2027-01-07T10:01:00Z");
  await perform(fake.foreground);
  expect(getCard(BREST)).toHaveAccessibleName(/Low 17:12.*High 23:24/);
});

test("a card offers only the moves that are possible", async () => {
  await renderFavourites([BREST, MONTAUK]);
  const getActionLabels = (station) =>
    getCard(station).props.accessibilityActions.map(({ label }) => label);
  expect(getActionLabels(BREST)).toEqual(["Move down", "Remove"]);
  expect(getActionLabels(MONTAUK)).toEqual(["Move up", "Remove"]);
});

test("the screen reader's Move up action stores the new order", async () => {
  const fake = await renderFavourites([BREST, MONTAUK]);
  await fireAccessibilityAction(MONTAUK, "Move up");
  expect(getStoredIds(fake)).toEqual([MONTAUK.id, BREST.id]);
});

test("the menu's Move down stores the new order", async () => {
  const fake = await renderFavourites([BREST, MONTAUK]);
  await pressButton("Move or remove Brest");
  await pressButton("Move down");
  expect(getStoredIds(fake)).toEqual([MONTAUK.id, BREST.id]);
});

test("Undo restores a removed favourite at its index", async () => {
  const fake = await renderFavourites([BREST, MONTAUK]);
  await fireAccessibilityAction(BREST, "Remove");
  expect(getStoredIds(fake)).toEqual([MONTAUK.id]);
  await pressButton("Undo");
  expect(getStoredIds(fake)).toEqual([BREST.id, MONTAUK.id]);
});

test("a favourite that is missing from the catalogue can be removed", async () => {
  const fake = await renderFavourites([{ id: "from-a-newer-release" }]);
  await pressButton("Move or remove Unknown station");
  await pressButton("Remove");
  expect(getStoredIds(fake)).toEqual([]);
});

test('starring a 51st station shows "Favourites full" and stores nothing', async () => {
  const fake = await renderFavourites(FIFTY_STATIONS, `/station/${BREST.id}/more`);
  await pressButton("Add to favourites");
  expect(screen.getByText("Favourites full")).toBeVisible();
  expect(getStoredIds(fake)).toEqual(FIFTY_STATIONS.map(({ id }) => id));
});
