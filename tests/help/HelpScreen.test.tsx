import { HELP_TOPICS } from "@/help/helpTopics";
import { STATION_TABS } from "@/station-view/stationTabs";
import { fireEvent, renderApp, screen } from "../support/renderApp";

test("every station tab has a topic", () => {
  const expectedIds = STATION_TABS.filter(({ name }) => name !== "more").map(({ name }) =>
    name === "index" ? "summary" : name,
  );
  expect(HELP_TOPICS.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
});

test("pressing a topic opens its text", async () => {
  await renderApp("/help");
  fireEvent.press(screen.getByText("Fish activity"));
  expect(await screen.findByText("a tradition, not a measurement")).toBeVisible();
});

test.each(HELP_TOPICS)("the $id topic has no unrendered Markdown", async ({ id }) => {
  await renderApp(`/help/${id}`);
  expect(screen.queryByText(/\*\*|##/)).toBeNull();
});
