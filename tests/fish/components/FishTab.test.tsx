import { searchStations } from "@/stations/search";
import { createFakeServices } from "../../support/fakeServices";
import { fireEvent, renderApp, screen } from "../../support/renderApp";
import { tidesReply } from "../../support/replies";

const renderFishTab = (query, services) =>
  renderApp(`/station/${searchStations(query)[0].id}/fish`, services);

describe("offline with no cache, at Montauk on a day without an upper transit", () => {
  beforeEach(() =>
    renderFishTab("montauk", createFakeServices({ now: "2027-10-14T15:00:00Z", online: false })),
  );

  test("the major period that contains the current time is marked", () => {
    expect(screen.getByLabelText("Major period 10:47–12:47. Now. Moon underfoot")).toBeVisible();
  });

  test("the major period that crosses midnight is listed", () => {
    expect(
      screen.getByLabelText("Major period 23:09–01:09. Moon overhead, into tomorrow"),
    ).toBeVisible();
  });

  test("a banner explains the missing tides", () => {
    expect(screen.getByText("Connect to see the tides")).toBeVisible();
  });

  test("the month table rates every day", async () => {
    fireEvent.press(screen.getByRole("radio", { name: "Month" }));
    expect(await screen.findAllByLabelText(/ October: \d of 4 fish/)).toHaveLength(31);
  });
});

test("every period has a tide description", async () => {
  await renderFishTab("brest", createFakeServices());
  const periodCount = screen.getAllByLabelText(/^(Major|Minor) period/).length;
  expect(await screen.findAllByLabelText(/period.*tide.* \d\d:\d\d$/i)).toHaveLength(periodCount);
});

test("a tide turn on another date is shown with its day", async () => {
  const services = createFakeServices();
  const turns = [
    { time: Date.parse("2027-01-06T12:00:00Z"), height_m: 1, type: "LOW" },
    { time: Date.parse("2027-01-08T15:30:00Z"), height_m: 5, type: "HIGH" },
  ];
  services.forecasts.tides.mockImplementation(async (_, from, to) =>
    tidesReply(searchStations("brest")[0], from, to, { turns }),
  );
  await renderFishTab("brest", services);
  expect(await screen.findAllByText("Tide rising until tomorrow 16:30")).toHaveLength(4);
});

test.each([
  ["midnight sun", "2027-06-21"],
  ["polar night", "2027-12-21"],
  ["a 23-hour day", "2027-03-28"],
  ["a 25-hour day", "2027-10-31"],
])("Tromsø has a day score during %s", async (_, date) => {
  await renderFishTab("tromso", createFakeServices({ now: `${date}T10:00:00Z` }));
  expect(screen.getByText(/^Day score \d\d$/)).toBeVisible();
});
