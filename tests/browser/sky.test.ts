import assert from "node:assert/strict";
import { test } from "node:test";
import { assertPageAuditPasses, getTabPath, startApp, waitForText } from "./support";

const app = await startApp();

for (const [query, phase, date, expected] of [
  ["brest", "waxing crescent", "2027-01-12", ["right"]],
  ["auckland", "waxing crescent", "2027-01-12", ["left"]],
  ["brest", "waning gibbous", "2027-01-27", ["left", "centre"]],
]) {
  test(`a ${phase} at ${query} is lit at the ${expected.join(" and ")}`, async () => {
    const switches = { clock: `${date}T06:00:00Z` };
    const page = await app.open(getTabPath(query, "sky"), { switches });
    const litRegions = await page.getByTestId("moon-lit").evaluate((path) =>
      Object.entries({ left: -9, centre: 0, right: 9 })
        .filter(([, x]) => path.isPointInFill(new DOMPoint(x, 0)))
        .map(([region]) => region),
    );
    assert.deepEqual(litRegions, expected);
  });
}

test("the tab passes the audit on the default phone", async () => {
  await assertPageAuditPasses(await app.open(getTabPath("brest", "sky")));
});

test("a polar night passes the audit on a small, dark phone with large text", async () => {
  const phone = { width: 320, textScale: 2, locale: "en-US", colorScheme: "dark" };
  const page = await app.open(getTabPath("tromso", "sky"), phone);
  await waitForText(page, "Sun down all day");
  await assertPageAuditPasses(page);
});
