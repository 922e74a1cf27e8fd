import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { startCommand } from "../support/command";
import {
  BRITTANY_GRID,
  createImportFixture,
  encodeFields,
  REQUIRES_ECCODES,
} from "../support/importFixture";
import { BREST } from "../support/stations";
import { hasBlockedSession, openTestDatabase } from "../support/testDatabase";
import { waitUntil } from "../support/waitUntil";

const startImport = (args, environment) => startCommand("server/import/main.ts", args, environment);
const encodeCloud = (percent, forecastTime = 0) =>
  encodeFields({ TCDC: percent }, { ...BRITTANY_GRID, forecastTime });

describe("npm run import", REQUIRES_ECCODES, () => {
  const { context, writeMessages, importMessages, readSeries } = createImportFixture();
  const readCloud = (hourCount = 1) => readSeries("cloud_pct", { station: BREST, hourCount });
  const startImportOf = (path) =>
    startImport([path], { DATABASE_URL: context.database.url, INIT_CWD: context.directory });

  /** Stores 10% cloud, then blocks an import of 90% between its inserts and its commit. */
  async function runWithBlockedImport(callback) {
    await importMessages(encodeCloud(10), { stations: [BREST] });
    const { db } = context.database;
    await db.transaction().execute(async (transaction) => {
      await transaction.selectFrom("model_series").select("station_id").forUpdate().execute();
      const command = startImportOf(writeMessages(encodeCloud(90)));
      await waitUntil(() => hasBlockedSession(db));
      await callback(command);
    });
  }

  test("reads a directory recursively, relative to where the command was typed", async () => {
    writeMessages(encodeCloud(10, 0), "today's run/atmos/misleading-name.f999");
    writeMessages(encodeCloud(40, 3), "today's run/next");
    writeMessages([Buffer.from("1:0:d=2024031000:TCDC")], "today's run/next.idx");

    const { exitCode, stderr } = await startImportOf("today's run").result;

    assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: "" });
    assert.deepEqual(await readCloud(4), [10, 20, 30, 40]);
  });

  test("prints the run, hours, fields found and missing, and stations covered", async () => {
    const path = writeMessages([encodeCloud(10, 0), encodeCloud(40, 3)]);

    const { stdout } = await startImportOf(path).result;

    assert.match(stdout, /^Weather: NOAA GFS, run 2024-03-10T00:00:00Z$/m);
    assert.match(stdout, /Hours +0 to 3, in 2 steps$/m);
    assert.match(stdout, /Found +cloud$/m);
    assert.match(stdout, /Missing +eastward wind, northward wind, gust/);
    assert.match(stdout, /Stations +[1-9]\d* covered/);
  });

  test("exits with 1 and names a bad file", async () => {
    const path = writeMessages([]);

    const { exitCode, stderr } = await startImportOf(path).result;

    assert.equal(exitCode, 1);
    assert.equal(stderr, `${path}: it is empty.\nNothing was imported.\n`);
  });

  test("serves the old forecast until the import commits", async () => {
    let result;
    await runWithBlockedImport(async (command) => {
      result = command.result;
      assert.deepEqual(await readCloud(), [10]);
    });

    await result;
    assert.deepEqual(await readCloud(), [90]);
  });

  test("changes nothing when it is killed", async () => {
    await runWithBlockedImport(async ({ child, result }) => {
      child.kill("SIGKILL");
      await result;
    });

    assert.deepEqual(await readCloud(), [10]);
  });
});

test("npm run import without a path prints its usage", async () => {
  const { exitCode, stderr } = await startImport([], {}).result;

  assert.equal(exitCode, 2);
  assert.match(stderr, /npm run import -- PATH/);
});

test("npm run import without ecCodes says what to install", async (t) => {
  const { url, close } = await openTestDatabase();
  t.after(close);
  const environment = { DATABASE_URL: url, ECCODES_LIBRARY: "./missing-library.so" };

  const { exitCode, stderr } = await startImport([import.meta.filename], environment).result;

  assert.equal(exitCode, 1);
  assert.match(stderr, /Install libeccodes0/);
});
