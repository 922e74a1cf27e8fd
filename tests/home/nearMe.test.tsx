import { SECOND } from "@/time";
import { createFakeServices } from "../support/fakeServices";
import { renderApp, screen } from "../support/renderApp";
import { held, pass, perform } from "../support/timing";
import { pressButton, typeQuery } from "./support";

function createServicesDenyingLocation(storage?) {
  const fake = createFakeServices({ storage });
  fake.location.requestPermission.mockResolvedValue(false);
  fake.location.getPermissionStatus.mockResolvedValue("denied");
  return fake;
}

async function renderAfterDenial() {
  const fake = await renderApp("/", createServicesDenyingLocation());
  await pressButton("Near me");
  return fake;
}

async function renderWithPendingFix() {
  const { location } = await renderApp("/");
  const fix = held();
  location.getPosition.mockReturnValue(fix.promise);
  await pressButton("Near me");
  return fix;
}

test("Near me lists the nearest stations from one fix", async () => {
  const { location } = await renderApp("/");
  await pressButton("Near me");
  expect(screen.getAllByTestId("station-row")[0]).toHaveAccessibleName(/^Brest, .* km from you$/);
  expect(location.getPosition).toHaveBeenCalledTimes(1);
});

test("the first denial shows a notice and does not open the system settings", async () => {
  const { openSystemSettings } = await renderAfterDenial();
  expect(screen.getByText(/^Location access is off/)).toBeVisible();
  expect(openSystemSettings).not.toHaveBeenCalled();
});

test("search works after a denial", async () => {
  await renderAfterDenial();
  await typeQuery("brest");
  expect(screen.getAllByTestId("station-row")[0]).toHaveAccessibleName(/^Brest/);
});

test("a denial is stored, so after a relaunch Near me opens the system settings", async () => {
  const { storage } = await renderAfterDenial();
  screen.unmount();
  const fake = await renderApp("/", createServicesDenyingLocation(storage));
  await pressButton("Near me");
  expect(fake.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(fake.location.requestPermission).not.toHaveBeenCalled();
});

test("a grant in the system settings is noticed on return to the foreground", async () => {
  const { location, foreground } = await renderAfterDenial();
  location.getPermissionStatus.mockResolvedValue("granted");
  location.requestPermission.mockResolvedValue(true);
  await perform(foreground);
  expect(screen.getByText("Nearest stations")).toBeVisible();
});

test("returning to the foreground without a grant does not reopen the system settings", async () => {
  const { openSystemSettings, foreground } = await renderAfterDenial();
  await perform(foreground);
  expect(openSystemSettings).not.toHaveBeenCalled();
});

test('Near me prompts again after the user resets the permission to "Ask next time"', async () => {
  const { location } = await renderAfterDenial();
  location.getPermissionStatus.mockResolvedValue("undetermined");
  await pressButton("Near me");
  expect(location.requestPermission).toHaveBeenCalledTimes(2);
});

test("a fix times out after 10 seconds", async () => {
  await renderWithPendingFix();
  await pass(10 * SECOND - 1);
  expect(screen.getByText("Finding your position…")).toBeVisible();
  await pass(1);
  expect(screen.getByText(/taking too long/)).toBeVisible();
});

test("time spent on the permission prompt does not count toward the timeout", async () => {
  const { location } = await renderApp("/");
  const prompt = held();
  location.requestPermission.mockReturnValue(prompt.promise);
  await pressButton("Near me");
  await pass(20 * SECOND);
  await perform(() => prompt.release(true));
  expect(screen.getByText("Nearest stations")).toBeVisible();
});

test("a fix that arrives after the notice was closed is discarded", async () => {
  const fix = await renderWithPendingFix();
  await pressButton("Close location notice");
  await perform(() => fix.release({ lat: 48.38, lon: -4.49 }));
  expect(screen.queryByText("Nearest stations")).toBeNull();
});

test("a failed fix asks the user to switch location on", async () => {
  const { location } = await renderApp("/");
  location.getPosition.mockRejectedValue(new Error("Location services are disabled"));
  await pressButton("Near me");
  expect(screen.getByText(/Switch location on/)).toBeVisible();
});
