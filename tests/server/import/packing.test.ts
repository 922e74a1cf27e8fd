import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createImportFixture, encodeFields, REQUIRES_ECCODES } from "../support/importFixture";

const INDICATOR_SECTION_BYTES = 16;
const END_MARKER = Buffer.from("7777");
const COMPLEX_PACKING = "grid_complex_spatial_differencing";

/** Returns the sections of a single-field message, keyed by section number. */
function splitSections(message) {
  const sections = { 0: message.subarray(0, INDICATOR_SECTION_BYTES) };
  let offset = INDICATOR_SECTION_BYTES;
  while (offset < message.length - END_MARKER.length) {
    const length = message.readUInt32BE(offset);
    sections[message[offset + 4]] = message.subarray(offset, offset + length);
    offset += length;
  }
  return sections;
}

function joinSections(sections) {
  const message = Buffer.concat([...sections, END_MARKER]);
  message.writeUInt32BE(message.length, INDICATOR_SECTION_BYTES - 4);
  return message;
}

/** NOAA writes a constant field in complex packing with no groups and no data. ecCodes does not. */
function encodeNoaaConstantCloud(percent) {
  const [message] = encodeFields({ TCDC: (lat) => lat }, {}, { packingType: COMPLEX_PACKING });
  const sections = splitSections(message);
  sections[5].writeFloatBE(percent, 11); // referenceValue
  sections[5].writeUInt8(0, 19); // bitsPerValue
  sections[5].writeUInt32BE(0, 31); // numberOfGroupsOfDataValues
  sections[7] = Buffer.from([0, 0, 0, 5, 7]);
  return joinSections(Object.values(sections));
}

describe("GRIB packing", REQUIRES_ECCODES, () => {
  const { importMessages, readSeries } = createImportFixture();

  for (const packingType of [COMPLEX_PACKING, "grid_jpeg", "grid_ccsds"]) {
    test(`${packingType} is decoded`, async () => {
      const packing = { bitsPerValue: 16, packingType };
      await importMessages(encodeFields({ TMP: (lat) => 238.15 + lat }, {}, packing));

      assert.deepEqual(await readSeries("temp_c"), [10]);
    });
  }

  test("a constant field with no groups is its reference value", async () => {
    await importMessages([encodeNoaaConstantCloud(100)]);

    assert.deepEqual(await readSeries("cloud_pct"), [100]);
  });

  test("both wind components are read from one multi-field message", async () => {
    const [eastward, northward] = encodeFields({ UGRD: -3, VGRD: -4 }).map(splitSections);
    const repeatedSections = [4, 5, 6, 7].map((number) => northward[number]);
    await importMessages([joinSections([...Object.values(eastward), ...repeatedSections])]);

    assert.deepEqual(await readSeries("wind_kph"), [18]);
    assert.deepEqual(await readSeries("wind_deg"), [37]);
  });
});
