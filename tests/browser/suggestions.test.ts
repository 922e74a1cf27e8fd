import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createThrowawayDatabase } from "../../dev/throwawayDatabase";
import { openDatabase } from "../../server/database/database";
import { assertPageAuditPasses, clickByName, waitForText, startApp } from "./support";

const database = await createThrowawayDatabase();
const app = await startApp(database.url);
const db = openDatabase(database.url);
after(async () => {
  await db.destroy();
  await database.drop();
});

const rowsWith = (text) =>
  db.selectFrom("suggestions").select("category").where("text", "=", text).execute();

async function send(page, text) {
  await page.getByRole("textbox", { name: "Your suggestion" }).fill(text);
  await clickByName(page, /^Send$/);
}

// The toast lasts only seconds, so start looking before it shows.
const toastFrom = (page, action) => Promise.all([waitForText(page, "Suggestion sent"), action()]);

test("acceptance check 11: a suggestion made offline goes from queued to sent, with a toast", async () => {
  const text = "Larger times at Île de Ré, please 🌊 <b>'; --";
  const page = await app.open("/settings");
  await clickByName(page, "Send suggestion");
  await page.context().setOffline(true);
  await clickByName(page, "Interface", "radio");
  await send(page, text);
  await waitForText(page, /^Queued$/);
  await waitForText(page, "Waiting for a connection.");
  await assertPageAuditPasses(page);
  assert.deepEqual(await rowsWith(text), []);

  await toastFrom(page, () => page.context().setOffline(false));
  await waitForText(page, /^Sent$/);
  assert.deepEqual(await rowsWith(text), [{ category: "interface" }]);
});

test("the toast shows on whichever screen is open", async () => {
  const text = "Please add Praia do Norte.";
  const page = await app.open("/suggest");
  await page.context().setOffline(true);
  await send(page, text);
  await waitForText(page, /^Queued$/);
  await clickByName(page, "Back");
  await clickByName(page, "Settings", "tab");
  await toastFrom(page, () => page.context().setOffline(false));
  assert.equal((await rowsWith(text)).length, 1);
});

test("three refusals, counted across launches, fail a suggestion until it is sent again", async () => {
  const text = "The tides at Brest look early.";
  const page = await app.open("/suggest", {
    width: 320,
    textScale: 2,
    colorScheme: "dark",
    switches: { refuseSuggestions: true },
  });
  await send(page, text);
  for (const attempt of [1, 2]) {
    await waitForText(page, `Attempt ${attempt} of 3 failed.`);
    await page.reload();
  }
  await waitForText(page, /^Failed$/);
  await assertPageAuditPasses(page);

  app.switches.refuseSuggestions = false;
  await clickByName(page, "Send again");
  await waitForText(page, /^Sent$/);
  assert.equal((await rowsWith(text)).length, 1);
});
