import { UNKNOWN_HOUR } from "@/forecastSchema";
import { wrapDegrees } from "@/geometry";
import { searchStations } from "@/stations/search";
import { DAY, HOUR, SECOND, toIso } from "@/time";
import { createFakeServices } from "../../support/fakeServices";
import { act, fireEvent, renderApp, screen, within } from "../../support/renderApp";
import { forecastReply, NOW } from "../../support/replies";
import { createWaves, GROUNDSWELL, STORM_SEA } from "../fixtures";

const [STATION] = searchStations("capbreton");
const LANDWARD_DEG = wrapDegrees(STATION.seawardBearing_deg + 180);
const OFFSHORE_WIND = { wind_kph: 12, wind_deg: LANDWARD_DEG };
const NULL_WAVES = {
  waveSig_m: null,
  swell_m: null,
  swellDir_deg: null,
  swellPeriod_s: null,
  swells: [],
  windSea: null,
};
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** The default time is 09:00 at the station, where the sun sets at about 17:45. */
function renderSurfTab(overrides = {}, options = {}) {
  const services = createFakeServices(options);
  services.forecasts.forecast.mockResolvedValue(forecastReply(STATION, overrides));
  return renderApp(`/station/${STATION.id}/surf`, services);
}

const getHeadline = () => within(screen.getByTestId("surf-headline"));
const getWindowCard = () => within(screen.getByTestId("surf-window"));
const getSlider = () => screen.getByLabelText("Hour");

async function performSliderAction(actionName) {
  fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName } });
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
}

describe("the headline", () => {
  test.each([
    [0, "N", 180],
    [45, "NE", 225],
    [270, "W", 90],
    [359, "N", 179],
  ])("labels %d° as from %s and rotates its arrows to %d°", async (dir_deg, point, rotation) => {
    const waves = createWaves([{ height_m: 1.2, period_s: 11, dir_deg }]);
    await renderSurfTab({ hour: { ...waves, wind_deg: dir_deg } });
    const [swellArrow, windArrow] = getHeadline().getAllByTestId("flow-arrow");
    expect(getHeadline().getByText(new RegExp(`from ${point}\\b`, "i"))).toBeVisible();
    expect(swellArrow).toHaveStyle({ transform: [{ rotate: `${rotation}deg` }] });
    expect(windArrow).toHaveStyle({ transform: [{ rotate: `${rotation}deg` }] });
  });

  test("rotates the dial's shoreline to the station's seaward bearing", async () => {
    await renderSurfTab();
    expect(screen.getByTestId("dial-land")).toHaveStyle({
      transform: [{ rotate: `${STATION.seawardBearing_deg}deg` }, { translateX: 0 }],
    });
  });

  test("shows a storm without swell as the total sea", async () => {
    await renderSurfTab({ hour: createWaves([], STORM_SEA) });
    expect(getHeadline().getByText("Total open-water sea now")).toBeVisible();
    expect(getHeadline().getByText("5.0 m")).toBeVisible();
  });

  test("warns of a strong offshore wind", async () => {
    await renderSurfTab({ hour: { ...OFFSHORE_WIND, wind_kph: 30 } });
    expect(getHeadline().getByText("Strong offshore")).toBeVisible();
  });

  test("converts the height to feet", async () => {
    await renderSurfTab({}, { locale: { region: "US" } });
    expect(getHeadline().getByText("4.6 ft")).toBeVisible();
  });
});

describe("the window card", () => {
  test("gives the window's times, wind and tide", async () => {
    const isOffshore = (time) => time >= NOW + HOUR && time < NOW + 4 * HOUR;
    await renderSurfTab({ hour: (time) => (isOffshore(time) ? OFFSHORE_WIND : {}) });
    expect(screen.getByTestId("surf-window")).toHaveTextContent(
      /Cleanest 10:00–13:00Offshore wind\.High 11:00/,
    );
  });

  test("warns when a strong offshore wind follows the window", async () => {
    await renderSurfTab({
      hour: (time) => ({ ...OFFSHORE_WIND, wind_kph: time < NOW + 2 * HOUR ? 12 : 35 }),
    });
    expect(getWindowCard().getByText("Cleanest now, until 11:00")).toBeVisible();
    expect(getWindowCard().getByText("Strong offshore wind from 11:00.")).toBeVisible();
  });

  test("suggests tomorrow's window after sunset", async () => {
    await renderSurfTab({ hour: OFFSHORE_WIND }, { now: NOW + 12 * HOUR });
    expect(getWindowCard().getByText(/^Try tomorrow 08:\d\d–17:\d\d\.$/)).toBeVisible();
  });

  test("does not rule out a window when the wind forecast is missing", async () => {
    await renderSurfTab({ hour: { wind_kph: null, gust_kph: null, wind_deg: null } });
    expect(getWindowCard().getByText("Cleanest time unknown")).toBeVisible();
    expect(screen.queryByText(/^No clean/)).toBeNull();
  });
});

