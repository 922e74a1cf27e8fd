import { renderApp, screen } from "./support/renderApp";
import { listRoutePaths } from "./support/routePaths";

afterEach(() => jest.restoreAllMocks());

test.each(listRoutePaths())("%s renders without an error", async (path) => {
  const consoleError = jest.spyOn(console, "error");
  await renderApp(path);
  expect(screen.queryByText("This screen stopped working")).toBeNull();
  expect(screen.queryByText("Page not found") !== null).toBe(path === "/unknown-page");
  expect(consoleError).not.toHaveBeenCalled();
});
