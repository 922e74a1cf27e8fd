import { screen } from "../support/renderApp";
import { renderTab } from "../support/renderTab";

test("a table row has every weather column", async () => {
  await renderTab("weather");
  expect(screen.getByLabelText(/^Now/)).toHaveAccessibleName(
    "Now, 09:00: Air 18 °C, Feels 17 °C, Rain 0.0 mm, Cloud 40 %, Visibility 24.0 km, " +
      "Humidity 68 %, Dew point 12 °C, Wind chill 18 °C, Air quality 42 US AQI",
  );
});

test("a missing value is announced as unknown, not as zero", async () => {
  await renderTab("weather", { hour: { precip_mm: null } });
  expect(screen.getByLabelText(/^Now/)).toHaveAccessibleName(/Rain unknown/);
});

test("only a field with values has a graph", async () => {
  await renderTab("weather", { hour: { humidity_pct: null } });
  expect(screen.queryAllByLabelText(/^Temperature graph/)).not.toHaveLength(0);
  expect(screen.queryAllByLabelText(/^Humidity graph/)).toHaveLength(0);
});