describe("the hour slider", () => {
  test("has the role that gives it the adjustable trait on iOS", async () => {
    await renderSurfTab();
    expect(getSlider()).toHaveProp("accessibilityRole", "adjustable");
    expect(getSlider()).not.toHaveProp("role");
  });

  test.each([
    ["increment", /^10:00: swell 1.4 m at 9 s from W, .*wind 20 km\/h$/],
    ["decrement", /^08:00: /],
  ])("announces the adjacent hour on %s", async (actionName, text) => {
    await renderSurfTab();
    await performSliderAction(actionName);
    expect(getSlider()).toHaveAccessibilityValue({ text });
  });

  test("gives a haptic tick only when the hour changes", async () => {
    const services = await renderSurfTab({}, { now: "2027-01-07T22:00:00+01:00" });
    await performSliderAction("increment");
    await performSliderAction("increment");
    expect(services.hapticTick).toHaveBeenCalledTimes(1);
  });
});

describe("the swell list", () => {
  test("gives the power of 1.4 m at 9 s as 8.6 kW/m", async () => {
    await renderSurfTab();
    expect(screen.getByText("8.6 kW/m")).toBeVisible();
  });

  test("marks a swell that is heading away", async () => {
    await renderSurfTab({
      hour: createWaves([GROUNDSWELL, { ...GROUNDSWELL, dir_deg: LANDWARD_DEG }]),
    });
    expect(screen.getByText("Heading away from this shore")).toBeVisible();
  });
});

test("a height from a neighbouring sea node is shown with that node's distance", async () => {
  await renderSurfTab({
    hour: { ...NULL_WAVES, waveSig_m: 1.8 },
    sources: { waves: { distance_km: 23 } },
  });
  expect(getHeadline().getByText("1.8 m")).toBeVisible();
  expect(screen.getByText(/^Waves: GFS-Wave, .* 23 km away/)).toBeVisible();
});

test("a direction of 0 with a null height draws no arrow", async () => {
  await renderSurfTab({
    hour: (time) => (time === NOW ? { ...NULL_WAVES, swellDir_deg: 0, wind_deg: null } : {}),
  });
  expect(getHeadline().getByText("– m")).toBeVisible();
  expect(getHeadline().queryByTestId(/flow-arrow|dial-swell/, INCLUDE_HIDDEN)).toBeNull();
});

describe("with weather and every wave field null", () => {
  beforeEach(() =>
    renderSurfTab({ hour: NULL_WAVES, sources: { waves: { status: "no sea node", runs: [] } } }),
  );

  test("the reason is given without Retry", () => {
    expect(screen.getByText(/inland lake or in sheltered water/)).toBeVisible();
    expect(screen.queryByText("Retry")).toBeNull();
  });

  test("the table has the wind and no wave values", () => {
    expect(
      screen.getAllByLabelText(
        /Total unknown, Swell unknown, Period unknown, From unknown, .*wind 20 km\/h/,
      ),
    ).toHaveLength(24);
  });

  test("there is no chart", () => {
    expect(screen.queryByLabelText(/^Chart of the day/)).toBeNull();
  });
});

describe("with a fresh reply from a 3-day-old run that ends at 12:00", () => {
  const lastHour = NOW + 3 * HOUR;
  const runs = [{ run: toIso(NOW - 3 * DAY), from: toIso(NOW - DAY), to: toIso(lastHour) }];
  beforeEach(() =>
    renderSurfTab({
      hour: (time) => (time > lastHour ? UNKNOWN_HOUR : {}),
      sources: { waves: { runs } },
    }),
  );

  test("the forecast's age is shown", () => {
    expect(screen.getByText("This forecast is 3 days old")).toBeVisible();
  });

  test("the hours after its end have no values", () => {
    expect(screen.getByLabelText(/^12:00: Total 1.5 m/)).toBeVisible();
    expect(screen.getAllByLabelText(/: Total unknown, Swell unknown/)).toHaveLength(11);
  });
});
