import assert from "node:assert/strict";
import { test } from "node:test";
import { createThrowawayDatabase } from "../../../dev/throwawayDatabase";
import { openDatabase } from "../../../server/database/database";
import { migrate } from "../../../server/database/migrate";
import { createInbox } from "../../../server/suggestions/inbox";

test("a repeated id is kept once", async (t) => {
  const { url, drop } = await createThrowawayDatabase();
  const db = openDatabase(url);
  t.after(() => db.destroy().then(drop));
  await migrate(db);
  const suggestion = {
    id: "0b9f6a52-6f0e-4c57-9d0c-1f6f4f1b7a11",
    category: "data",
    text: "Please add Mundaka.",
    createdAt: "2027-01-07T10:00:00+01:00",
  };
  await Promise.all([1, 2, 3].map(() => createInbox(db).add(suggestion)));
  assert.equal((await db.selectFrom("suggestions").selectAll().execute()).length, 1);
});
