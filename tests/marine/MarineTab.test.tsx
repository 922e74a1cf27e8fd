import { screen } from "../support/renderApp";
import { renderTab } from "../support/renderTab";

test("a table row combines the offshore weather with the waves and water temperature", async () => {
  await renderTab("marine", { sea: { temp_c: 14, vis_km: 0.4 } });
  expect(screen.getByLabelText(/^Now/)).toHaveAccessibleName(
    "Now, 09:00: Wind 30 km/h, Gust 42 km/h, From WSW, Force 5, Waves 1.5 m, Swell 1.4 m, " +
      "Period 9 s, Swell from W, Water 15 °C, Air 14 °C, Feels 17 °C, Rain 0.0 mm, Cloud 40 %, " +
      "Visibility 0.4 km, Humidity 68 %, Dew point 12 °C, Wind chill 18 °C, Pressure 1012 hPa",
  );
});

test("a station without a wave forecast has a note with the reason", async () => {
  await renderTab("marine", { sources: { waves: { status: "no sea node", runs: [] } } });
  expect(screen.getByText("Waves: no open sea near here.")).toBeVisible();
});
