import assert from "node:assert/strict";
import { test } from "node:test";
import bundledTable from "@/assets/data/eclipses.json";
import { computeEclipseTable } from "../../../scripts/catalogue/eclipses";

test("the bundled eclipse table is what the builder makes", () => {
  assert.deepEqual(computeEclipseTable(), bundledTable);
});
