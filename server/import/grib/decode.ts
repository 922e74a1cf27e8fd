import { readField, type FieldAddress, type GribField } from "./gribFile";

export interface Decoded {
  /** In the file's own unit, with NaN where a node has no value. */
  values: Float64Array;
  /** Over the whole grid. */
  lowest: number;
  highest: number;
}

export interface Coordinates {
  lats: Float64Array;
  lons: Float64Array;
}

// A global field takes 8 MB, so one buffer serves them all.
let scratch = new Float64Array(0);

function valuesOf(field: GribField): Float64Array {
  const count = field.number("numberOfDataPoints");
  if (scratch.length < count) scratch = new Float64Array(count);
  const values = scratch.subarray(0, count);

  const isConstant =
    field.number("bitsPerValue") === 0 && field.number("numberOfGroupsOfDataValues") === 0;
  if (!isConstant) return field.numbers("values", values);

  // ecCodes 2.28 decodes a constant field in complex packing as noise.
  const constant = field.number("referenceValue");
  if (!field.number("bitmapPresent")) return values.fill(constant);
  return field.numbers("bitmap", values).map((present) => (present ? constant : NaN));
}

/** Ignores NaN. */
function findExtremes(values: Float64Array): Pick<Decoded, "lowest" | "highest"> {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < lowest) lowest = value;
    if (value > highest) highest = value;
  }
  return { lowest, highest };
}

function gatherValues(values: Float64Array, indexes: Int32Array): Float64Array {
  const gathered = new Float64Array(indexes.length);
  for (let index = 0; index < indexes.length; index++) gathered[index] = values[indexes[index]];
  return gathered;
}

/** The values at `nodes`, or at every node. */
export function decodeField(address: FieldAddress, nodes?: Int32Array): Decoded {
  const all = readField(address, valuesOf);
  return { values: nodes ? gatherValues(all, nodes) : all.slice(), ...findExtremes(all) };
}

/** Null for a projection that ecCodes cannot work out. */
export function decodeCoordinates(address: FieldAddress): Coordinates | null {
  return readField(address, (field) => {
    const read = (key: string): Float64Array =>
      field.numbers(key, new Float64Array(field.number("numberOfDataPoints")));
    try {
      return { lats: read("latitudes"), lons: read("longitudes") };
    } catch {
      return null;
    }
  });
}
