import assert from "node:assert/strict";
import { test } from "node:test";
import { loadGaugeRecords } from "../../../scripts/catalogue/gauges/records";

const isNonCommercial = ({ license }) => !license.commercial_use;

test("non-commercial gauges are loaded by default", () => {
  assert.ok(loadGaugeRecords(false).some(isNonCommercial));
});

test("excludeNonCommercial omits every non-commercial gauge", () => {
  assert.ok(!loadGaugeRecords(true).some(isNonCommercial));
});
