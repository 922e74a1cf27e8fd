import assert from "node:assert/strict";
import { test } from "node:test";
import { DISPLAY_MODES } from "./displayModes";
import { swipeBy } from "./gestures";
import {
  assertPageAuditPasses,
  clickByName,
  getTabPath,
  startApp,
  waitForIdle,
  waitForText,
} from "./support";

const app = await startApp();

async function openSurfTab(phone = {}) {
  const page = await app.open(getTabPath("capbreton", "surf"), { hasTouch: true, ...phone });
  await page.getByText("How to read a surf forecast").waitFor();
  await waitForIdle(page);
  return page;
}

const getSlider = (page) => page.getByRole("slider", { name: "Hour" });
const getTop = async (locator) => (await locator.boundingBox()).y;

/** Waits until the top edge of `locator` is between `minY` and `maxY` in the viewport. */
async function waitForTopBetween(locator, minY, maxY) {
  await locator.page().waitForFunction(
    ([element, min, max]) => {
      const { top } = element.getBoundingClientRect();
      return top >= min && top <= max;
    },
    [await locator.elementHandle(), minY, maxY],
  );
}

/** Drags from the chart's centre, which is 12:00. */
async function dragToHour(page, hour) {
  const { width } = await getSlider(page).boundingBox();
  await swipeBy(getSlider(page), ((hour - 12) / 24) * width, 0);
}

test("acceptance check 9: a 500 shows an error and Retry on Surf, and Sun & Moon keeps its values", async () => {
  const page = await app.open(getTabPath("capbreton", "surf"), {
    switches: { failing: "everything" },
  });
  await waitForText(page, "Could not load the surf forecast");
  await page.getByRole("button", { name: "Retry" }).waitFor();

  await clickByName(page, "More", "tab");
  await page.getByLabel(/^Sun & Moon/).click();
  await page.getByLabel(/^Sunrise 08:\d\d, azimuth 12\d°/).waitFor();
  await page.getByLabel(/^Moonset 17:\d\d/).waitFor();
});

test("Retry loads the forecast once the server recovers", async () => {
  const page = await app.open(getTabPath("capbreton", "surf"), {
    switches: { failing: "forecast" },
  });
  await waitForText(page, "Could not load the surf forecast");
  app.switches.failing = "nothing";
  await clickByName(page, "Retry");
  await waitForText(page, "Open-water swell now");
});

test("the headline, the window and the week fit on a 390 pt phone without scrolling", async () => {
  // 844 pt, less the status bar and the home indicator.
  const page = await openSurfTab({ height: 763 });
  const week = await page.getByTestId("surf-week").boundingBox();
  assert.ok(week.y + week.height <= (await getTop(page.getByRole("tablist"))));
});

test("picking a day in the week sets the station's date", async () => {
  const page = await openSurfTab();
  await clickByName(page, /^Saturday 9 January/, "radio");
  await waitForText(page, "Open-water swell at midday");
  await page.getByRole("heading", { name: "Saturday", exact: true }).waitFor();
  await waitForText(page, "Sat 9");
});

test("picking a day clears the selected hour", async () => {
  const page = await openSurfTab();
  await dragToHour(page, 18);
  await waitForText(page, "Swells at 18:00");
  await clickByName(page, /^Friday 8 January/, "radio");
  await waitForText(page, "Swells at midday");
});

test("dragging the chart moves the hour in the headline, the swell list and the table", async () => {
  const page = await openSurfTab();
  await dragToHour(page, 18);
  await waitForText(page, "Open-water swell at 18:00");
  await waitForText(page, "Swells at 18:00");
  await page
    .getByTestId("chosen-row")
    .getByLabel(/^18:00:/)
    .waitFor();
});

test("one tap returns from a selected hour to now", async () => {
  const page = await openSurfTab();
  await getSlider(page).press("ArrowRight");
  await page.getByRole("button", { name: "Back to now" }).tap();
  await waitForText(page, "Open-water swell now");
});

test("a vertical swipe on the chart scrolls the page and selects no hour", async () => {
  const page = await openSurfTab();
  const initialTop = await getTop(getSlider(page));
  await swipeBy(getSlider(page), 0, -200);
  await waitForTopBetween(getSlider(page), -Infinity, initialTop - 100);
  assert.equal(await page.getByLabel("Back to now").count(), 0);
});

