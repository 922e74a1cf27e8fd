import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertPageAuditPasses,
  clickByName,
  getTabPath,
  startApp,
  waitForIdle,
  waitForText,
} from "./support";

const app = await startApp();
const SMALL_DARK_LARGE_TEXT = { width: 320, textScale: 2, locale: "en-US", colorScheme: "dark" };

/** Clicks the bar of `hour`, located from the axis labels, and returns the activity shown. */
async function readActivity(page, hour) {
  const chart = page.getByRole("img", { name: /^Hourly activity/ }).first();
  const label12 = await chart.getByText("12", { exact: true }).boundingBox();
  const label15 = await chart.getByText("15", { exact: true }).boundingBox();
  const barWidth = (label15.x - label12.x) / 3;
  await page.mouse.click(label12.x + label12.width / 2 + (hour - 12) * barWidth, label12.y - 30);
  const caption = await page.getByText(new RegExp(`^${hour}:00–.*activity`)).textContent();
  return Number(caption.match(/activity (\d+)/)[1]);
}

test("acceptance check 6: a transit at 14:00 gives a major period of 13:00–15:00", async () => {
  const switches = { clock: "2027-03-09T08:00:00Z" };
  const page = await app.open(getTabPath("capbreton", "sky"), { switches });
  await page.getByLabel("Upper transit 14:00").waitFor();

  await clickByName(page, "Fish", "tab");
  await page.getByLabel(/^Major period 13:00–15:00/).waitFor();
  await waitForIdle(page);
  assert.ok((await readActivity(page, 13)) >= 60);
  assert.ok((await readActivity(page, 14)) >= 60);
  assert.ok((await readActivity(page, 15)) < 60);
});

test("Retry adds the tide to the periods after a failed request", async () => {
  const page = await app.open(getTabPath("brest", "fish"), { switches: { failing: "everything" } });
  await waitForText(page, "Could not load the tides");

  app.switches.failing = "nothing";
  await clickByName(page, "Retry");
  await waitForText(page, /(High|Low) tide \d\d:\d\d/);
});

for (const [name, phone] of [
  ["the default phone", {}],
  ["a small, dark phone with large text", SMALL_DARK_LARGE_TEXT],
]) {
  test(`the day passes the audit on ${name}`, async () => {
    await assertPageAuditPasses(await app.open(getTabPath("capbreton", "fish"), phone));
  });

  test(`the month table passes the audit on ${name}`, async () => {
    const page = await app.open(getTabPath("capbreton", "fish"), phone);
    await clickByName(page, "Month", "radio");
    await page.getByLabel(/^Sunday 31 January/).waitFor();
    await assertPageAuditPasses(page);
  });
}
