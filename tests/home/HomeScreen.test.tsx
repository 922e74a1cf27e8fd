import { searchStations } from "@/stations/search";
import { pressAndroidBack, testOnAndroid } from "../support/androidBack";
import { createFakeServices } from "../support/fakeServices";
import { renderApp, screen } from "../support/renderApp";
import { pressButton, typeQuery } from "./support";

const [BREST] = searchStations("brest");

async function relaunchApp({ storage }) {
  screen.unmount();
  await renderApp("/", createFakeServices({ storage }));
}

test("a dismissed Not for navigation notice stays dismissed after a relaunch", async () => {
  const fake = await renderApp("/");
  expect(screen.getByText(/^Not for navigation/)).toBeVisible();
  await pressButton("Dismiss notice");
  await relaunchApp(fake);
  expect(screen.queryByText(/^Not for navigation/)).toBeNull();
});

test("Last viewed opens the station of the previous launch", async () => {
  await relaunchApp(await renderApp(`/station/${BREST.id}/more`));
  await pressButton("Last viewed Brest");
  expect(screen.getByRole("heading", { name: "Brest" })).toBeVisible();
});

test("a query of spaces leaves the favourites on screen", async () => {
  await renderApp("/");
  await typeQuery("  ");
  expect(screen.getByText("No saved stations")).toBeVisible();
});

test("clearing the search returns to the favourites", async () => {
  await renderApp("/");
  await typeQuery("brest");
  await pressButton("Clear search");
  expect(screen.getByText("No saved stations")).toBeVisible();
});

testOnAndroid("Back returns from search results to the favourites", async () => {
  await renderApp("/");
  await typeQuery("brest");
  await pressAndroidBack();
  expect(screen.getByText("No saved stations")).toBeVisible();
});