test("a tap opens a table row to its swells and gust", async () => {
  const page = await openSurfTab();
  const row = page.getByRole("listitem").filter({ has: page.getByLabel(/^14:00:/) });
  await row.getByRole("button", { expanded: false }).click();
  await row
    .getByText(/^Gusts \d+ km\/h/)
    .first()
    .waitFor();
  assert.match(await row.innerText(), /\d\.\d m, \d+ s from [NESW]+ \d+°/);
});

test("the index lists the eight sections", async () => {
  const page = await openSurfTab();
  await clickByName(page, "Index");
  assert.match(
    await page.getByRole("dialog").last().innerText(),
    /Swell and wind.*Cleanest window.*The week.*Day chart.*Swells.*Hour by hour.*Water and light.*Source/s,
  );
});

test("the index jumps to the hourly table", async () => {
  const page = await openSurfTab();
  await clickByName(page, "Index");
  await clickByName(page, "Hour by hour");
  await waitForTopBetween(page.getByLabel(/^00:00: Total/), 100, 200);
});

test("the table's header stays at the top while its rows scroll", async () => {
  const page = await openSurfTab();
  await page.getByLabel(/^16:00: Total/).evaluate((row) => row.scrollIntoView({ block: "center" }));
  await waitForTopBetween(page.getByRole("heading", { name: "Hour by hour" }), 50, 100);
});

test("the slider steps through every hour with a spoken value", async () => {
  const page = await openSurfTab({ switches: { clock: "2027-01-07T00:10:00+01:00" } });
  for (let hour = 0; hour < 24; hour++) {
    const slider = page.locator(`[role=slider][aria-valuenow="${hour}"]`);
    assert.match(
      await slider.getAttribute("aria-valuetext"),
      new RegExp(`^0?${hour}:00: .* \\d\\.\\d m at \\d+ s from [NESW]+, .*wind \\d+ km/h$`),
    );
    await slider.press("ArrowRight");
  }
});

for (const [mode, phone] of Object.entries(DISPLAY_MODES)) {
  test(`a selected hour and an open row pass the audit in ${mode}`, async () => {
    const page = await openSurfTab(phone);
    await getSlider(page).press("ArrowRight");
    await clickByName(page, /^Now, /);
    await waitForText(page, /^Gusts \d/);
    await assertPageAuditPasses(page);
  });
}

test("at 320 pt and 200% text, each table value is on the same line as its label", async () => {
  const page = await openSurfTab({
    width: 320,
    textScale: 2,
    locale: "en-US",
    switches: { weather: "storm" },
  });
  const row = page.getByRole("listitem").filter({ has: page.getByLabel(/^12pm:/) });
  for (const [label, valuePattern] of [
    ["Total", /^\d+\.\d ft$/],
    ["Swell", /^\d+\.\d ft$/],
    ["Period", /^\d+ s$/],
    ["From", /^[NESW]+$/],
    ["Wind", /^\d+ mph$/],
  ]) {
    const labelElement = row.getByText(label, { exact: true });
    const valueElement = labelElement.locator("..").getByText(valuePattern);
    const offset = (await getTop(labelElement)) - (await getTop(valueElement));
    assert.ok(Math.abs(offset) < 10, `The value of ${label} is ${offset} pt from its label`);
  }
});

for (const [width, textScale] of [
  [320, 1],
  [390, 1.125],
  [390, 1.5],
  [320, 2],
]) {
  test(`the chart stays in position as the hour changes at ${width} pt and text scale ${textScale}`, async () => {
    const page = await openSurfTab({
      width,
      textScale,
      height: 2400,
      switches: { clock: "2027-01-09T00:10:00+01:00" },
    });
    const positions = new Set();
    for (let hour = 0; hour < 24; hour++) {
      const slider = page.locator(`[role=slider][aria-valuenow="${hour}"]`);
      positions.add(Math.round(await getTop(slider)));
      await slider.press("ArrowRight");
    }
    assert.equal(positions.size, 1, `The chart's top edge was at ${[...positions]}`);
  });
}
