import { HOUR } from "@/time";
import { screen } from "../support/renderApp";
import { renderTab } from "../support/renderTab";
import { NOW } from "../support/replies";

test("the first row's trend uses the previous day's pressure", async () => {
  const midnight = NOW - 9 * HOUR;
  await renderTab("barometer", {
    hour: (time) => ({ pressure_hpa: time < midnight ? 1010 : 1012 }),
  });
  expect(screen.getByLabelText(/^00:00: .*\+2\.0 hPa, Trend Rising$/)).toBeVisible();
});

test("a missing earlier pressure gives no trend and no verdict", async () => {
  await renderTab("barometer", { hour: (time) => ({ pressure_hpa: time < NOW ? null : 1012 }) });
  expect(screen.queryByTestId("pressure-trend")).toBeNull();
  expect(screen.getByTestId("fishing-gauge")).toHaveTextContent(/–No pressure trend/);
});

test("without an imported model the tab gives the reason", async () => {
  await renderTab("barometer", {
    hour: { pressure_hpa: null },
    sources: { weather: { status: "not imported", runs: [] } },
  });
  expect(screen.getByText("No weather forecast yet")).toBeVisible();
});
