import assert from "node:assert/strict";
import { test } from "node:test";
import { searchStations } from "@/stations/search";
import { clickByName, getTabPath, startApp, waitForText } from "./support";

const app = await startApp();

test("acceptance check 12: the water temperature tile opens its explanation and current value", async () => {
  const page = await app.open(getTabPath("brest"));
  const response = await fetch(`${app.url}/stations/${searchStations("brest")[0].id}/forecast`);
  const { hourly } = await response.json();
  const currentHour = hourly.find(({ time }) => time === "2027-01-07T07:00:00Z");

  await clickByName(page, /^Water temperature, \d/);
  await waitForText(page, "The temperature of the sea");
  const valueText = await page.getByTestId("info-value").innerText();
  assert.equal(
    valueText.replaceAll("\n", " "),
    `Brest, now ${Math.round(currentHour.waterTemp_c)} °C`,
  );
});

test("an Info screen's link keeps the selected date", async () => {
  const page = await app.open(getTabPath("brest"));
  await clickByName(page, "choose a date");
  await clickByName(page, "Sat 9 Jan", "radio");
  await clickByName(page, /^Wind, \d/);
  await clickByName(page, "Open Wind");
  await waitForText(page, "Wind on land at midday");
});

test("Back leaves the station in one step after following an Info screen's link", async () => {
  const page = await app.open(getTabPath("brest"));
  await clickByName(page, /^Wind, \d/);
  await clickByName(page, "Open Wind");
  await waitForText(page, "Wind on land now");
  await clickByName(page, "Back");
  await waitForText(page, "No saved stations");
});

test("prefetching the other tabs adds no step to Back", async () => {
  const page = await app.open(getTabPath("brest"));
  await page.getByText("Best moments").waitFor({ state: "attached" });
  await clickByName(page, "Back");
  await waitForText(page, "No saved stations");
});

test("a prefetched tab opens on a date that was selected after the prefetch", async () => {
  const page = await app.open(getTabPath("brest"));
  await page.getByText("Best moments").waitFor({ state: "attached" });
  await clickByName(page, "choose a date");
  await clickByName(page, "Sat 9 Jan", "radio");
  await clickByName(page, "Tides", "tab");
  await waitForText(page, /at midday, about/);
});
