import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertPageAuditPasses,
  clickByName,
  waitForText,
  waitForIdle,
  startApp,
  getTabPath,
} from "./support";

const app = await startApp();

const curve = (page) => page.getByRole("img", { name: /^Tide curve/ });
const timesIn = (text) => text.match(/\d\d:\d\d/g).sort();
const curveLabels = async (page) => {
  await curve(page).waitFor();
  return (await curve(page).locator("text").allTextContents()).join(" ");
};
const monthRow = (page, name) => page.getByRole("listitem", { name }).innerText();

test("acceptance check 4: the curve's labels match today's row of the month table", async () => {
  const page = await app.open(getTabPath("brest", "tides"));
  const labels = await curveLabels(page);
  const coefficient = Number(await page.getByTestId("coefficient").innerText());
  assert.ok(coefficient >= 70 && coefficient <= 89, `${coefficient} is not a strong tide`);
  await waitForText(page, /^Strong$/);

  await clickByName(page, "Month", "radio");
  const row = await monthRow(page, /^Today/);
  const turns = (text) => text.match(/\d\d:\d\d \d\.\d\d/g).sort();
  assert.equal(turns(labels).length, 4);
  assert.deepEqual(turns(row), turns(labels));
  assert.match(row, new RegExp(`${coefficient}$`));
});

test("acceptance check 5: a range equal to the mean spring range reads 100, very strong", async () => {
  const page = await app.open("/");
  await page.route("**/tides?*", async (route) => {
    const reply = await (await route.fetch()).json();
    const events = [reply.before, ...reply.tides.flatMap((day) => day.events), reply.after];
    for (const event of events) event.height_m = event.type === "HIGH" ? 5 : 1;
    await route.fulfill({ json: { ...reply, meanSpringRange_m: 4 } });
  });
  await page.goto(getTabPath("brest", "tides"));
  assert.equal(await page.getByTestId("coefficient").innerText(), "100");
  await waitForText(page, /^Very strong$/);
});

test("acceptance check 8: a cached station reopens offline, with the banner and its time", async () => {
  const page = await app.open(getTabPath("brest", "tides"));
  const labels = await curveLabels(page);
  await waitForIdle(page);

  Object.assign(app.switches, { offline: true, clock: "2027-01-07T12:00:00Z" });
  await page.reload();
  await waitForText(page, "Offline – data from 08:40");
  assert.equal(await curveLabels(page), labels);

  app.switches.clock = "2027-01-09T05:00:00Z";
  await waitForText(page, "Offline – data from Thursday 08:40");
  await assertPageAuditPasses(page);
});

test("with no cache and no connection it says so, and loads on reconnecting", async () => {
  const page = await app.open(getTabPath("brest", "tides"), { switches: { offline: true } });
  await waitForText(page, "No data yet. Connect to load this station.");
  app.switches.offline = false;
  await curve(page).waitFor();
});

test("a failed call shows Retry, which loads the tides", async () => {
  const page = await app.open(getTabPath("brest", "tides"), { switches: { failing: "tides" } });
  await waitForText(page, "Could not load the tides");
  app.switches.failing = "nothing";
  await clickByName(page, "Retry");
  await curve(page).waitFor();
});

test("the phone's time zone changes no date, time or next tide", async () => {
  const readings = new Set();
  for (const timezoneId of ["UTC", "Asia/Tokyo", "America/Los_Angeles"]) {
    const page = await app.open(getTabPath("brest", "tides"), { timezoneId });
    readings.add((await curveLabels(page)) + (await page.getByText(/^Falling for/).innerText()));
  }
  assert.equal(readings.size, 1);
});

test("a day when the clocks change reads the same in January's month table as on its own curve", async () => {
  for (const [date, month, name] of [
    ["2027-03-28", "Mar 2027", "Sunday 28 March"],
    ["2027-10-31", "Oct 2027", "Sunday 31 October"],
  ]) {
    let page = await app.open(getTabPath("brest", "tides"));
    await clickByName(page, "choose a date");
    await clickByName(page, month, "radio");
    const row = await monthRow(page, name);
    page = await app.open(getTabPath("brest", "tides"), {
      switches: { clock: `${date}T10:00:00Z` },
    });
    assert.deepEqual(timesIn(await curveLabels(page)), timesIn(row));
  }
});

test("a day with one low has a full curve, a coefficient and tomorrow's high", async () => {
  const page = await app.open(getTabPath("pensacola", "tides"), {
    switches: { clock: "2027-01-10T08:00:00-06:00" },
  });
  assert.equal(timesIn(await curveLabels(page)).length, 1);
  await waitForText(page, /^Low 10:[345]\d$/);
  await waitForText(page, /^Then high tomorrow 00:[123]\d$/);
  assert.match(await page.getByTestId("coefficient").innerText(), /^\d+$/);
  const line = await curve(page).locator("path").first().boundingBox();
  assert.equal(Math.round(line.width), Math.round((await curve(page).boundingBox()).width));
});

test("seven turns in a day, two of them 70 minutes apart, have no overlapping labels", async () => {
  const page = await app.open("/", { width: 320, locale: "en-US" });
  await page.route("**/tides?*", async (route) => {
    const reply = await (await route.fetch()).json();
    const at = reply.tides.findIndex(({ date }) => date === "2027-01-07");
    reply.tides[at].events = ["01:00", "02:10", "03:20", "09:00", "14:00", "15:10", "16:20"].map(
      (time, turn) => ({
        ...reply.before,
        time: `2027-01-07T${time}:00Z`,
        height_m: [4.4, 4.2, 4.5, 1, 4.3, 4.1, 4.4][turn],
        type: turn % 2 ? "LOW" : "HIGH",
      }),
    );
    reply.tides[at + 1].events.shift();
    await route.fulfill({ json: reply });
  });
  await page.goto(getTabPath("brest", "tides"));
  await curve(page).waitFor();

  const labels = await curve(page).locator("text", { hasText: /:|ft/ }).all();
  const boxes = await Promise.all(labels.map((label) => label.boundingBox()));
  const apart = (a, b) => a.x + a.width <= b.x || a.y + a.height - 2 <= b.y;
  assert.equal(boxes.length, 14);
  boxes.forEach((a, at) =>
    boxes.slice(at + 1).forEach((b) => assert.ok(apart(a, b) || apart(b, a))),
  );
});

test("a Baltic gauge has almost no tide, so no coefficient and no fishing strip", async () => {
  const page = await app.open(getTabPath("landsort norra", "tides"));
  await waitForText(page, "Almost no tide here");
  await assertPageAuditPasses(page);
  assert.equal(await page.getByText(/Coefficient|For fishing/).count(), 0);
});

test("dragging along the curve reads the height there", async () => {
  const page = await app.open(getTabPath("brest", "tides"));
  await waitForIdle(page);
  const { x, y, width } = await curve(page).boundingBox();
  await page.mouse.move(x + 20, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 80, { steps: 8 });
  await page.mouse.up();
  await waitForText(page, /^Rising at 12:00, about \d\.\d m$/);
});
