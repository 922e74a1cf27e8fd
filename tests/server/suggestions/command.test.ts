import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { createInbox } from "../../../server/suggestions/inbox";
import { startCommand } from "../support/command";
import { SUGGESTION } from "../support/testApp";
import { openTestDatabase } from "../support/testDatabase";

const { db, url, close } = await openTestDatabase();

beforeEach(() => db.deleteFrom("suggestions").execute());
after(close);

/** Stores one suggestion with `text`, and returns the lines that `npm run suggestions` prints. */
async function listSuggestion(text) {
  await createInbox(db).add({ ...SUGGESTION, text });
  const { result } = startCommand("server/suggestions/main.ts", [], { DATABASE_URL: url });
  return (await result).stdout.trimEnd().split("\n");
}

test("the listing has a heading, the indented text and a count", async () => {
  const [heading, ...rest] = await listSuggestion("Please add Tromsø 🎣\r\nand Bodø.");

  assert.match(heading, new RegExp(`^\\d{4}-\\S+Z  data  ${SUGGESTION.id}$`));
  assert.deepEqual(rest, [
    "    Please add Tromsø 🎣",
    "    and Bodø.",
    "",
    "Suggestions in the inbox: 1",
  ]);
});

test("control and bidirectional characters are escaped", async () => {
  const [, textLine] = await listSuggestion("a\x1b[2J b\x9b c\x07 d\u202e e\rf");

  assert.equal(textLine, "    a\\u{1b}[2J b\\u{9b} c\\u{7} d\\u{202e} e\\u{d}f");
});
