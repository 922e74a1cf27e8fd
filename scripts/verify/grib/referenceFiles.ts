// Reads grib/expected.json: each reference file's values at a few nodes, as ecCodes decodes them.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Position } from "@/geometry";

export interface ReferenceField {
  /** ecCodes' short name. The import does not use short names, so they check its table of codes. */
  name: string;
  param?: [discipline: number, category: number, number: number];
  template?: number;
  levelType: number | null;
  level: number;
  run: string;
  startStep: number;
  endStep: number;
  /** The number of grid nodes without a value. */
  missing: number;
  /** In the order of the file's `nodes`. */
  values: (number | null)[];
}

export interface ReferenceNode extends Position {
  place?: string;
  /** The index into a field's values, given only where ecCodes has no coordinates. */
  index?: number;
  /** Set on land nodes of wave grids. */
  masked?: boolean;
}

export interface ReferenceFile {
  name: string;
  path: string;
  nodes: ReferenceNode[];
  fields: ReferenceField[];
}

export function readReferenceFiles(referenceDirectory: string): ReferenceFile[] {
  const directory = join(referenceDirectory, "grib");
  const { files } = JSON.parse(readFileSync(join(directory, "expected.json"), "utf8"));
  return Object.keys(files).map((name) => ({ ...files[name], name, path: join(directory, name) }));
}

/** The values of the fields in `names` at the level and step of `field`. NaN where there is none. */
export function getSiblingValues(
  file: ReferenceFile,
  field: ReferenceField,
  nodeIndex: number,
  names: readonly string[],
): number[] {
  const siblings = file.fields.filter(
    ({ level, endStep }) => level === field.level && endStep === field.endStep,
  );
  return names.map(
    (name) => siblings.find((sibling) => sibling.name === name)?.values[nodeIndex] ?? NaN,
  );
}
