import { searchStations } from "@/stations/search";
import { createFakeServices } from "../../support/fakeServices";
import { renderApp, screen } from "../../support/renderApp";

function renderSkyTabOffline(query, date) {
  const services = createFakeServices({ now: `${date}T12:00:00Z`, online: false });
  return renderApp(`/station/${searchStations(query)[0].id}/sky`, services);
}

describe("offline with no cache, at Brest on the first day of summer time", () => {
  beforeEach(() => renderSkyTabOffline("brest", "2027-03-28"));

  test("the day length is shown", () => {
    expect(screen.getByText("12 h 37 min")).toBeVisible();
  });

  test("each rise has its time and azimuth", () => {
    expect(screen.getByLabelText("Sunrise 08:05, azimuth 85° E")).toBeVisible();
    expect(screen.getByLabelText("Moonrise 03:13, azimuth 134° SE")).toBeVisible();
  });

  test("both moon transits are listed", () => {
    expect(screen.getAllByLabelText(/^(Upper|Lower) transit/)).toHaveLength(2);
  });

  test("an eclipse is described as seen from the station", async () => {
    expect(
      await screen.findByLabelText(
        /^Partial solar eclipse, Monday 2 August 2027, 09:55–11:57, 54% covered/,
      ),
    ).toBeVisible();
  });
});

test.each([
  ["tromso", "2027-06-21", "Sun up all day"],
  ["tromso", "2027-12-21", "Sun down all day"],
  ["tromso", "2027-12-21", "No sunrise or sunset on this day."],
  ["montauk", "2027-10-22", "No moonrise on this day."],
])("%s on %s shows %j", async (query, date, expected) => {
  await renderSkyTabOffline(query, date);
  expect(screen.getByText(expected)).toBeVisible();
});
