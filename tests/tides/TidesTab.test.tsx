import { searchStations } from "@/stations/search";
import { HOUR } from "@/time";
import { createFakeServices } from "../support/fakeServices";
import { act, fireEvent, renderApp, screen } from "../support/renderApp";
import { NOW, tidesReply } from "../support/replies";

const [brest] = searchStations("brest");
const TIDES = `/station/${brest.id}/tides`;

function serving(overrides, options?) {
  const fake = createFakeServices(options);
  fake.forecasts.tides.mockImplementation(async (_, from, to) =>
    tidesReply(brest, from, to, overrides),
  );
  return fake;
}

test("a range equal to the mean spring range reads 100, very strong", async () => {
  const turns = Array.from({ length: 400 }, (_, step) => ({
    time: NOW + (step - 100) * 6 * HOUR + HOUR,
    height_m: step % 2 ? 5 : 1,
    type: step % 2 ? "HIGH" : "LOW",
  }));
  await renderApp(TIDES, serving({ turns, meanSpringRange_m: 4 }));
  expect(screen.getByTestId("coefficient")).toHaveTextContent("100");
  expect(screen.getByText("Very strong")).toBeVisible();
});

test("a gauge over 10 km away is named in the headline and over the month table", async () => {
  await renderApp(TIDES, serving({ gauge: { id: "x", name: "Cascais", distance_km: 40 } }));
  expect(screen.getByText("at Cascais")).toBeVisible();
  fireEvent.press(screen.getByRole("radio", { name: "Month" }));
  expect(await screen.findByText("Tides at Cascais, 40 km away")).toBeVisible();
});

test("on another day the headline is for midday and says so", async () => {
  await renderApp(TIDES);
  fireEvent.press(screen.getByLabelText(/choose a date/));
  fireEvent.press(await screen.findByLabelText("Sat 9 Jan"));
  expect(await screen.findByText(/at midday, about/, { includeHiddenElements: true })).toBeTruthy();
});

test("an app left open over midnight moves on to the new day", async () => {
  const fake = await renderApp(TIDES, createFakeServices({ now: "2027-01-31T22:59:00Z" }));
  fireEvent.press(screen.getByRole("radio", { name: "Month" }));
  expect(await screen.findByText("January 2027")).toBeVisible();

  fake.setNow("2027-01-31T23:00:00Z");
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByLabelText(/^Today, Monday 1 February/)).toBeVisible();
});

test("the station's UTC offset shows only when it differs from the phone's", async () => {
  await renderApp(TIDES, createFakeServices({ phoneZone: "Asia/Tokyo" }));
  expect(screen.getByText("UTC+1")).toBeVisible();
  screen.unmount();
  await renderApp(TIDES);
  expect(screen.queryByText("UTC+1")).toBeNull();
});
