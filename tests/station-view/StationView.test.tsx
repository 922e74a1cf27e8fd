import { log } from "@/log";
import * as curve from "@/tides/curve";
import { fireEvent, renderApp, screen } from "../support/renderApp";
import { renderTab } from "../support/renderTab";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["/station/unknown-id/tides", "Station not found"],
  ["/unknown/page", "Page not found"],
  ["/help/unknown-topic", "Page not found"],
])("a link to %s shows %s", async (path, title) => {
  await renderApp(path);
  expect(screen.getByText(title)).toBeVisible();
});

test("the not-found screen links to the search field", async () => {
  await renderApp("/station/unknown-id/tides");
  fireEvent.press(screen.getByText("Find a station"));
  expect(await screen.findByPlaceholderText("Place or country")).toBeVisible();
});

test("a crash in one tab leaves the others working", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(log, "error").mockImplementation(() => {});
  jest.spyOn(curve, "tideCurve").mockImplementation(() => {
    throw new Error("Simulated failure in tideCurve");
  });
  await renderTab("tides");
  expect(screen.getByText("This screen stopped working")).toBeVisible();

  fireEvent.press(screen.getByRole("tab", { name: "Fish" }));
  expect(await screen.findByText("Best moments")).toBeVisible();
});

test("the tab bar has five items", async () => {
  await renderTab("more");
  expect(screen.getAllByRole("tab")).toHaveLength(5);
});

test("More is selected while one of its tabs is open", async () => {
  await renderTab("sky");
  expect(screen.getByRole("tab", { name: "More" })).toBeSelected();
});
