import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { after, before, beforeEach } from "node:test";
import { HOUR } from "@/time";
import { encodeMessage } from "../../../dev/grib/encode";
import { getGridKeys, getRunKeys, NOAA_FIELDS } from "../../../dev/grib/keys";
import { findEccodes } from "../../../server/import/grib/eccodes";
import { importModels } from "../../../server/import/importModels";
import { createModelStore } from "../../../server/models/modelStore";
import { testStation } from "../../support/replies";
import { openTestDatabase } from "./testDatabase";

/** Suite options. Under CI the suite is never skipped, so a missing library fails it. */
export const REQUIRES_ECCODES = {
  skip: !process.env.CI && !findEccodes() && "ecCodes is not installed; only the import needs it",
};

export const RUN = "2024-03-10T00:00:00Z";
const IMPORT_TIME = Date.parse("2024-04-01T00:00:00Z");

/** In mid-Atlantic, where the only land is what a test's masks define. */
export const GRID_BOUNDS = { north: 46, south: 44, west: -31, east: -29 };
const FACING_WEST = { lon: -30.02, seawardBearing_deg: 270 };
export const NORTH_STATION = testStation({ ...FACING_WEST, id: "north", lat: 45, timezone: "UTC" });
export const SOUTH_STATION = testStation({
  ...FACING_WEST,
  id: "south",
  lat: 44.25,
  timezone: "Asia/Tokyo",
});

/** For tests that need a station of the real catalogue. */
export const BRITTANY_GRID = getGridKeys({ north: 49, south: 48, west: -5, east: -4 });

/** Field values that differ between the sea, west of both stations, and the land. */
export const splitByCoast = (seaValue, landValue) => (_lat, lon) =>
  lon < -30.1 ? seaValue : landValue;

/** One message for each NOAA field name. `keys` override step 0 of RUN over GRID_BOUNDS. */
export function encodeFields(valuesByName, keys = {}, packing = {}) {
  const defaultKeys = { ...getGridKeys(GRID_BOUNDS), ...getRunKeys(RUN) };
  return Object.entries(valuesByName).map(([name, values]) =>
    encodeMessage({ ...NOAA_FIELDS[name], ...defaultKeys, ...keys }, values, packing),
  );
}

/** Registers hooks that give each test of a suite an empty database and a temporary directory. */
export function createImportFixture() {
  const context = {};
  let fileCount = 0;

  before(async () => {
    context.database = await openTestDatabase();
    context.store = createModelStore(context.database.db);
    context.directory = mkdtempSync(join(tmpdir(), "foreshore-"));
  });
  beforeEach(async () => {
    await context.database.db.deleteFrom("model_series").execute();
    await context.database.db.deleteFrom("model_batches").execute();
  });
  after(async () => {
    rmSync(context.directory, { recursive: true });
    await context.database.close();
  });

  /** `messages` is an array of buffers, nested to any depth. Returns the file's path. */
  function writeMessages(messages, fileName = `file-${++fileCount}`) {
    const path = join(context.directory, fileName);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, Buffer.concat(messages.flat(Infinity)));
    return path;
  }

  function importPaths(paths, { stations = [NORTH_STATION, SOUTH_STATION], progress } = {}) {
    return importModels(context.database.db, paths, { stations, now: IMPORT_TIME, progress });
  }

  function importMessages(messages, options) {
    return importPaths([writeMessages(messages)], options);
  }

  /** `firstHour` counts from RUN. */
  function readForecast({ station = NORTH_STATION, firstHour = 0, hourCount = 1 } = {}) {
    const start = Date.parse(RUN) + firstHour * HOUR;
    return context.store.read(station, { start, end: start + hourCount * HOUR });
  }

  async function readSeries(fieldName, options) {
    const { hourly } = await readForecast(options);
    return hourly.map((hour) => hour[fieldName]);
  }

  return { context, writeMessages, importPaths, importMessages, readForecast, readSeries };
}
