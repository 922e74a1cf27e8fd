import assert from "node:assert/strict";
import { test } from "node:test";
import { DISPLAY_MODES } from "./displayModes";
import { assertPageAuditPasses, clickByName, startApp, waitForText } from "./support";

const app = await startApp();

test("acceptance check 1: a fresh install finds a partial name while offline", async () => {
  const page = await app.open("/", { switches: { offline: true } });
  await page.context().setOffline(true);
  await page.getByRole("searchbox").pressSequentially("portsm");

  await page.getByRole("button", { name: /^Portsmouth, England, United Kingdom/ }).waitFor();
  await page
    .getByRole("button", { name: /^Portsmouth, .*United States/ })
    .first()
    .waitFor();
  assert.match(await page.getByTestId("station-row").first().innerText(), /^Portsmouth/);
});

test("the empty state's Search button focuses the field", async () => {
  const page = await app.open("/");
  await clickByName(page, /^Search$/);
  await page.locator("input:focus").waitFor();
});

for (const [modeName, options] of Object.entries(DISPLAY_MODES)) {
  test(`results pass the audit in ${modeName}`, async () => {
    const page = await app.open("/", options);
    await page.getByRole("searchbox").fill("san");
    await waitForText(page, "These are the first 50.");
    await assertPageAuditPasses(page);
  });

  test(`a search with no result passes the audit in ${modeName}`, async () => {
    const page = await app.open("/", options);
    await page.getByRole("searchbox").fill("qqqxxx");
    await waitForText(page, "No station found");
    await assertPageAuditPasses(page);
  });
}
