import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import * as fc from "fast-check";
import { sql } from "kysely";
import { createInbox } from "../../../server/suggestions/inbox";
import { createTestApp, postSuggestion, SUGGESTION } from "../support/testApp";
import { openTestDatabase } from "../support/testDatabase";

const { db, close } = await openTestDatabase();
const { app, readLog } = await createTestApp({ inbox: createInbox(db) });

beforeEach(() => db.deleteFrom("suggestions").execute());
after(close);

const readRows = () => db.selectFrom("suggestions").selectAll().execute();
const readTexts = async () => (await readRows()).map(({ text }) => text);
const postText = (text) => postSuggestion(app, { ...SUGGESTION, text });

test("a suggestion is stored with nothing about its sender", async () => {
  await postSuggestion(app, { ...SUGGESTION, deviceName: "A phone" });

  const [row] = await readRows();
  assert.deepEqual(row, {
    id: SUGGESTION.id,
    category: "data",
    text: SUGGESTION.text,
    created_at: new Date("2027-01-07T12:00:00Z"),
    received_at: row.received_at,
  });
});

test("a suggestion resent after a lost reply gets 201 and is stored once", async () => {
  await postSuggestion(app);

  assert.equal((await postSuggestion(app)).statusCode, 201);
  assert.deepEqual(await readTexts(), [SUGGESTION.text]);
});

test("a repeated id does not overwrite the stored text", async () => {
  await postText("The original text.");
  await postText("A different text.");

  assert.deepEqual(await readTexts(), ["The original text."]);
});

test("2000 code points are accepted, after trimming", async () => {
  await postText(` ${"🐟".repeat(2000)}\n`);

  assert.deepEqual(await readTexts(), ["🐟".repeat(2000)]);
});

for (const [defect, payload, expectedStatus, expectedMessage] of [
  ["9 code points", { ...SUGGESTION, text: `  ${"🐟".repeat(9)}  ` }, 400, /^text: .*at least 10/],
  ["2001 code points", { ...SUGGESTION, text: "🐟".repeat(2001) }, 400, /^text: .*2000/],
  ["a NUL character", { ...SUGGESTION, text: "Ten letters\0 and more" }, 400, /^text: .*NUL/],
  ["an id that is not a UUID", { ...SUGGESTION, id: "7" }, 400, /^id: /],
  ["an unknown category", { ...SUGGESTION, category: "praise" }, 400, /^category: /],
  ["no createdAt", { ...SUGGESTION, createdAt: undefined }, 400, /^createdAt: /],
  ["an array", "[]", 400, /^body: /],
  ["broken JSON", '{"text": "cut o', 400, /not valid JSON/],
  ["no content", "", 400, /empty/],
  ["over 16 KB", { ...SUGGESTION, text: "x".repeat(17_000) }, 413, /16 KB/],
]) {
  test(`a body with ${defect} gets ${expectedStatus} with the cause`, async () => {
    const response = await postSuggestion(app, payload);

    assert.equal(response.statusCode, expectedStatus);
    assert.match(response.json().message, expectedMessage);
    assert.deepEqual(await readTexts(), []);
  });
}

test("a Content-Type other than JSON gets 400 with the cause", async () => {
  const headers = { "content-type": "text/plain" };

  const response = await app.inject({ method: "POST", url: "/suggestions", headers, body: "{}" });

  assert.equal(response.statusCode, 400);
  assert.match(response.json().message, /application\/json/);
});

test("any body gets either 201 or 400", async () => {
  const anyCodeUnit = fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit));
  const anyDate = fc.date({
    min: new Date("0000-01-01"),
    max: new Date("9999-12-31"),
    noInvalidDate: true,
  });
  const suggestionLike = fc.record({
    id: fc.uuid(),
    category: fc.constantFrom("data", "interface", "other"),
    text: fc.string({ unit: anyCodeUnit, minLength: 8, maxLength: 40 }),
    createdAt: fc
      .tuple(anyDate, fc.constantFrom("Z", "+23:59", "-23:59"))
      .map(([date, offset]) => date.toISOString().replace("Z", offset)),
  });
  const anyBody = fc.oneof(suggestionLike, fc.json(), fc.uint8Array().map(Buffer.from));
  const statusCodes = new Set();

  for (const payload of fc.sample(anyBody, { seed: 2027, numRuns: 400 })) {
    statusCodes.add((await postSuggestion(app, payload)).statusCode);
  }

  assert.deepEqual(statusCodes, new Set([201, 400]));
});

test("the log holds no text of an accepted or a malformed suggestion", async () => {
  await postSuggestion(app);
  await postSuggestion(app, JSON.stringify(SUGGESTION).slice(0, -5));

  assert.doesNotMatch(readLog(), /Please add/);
});

test("the log holds no suggestion text when a database error quotes the row", async (t) => {
  await sql`alter table suggestions add constraint reject_all check (false)`.execute(db);
  t.after(() => sql`alter table suggestions drop constraint reject_all`.execute(db));

  await postSuggestion(app);

  assert.match(readLog(), /violates check constraint/);
  assert.doesNotMatch(readLog(), /Please add/);
});
