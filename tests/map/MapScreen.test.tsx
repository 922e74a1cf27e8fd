import { projectToScreen } from "@/map/viewport";
import { searchStations } from "@/stations/search";
import { pressAndroidBack, testOnAndroid } from "../support/androidBack";
import { fireEvent, renderApp, screen } from "../support/renderApp";
import { perform } from "../support/timing";

const [BREST] = searchStations("brest");
const MAP_SIZE = { width: 390, height: 720 };
const BREST_REGION = { lat: BREST.lat, lon: BREST.lon, lonSpan: 0.02 };

const fireLayout = () =>
  perform(() =>
    fireEvent(screen.getByTestId("map-container"), "layout", { nativeEvent: { layout: MAP_SIZE } }),
  );

const getSurfaceProps = (fake) => fake.MapSurface.mock.lastCall[0];

async function renderMap(region) {
  const fake = await renderApp("/map");
  await fireLayout();
  await perform(() => getSurfaceProps(fake).onRegionChangeComplete(region));
  return fake;
}

async function renderWithBrestSelected(region = BREST_REGION) {
  const fake = await renderMap(region);
  await perform(getSurfaceProps(fake).markers.find(({ label }) => label === BREST.name).onPress);
  return fake;
}

test("a pin's card gives the next tide", async () => {
  await renderWithBrestSelected();
  expect(screen.getByRole("button", { name: /^Brest\..*High 11:00/ })).toBeVisible();
});

test("the map press that Apple Maps can send after a pin press leaves the card open", async () => {
  const fake = await renderWithBrestSelected();
  await perform(() => getSurfaceProps(fake).onPress(BREST));
  expect(screen.getByTestId("pin-card")).toBeVisible();
});

test("selecting a pin near the bottom edge pans it clear of the card", async () => {
  const region = { ...BREST_REGION, lat: BREST.lat + 0.011 };
  expect(projectToScreen(BREST, { ...MAP_SIZE, region }).y).toBeGreaterThan(650);
  const { initialRegion } = getSurfaceProps(await renderWithBrestSelected(region));
  expect(projectToScreen(BREST, { ...MAP_SIZE, region: initialRegion }).y).toBeLessThan(500);
});

test("the map returns to its region after a lost connection", async () => {
  const fake = await renderMap(BREST_REGION);
  await perform(() => fake.setOnline(false));
  expect(screen.getByText("Map needs a connection")).toBeVisible();
  fake.MapSurface.mockClear();
  await perform(() => fake.setOnline(true));
  expect(getSurfaceProps(fake).initialRegion).toEqual(BREST_REGION);
});

testOnAndroid("Back closes the card and stays on the map", async () => {
  await renderWithBrestSelected();
  await pressAndroidBack();
  expect(screen.queryByTestId("pin-card")).toBeNull();
  expect(screen).toHavePathname("/map");
});
