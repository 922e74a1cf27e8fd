import assert from "node:assert/strict";
import { test } from "node:test";
import { createThrowawayDatabase } from "../../../dev/throwawayDatabase";
import { databaseUrlFrom, openDatabase } from "../../../server/database/database";
import { migrate } from "../../../server/database/migrate";

test("several processes can migrate an empty database concurrently", async (t) => {
  const { url, drop } = await createThrowawayDatabase();
  const pools = Array.from({ length: 4 }, () => openDatabase(url, 0));
  t.after(() => Promise.all(pools.map((db) => db.destroy())).then(drop));

  await Promise.all(pools.map(migrate));

  const tableNames = (await pools[0].introspection.getTables()).map(({ name }) => name);
  assert.deepEqual(tableNames, ["model_batches", "model_series", "suggestions"]);
});

test("whitespace around DATABASE_URL is ignored", () => {
  assert.equal(databaseUrlFrom({ DATABASE_URL: " postgresql:///tides\n" }), "postgresql:///tides");
});

for (const DATABASE_URL of [undefined, "", "tides"]) {
  test(`DATABASE_URL=${DATABASE_URL} is rejected`, () => {
    assert.throws(() => databaseUrlFrom({ DATABASE_URL }), /Set DATABASE_URL/);
  });
}
