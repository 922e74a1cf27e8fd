import { MEASURES } from "@/summary/measures";
import { searchStations } from "@/stations/search";
import { createFakeServices } from "../support/fakeServices";
import { fireEvent, renderApp, screen } from "../support/renderApp";
import { renderTab } from "../support/renderTab";
import { tidesReply } from "../support/replies";

const getSummaryPath = (query) => `/station/${searchStations(query)[0].id}`;

test("all ten tiles show their values", async () => {
  await renderTab("");
  const expectedLabels = [
    /^Next tide, High 11:00, \d\.\d\d m, then low 17:12$/,
    /^Coefficient, 100, Very strong$/,
    /^Swell, 1.4 m, 9 s from W$/,
    /^Fish activity, \w+ day, Score \d\d$/,
    /^Pressure, 1012 hPa, Steady$/,
    /^Sunrise and sunset, 09:0\d · 17:\d\d/,
    /^Wind, 20 km\/h, Force 4, WSW$/,
    /^Air temperature, 18 °C, Feels like 17 °C$/,
    /^Water temperature, 15 °C$/,
    /^Air quality, 42 AQI, Good$/,
  ];
  for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeVisible();
});

test("a storm with no swell shows the total sea", async () => {
  const windSea = { height_m: 5, period_s: 9, dir_deg: 270 };
  await renderTab("", { hour: { waveSig_m: 5, swell_m: 0, swells: [], windSea } });
  expect(screen.getByLabelText(/^Total sea, 5.0 m/)).toBeVisible();
});

test("a tile without a value gives the reason", async () => {
  await renderTab("", {
    hour: { aqi: null },
    sources: { air: { status: "not imported", runs: [] } },
  });
  expect(screen.getByLabelText("Air quality, no value, No forecast yet")).toBeVisible();
});

test("the next tide names a gauge that is over 10 km away", async () => {
  const services = createFakeServices();
  const gauge = { id: "test/cascais", name: "Cascais", distance_km: 40 };
  services.forecasts.tides.mockImplementation(async (_id, from, to) =>
    tidesReply(searchStations("brest")[0], from, to, { gauge }),
  );
  await renderApp(getSummaryPath("brest"), services);
  expect(screen.getByLabelText(/^Next tide, High 11:00 at Cascais/)).toBeVisible();
});

test("a station without a gauge says so on the tide tile", async () => {
  await renderApp(getSummaryPath("taghazout"));
  expect(screen.getByLabelText("Next tide, no value, No tide gauge near here")).toBeVisible();
});

test("the sun tile describes a polar night", async () => {
  await renderApp(getSummaryPath("tromso"));
  expect(screen.getByLabelText("Sunrise and sunset, Sun down all day")).toBeVisible();
});

test("a failed forecast request leaves the tide tile working", async () => {
  const services = createFakeServices();
  services.forecasts.forecast.mockRejectedValue(new Error("The server answered with error 500."));
  await renderApp(getSummaryPath("brest"), services);
  expect(screen.getByLabelText("Wind, no value")).toBeVisible();
  expect(screen.getByLabelText(/^Next tide, High/)).toBeVisible();
});

test("Retry repeats a failed forecast request", async () => {
  const services = createFakeServices();
  services.forecasts.forecast.mockRejectedValueOnce(
    new Error("The server answered with error 500."),
  );
  await renderApp(getSummaryPath("brest"), services);
  fireEvent.press(screen.getByText("Retry"));
  expect(await screen.findByLabelText(/^Wind, 20 km\/h/)).toBeVisible();
});

test("offline with an empty cache, a banner asks for a connection", async () => {
  await renderApp(getSummaryPath("brest"), createFakeServices({ online: false }));
  expect(screen.getByText("No data yet. Connect to load this station.")).toBeVisible();
});

test.each(MEASURES)("the $id Info screen links to its tab", async ({ id, tab }) => {
  await renderTab(`info/${id}`);
  fireEvent.press(screen.getByText(`Open ${tab.title}`));
  await screen.findByLabelText("Index");
  expect(screen).toHavePathname(`${getSummaryPath("brest")}/${tab.name}`);
});
