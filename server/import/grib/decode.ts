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

/** The values at `nodes`, or at every node. */
export function decodeField(address: FieldAddress, nodes?: Int32Array): Decoded {
  const all = readField(address, valuesOf);
  let lowest = Infinity;
  let highest = -Infinity;
  for (let node = 0; node < all.length; node++) {
    if (all[node] < lowest) lowest = all[node];
    if (all[node] > highest) highest = all[node];
  }
  const values = nodes ? new Float64Array(nodes).map((node) => all[node]) : all.slice();
  return { values, lowest, highest };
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
