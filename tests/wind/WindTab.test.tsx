import { fireEvent, screen } from "../support/renderApp";
import { renderTab } from "../support/renderTab";

test("Land lists the wind at the station", async () => {
  await renderTab("wind");
  expect(screen.getByLabelText(/^Now/)).toHaveAccessibleName(
    "Now, 09:00: Wind 20 km/h, Gust 31 km/h, From WSW, Force 4 Moderate breeze Dust lifts",
  );
});

test("Sea lists the offshore wind", async () => {
  await renderTab("wind");
  fireEvent.press(screen.getByRole("radio", { name: "Sea" }));
  expect(screen.getByLabelText(/^Now/)).toHaveAccessibleName(
    "Now, 09:00: Wind 30 km/h, Gust 42 km/h, From WSW, Force 5 Fresh breeze Many whitecaps",
  );
});

test("Sea does not fall back to the land wind when it has no values", async () => {
  await renderTab("wind", { sea: { wind_kph: null, gust_kph: null, wind_deg: null } });
  fireEvent.press(screen.getByRole("radio", { name: "Sea" }));
  expect(screen.getByText("No weather data here")).toBeVisible();
});
