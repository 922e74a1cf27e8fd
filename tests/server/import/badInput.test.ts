import assert from "node:assert/strict";
import { dirname, join } from "node:path";
import { describe, test } from "node:test";
import { gzipSync } from "node:zlib";
import { copyWithKeys, loadSampleMessage } from "../../../dev/grib/encode";
import { getGridKeys, getRunKeys, getWindowKeys, NOAA_FIELDS } from "../../../dev/grib/keys";
import { createImportFixture, encodeFields, REQUIRES_ECCODES } from "../support/importFixture";

const ERROR_PAGE = Buffer.from("\n<!DOCTYPE html><title>404</title>No such GRIB file");
const PRESSURE_LEVEL = { typeOfFirstFixedSurface: 100 };
const encodeValidMessage = () => encodeFields({ TMP: (lat) => 240 + lat })[0];

const BAD_FILES = [
  { defect: "is empty", createContent: () => [], expected: /it is empty/ },
  {
    defect: "is an error page",
    createContent: () => [ERROR_PAGE],
    expected: /it is an HTML or XML page/,
  },
  {
    defect: "has an error page between two fields",
    createContent: () => [encodeValidMessage(), ERROR_PAGE, encodeValidMessage()],
    expected: /part of it is an HTML or XML page/,
  },
  {
    defect: "is truncated within a message",
    createContent: () => [encodeValidMessage(), encodeValidMessage().subarray(0, 200)],
    expected: /it is truncated/,
  },
  {
    defect: "is truncated within a message's magic number",
    createContent: () => [encodeValidMessage(), encodeValidMessage().subarray(0, 3)],
    expected: /it is truncated/,
  },
  {
    defect: "has an incomplete message before complete ones",
    createContent: () => [
      encodeValidMessage().subarray(0, 200),
      encodeValidMessage(),
      encodeValidMessage(),
    ],
    expected: /it is damaged/,
  },
  {
    defect: "is GRIB1",
    createContent: () => [loadSampleMessage("GRIB1")],
    expected: /it is GRIB1/,
  },
  {
    defect: "is gzipped",
    createContent: () => [gzipSync(encodeValidMessage())],
    expected: /decompress it first/,
  },
  {
    defect: "has only unused fields",
    createContent: () => encodeFields({ TMP: 250 }, PRESSURE_LEVEL),
    expected: /no usable field/,
  },
  {
    // The older run is imported last, so the newer one has to be rolled back.
    defect: "has pressure in hPa",
    createContent: () => encodeFields({ PRMSL: 1013 }, getRunKeys("2024-03-09T18:00:00Z")),
    expected: /pressure at hour 0 has an impossible value, 1013 Pa/,
  },
  {
    defect: "has an impossible value far from any station",
    createContent: () => encodeFields({ HTSGW: (lat) => (lat === 46 ? 9999 : 2) }),
    expected: /impossible value, 9999 m/,
  },
  {
    defect: "has a run in the future",
    createContent: () => encodeFields({ TMP: 280 }, getRunKeys("2042-03-10T00:00:00Z")),
    expected: /2042-03-10T00:00:00Z, is in the future/,
  },
];

describe("a rejected import", REQUIRES_ECCODES, () => {
  const { context, writeMessages, importPaths } = createImportFixture();

  /** The error names `path` and matches `expectedCause`, and nothing is stored. */
  async function assertRejected(importPromise, path, expectedCause) {
    await assert.rejects(importPromise, ({ message }) => {
      assert.match(message, expectedCause);
      return message.startsWith(`${path}: `);
    });
    assert.equal(await context.store.revision(), "empty");
  }

  for (const { defect, createContent, expected } of BAD_FILES) {
    test(`one of two files ${defect}`, async () => {
      const validPath = writeMessages([encodeValidMessage()]);
      const badPath = writeMessages(createContent());
      await assertRejected(importPaths([validPath, badPath]), badPath, expected);
    });
  }

  test("the path does not exist", async () => {
    const path = join(context.directory, "missing");
    await assertRejected(importPaths([path]), path, /no such file or folder/);
  });

  test("the directory holds only inventories", async () => {
    const inventory = [Buffer.from("1:0:d=2024031000:TMP")];
    const directory = dirname(writeMessages(inventory, "inventories/gfs.f000.idx"));
    await assertRejected(importPaths([directory]), directory, /no model files/);
  });

  test("the only path is an inventory", async () => {
    const path = writeMessages([Buffer.from("1:0:d=2024031000:TMP")], "gfs.f000.idx");
    await assertRejected(importPaths([path]), path, /not a model file/);
  });

  test("a file is replaced between scanning and decoding", async () => {
    const path = writeMessages([encodeValidMessage()], "replaced");
    const progress = (stage) => {
      if (stage === "Decoding fields") writeMessages(encodeFields({ DPT: 270 }), "replaced");
      return () => {};
    };
    await assertRejected(importPaths([path], { progress }), path, /changed during the import/);
  });

  test("the only field is rain with an unknown window", async () => {
    const path = writeMessages(encodeFields({ APCP: 9 }, getWindowKeys("unknown", 0, 1)));
    await assertRejected(importPaths([path]), path, /rain, because its time window is unknown/);
  });

  test("the only grid is of an unsupported type", async () => {
    const gaussian = copyWithKeys(loadSampleMessage("reduced_gg_pl_32_grib2"), NOAA_FIELDS.TMP);
    const path = writeMessages([gaussian]);
    await assertRejected(importPaths([path]), path, /no usable coordinates/);
  });

  test("the only grid covers no station", async () => {
    const distantGrid = getGridKeys({ north: 1, south: 0, west: 0, east: 1 });
    const path = writeMessages(encodeFields({ TMP: 280 }, distantGrid));
    await assertRejected(importPaths([path]), path, /covers no station/);
  });
});
