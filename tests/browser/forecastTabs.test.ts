import assert from "node:assert/strict";
import { test } from "node:test";
import { clickByName, getTabPath, startApp, waitForIdle, waitForText } from "./support";

const app = await startApp();
// This scenario serves 1012, 1011, 1010 and 1009 hPa from 05:00 to 08:00, the current hour.
const FALLING_PRESSURE = { weather: "falling pressure" };

const getRowLabel = (page, name) => page.getByRole("listitem", { name }).getAttribute("aria-label");

async function openMoreTab(page, title) {
  await clickByName(page, "More", "tab");
  await clickByName(page, new RegExp(`^${title},`));
}

test("acceptance check 7: 1012 then 1009 hPa three hours apart is falling and good", async () => {
  const page = await app.open(getTabPath("brest", "barometer"), { switches: FALLING_PRESSURE });
  assert.match(await getRowLabel(page, /^05:00/), /Pressure 1012 hPa/);
  assert.match(await getRowLabel(page, /^Now, 08:00/), /Pressure 1009 hPa/);
  assert.match(await page.getByTestId("pressure-trend").innerText(), /Falling/);
  assert.match(await page.getByTestId("fishing-gauge").innerText(), /Good/);
});

test("in inHg the pressures are converted and the trend and verdict are unchanged", async () => {
  const page = await app.open(getTabPath("brest", "barometer"), {
    locale: "en-US",
    switches: FALLING_PRESSURE,
  });
  assert.match(await getRowLabel(page, /^5am/), /Pressure 29\.88 inHg/);
  assert.match(await getRowLabel(page, /^6am/), /Pressure 29\.85 inHg/);
  assert.match(await getRowLabel(page, /^7am/), /Pressure 29\.83 inHg/);
  assert.match(await getRowLabel(page, /^Now, 8am/), /Pressure 29\.80 inHg.*Falling/);
  assert.match(await page.getByTestId("fishing-gauge").innerText(), /Good/);
});

test("in inHg a constant fall is drawn as a straight line", async () => {
  const page = await app.open(getTabPath("brest", "barometer"), {
    locale: "en-US",
    switches: FALLING_PRESSURE,
  });
  const graph = page.getByRole("img", { name: /^48-hour pressure graph/ }).first();
  const pathData = await graph.locator("path").first().getAttribute("d");
  const yValues = [...pathData.matchAll(/[ML] ?[\d.]+[ ,]([\d.]+)/g)].map(([, y]) => Number(y));
  assert.equal(yValues.length, 49);
  const slopes = [22, 23, 24].map((index) => yValues[index] - yValues[index - 1]);
  assert.ok(Math.max(...slopes) - Math.min(...slopes) < 0.05, `Unequal slopes: ${slopes}`);
});

test("acceptance check 10: with knots and °F, the Wind and Weather values are converted", async () => {
  const page = await app.open("/settings");
  await page.route("**/forecast?*", async (route) => {
    const reply = await (await route.fetch()).json();
    for (const hour of reply.hourly) {
      Object.assign(hour, { wind_kph: 37, gust_kph: 55.6 });
      Object.assign(hour, { temp_c: 10, feels_c: 5, dew_c: 0, windchill_c: -20 });
    }
    await route.fulfill({ json: reply });
  });
  await clickByName(page, /knots/i, "radio");
  await clickByName(page, "°F", "radio");
  await waitForIdle(page);
  await page.goto(getTabPath("brest", "wind"));

  await waitForText(page, /^20 kn$/);
  assert.match(await getRowLabel(page, /^Now/), /Wind 20 kn, Gust 30 kn, From \w+, Force 5/);

  await openMoreTab(page, "Weather");
  await waitForText(page, /^50 °F$/);
  assert.match(
    await getRowLabel(page, /^Now/),
    /Air 50 °F, Feels 41 °F, .*Dew point 32 °F, Wind chill −4 °F/,
  );
});

async function openMarineAtLastColumn() {
  const page = await app.open(getTabPath("brest", "marine"));
  await waitForIdle(page);
  const row = page.getByRole("listitem", { name: /^00:00/ });
  const rowBox = await row.boundingBox();
  await page.mouse.move(250, rowBox.y + 10);
  await page.mouse.wheel(5000, 0);
  await page.waitForFunction(
    (title) => title.getBoundingClientRect().right <= innerWidth,
    await page
      .getByTestId("scrolling-titles")
      .getByText(/^Pressure/)
      .elementHandle(),
  );
  await waitForIdle(page);
  return { page, row };
}

test("the time column stays in view when a wide table is scrolled", async () => {
  const { page } = await openMarineAtLastColumn();
  const timeBox = await page.getByTestId("time-column").getByText("00:00").boundingBox();
  assert.equal(timeBox.x, 32);
});

test("column titles stay aligned with their values when a wide table is scrolled", async () => {
  const { page, row } = await openMarineAtLastColumn();
  const titleBox = await page
    .getByTestId("scrolling-titles")
    .getByText(/^Pressure/)
    .boundingBox();
  const valueBox = await row
    .getByText(/^\d{3,4}$/)
    .last()
    .boundingBox();
  assert.ok(Math.abs(titleBox.x - valueBox.x) <= 2, `Title x ${titleBox.x}, value x ${valueBox.x}`);
});

test("a date selected on one tab applies to the others", async () => {
  const page = await app.open(getTabPath("brest", "barometer"));
  await clickByName(page, "choose a date");
  await clickByName(page, "Sat 9 Jan", "radio");
  await waitForText(page, "Pressure at midday");
  await openMoreTab(page, "Marine");
  await waitForText(page, "Wind at sea at midday");
});

test("a tap on the backdrop closes the index sheet", async () => {
  const page = await app.open(getTabPath("brest", "weather"));
  await clickByName(page, "Index");
  await waitForText(page, "On this page");
  await waitForIdle(page);
  await page.mouse.click(195, 100);
  await page.getByText("On this page").waitFor({ state: "detached" });
});

test("the index scrolls to a section", async () => {
  const page = await app.open(getTabPath("brest", "weather"));
  await waitForIdle(page);
  const heading = await page.getByRole("heading", { name: "Hour by hour" }).elementHandle();
  await clickByName(page, "Index");
  await clickByName(page, "Hour by hour");
  await page.waitForFunction((element) => element.getBoundingClientRect().top < 150, heading);
});
