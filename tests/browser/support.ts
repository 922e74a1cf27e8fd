import assert from "node:assert/strict";
import { after } from "node:test";
import axe from "axe-core";
import { searchStations } from "@/stations/search";
import { startWorkbench } from "../../dev/browser/workbench";

/** Starts the app for one test file. */
export async function startApp(databaseUrl?: string) {
  const app = await startWorkbench(databaseUrl);
  after(() => app.stop());
  return app;
}

/** The address of a tab of the first station that a search finds. */
export const getTabPath = (search, tab = "") => `/station/${searchStations(search)[0].id}/${tab}`;

export const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const clickByName = (page, name, role = "button") =>
  page.getByRole(role, { name }).first().click();

export async function waitForIdle(page) {
  await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
  // Deferred sections render before the idle callback. Headless Chromium may never start an idle
  // period on a static page, hence the timeout.
  await page.waitForTimeout(300);
  await page.evaluate("new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }))");
}

// Text, icon glyphs aside, that pokes out of an ancestor that does not scroll sideways.
const FIND_CLIPPED_TEXT = `(() => {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    if (!text.parentElement.checkVisibility()) continue;
    for (const word of text.data.matchAll(/[^\\s\\p{Co}]+/gu)) {
      const range = document.createRange();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      if (/^[−\\d.:]+$/.test(word[0]) && range.getClientRects().length > 1) clipped.push(word[0]);
      for (let box = text.parentElement; box; box = box.parentElement) {
        if (/auto|scroll/.test(getComputedStyle(box).overflowX)) break;
        if (["map-surface", "scrolling-titles"].includes(box.dataset.testid)) break;
        const edges = box.getBoundingClientRect();
        if (edges.width > 0 && (left < edges.left - 1.5 || right > edges.right + 1.5)) {
          clipped.push(word[0]);
          break;
        }
      }
    }
  }
  return clipped;
})()`;

/** No axe violation, no clipped text and no error in the console. */
export async function assertPageAuditPasses(page) {
  await waitForIdle(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  assert.deepEqual(
    violations.flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map(({ html }) => `${id}: ${html.slice(0, 240)}`),
    ),
    [],
  );
  assert.deepEqual(await page.evaluate(FIND_CLIPPED_TEXT), []);

  const logged = (await page.consoleMessages()).filter((message) => message.type() === "error");
  // The browser itself logs each request that a switch made fail.
  const errors = logged
    .map((message) => message.text())
    .filter((text) => !text.startsWith("Failed to load resource"));
  assert.deepEqual([...errors, ...(await page.pageErrors())], []);
}
