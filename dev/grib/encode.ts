// Encodes GRIB messages with ecCodes, for the import's tests and the benchmarks.
import { turnBetween } from "@/geometry";
import { once } from "@/stations/once";
import { eccodes } from "../../server/import/grib/eccodes";

/** ecCodes keys. They are set in insertion order. */
export type GribKeys = Record<string, number | string>;

/** A constant, or a function of a node's position with `lon` in [-180, 180). NaN means missing. */
export type FieldValues = number | ((lat: number, lon: number) => number);

const MISSING_VALUE = 9e20;
const DEFAULT_BITS_PER_VALUE = 24;

const getEncoder = once(() => {
  const { library } = eccodes();
  return {
    openSample: library.func("void *codes_grib_handle_new_from_samples(void *context, str name)"),
    openMessage: library.func(
      "void *codes_handle_new_from_message_copy(void *context, void *message, size_t size)",
    ),
    setLong: library.func("int codes_set_long(void *handle, str key, long value)"),
    setString: library.func(
      "int codes_set_string(void *handle, str key, str value, _Inout_ size_t *size)",
    ),
    setDoubleArray: library.func(
      "int codes_set_double_array(void *handle, str key, double *values, size_t size)",
    ),
    copyMessage: library.func(
      "int codes_get_message_copy(void *handle, void *message, _Inout_ size_t *size)",
    ),
  };
});

function checkStatus(status: number, key: string): void {
  if (status !== 0) throw new Error(`ecCodes failed on key ${key}: ${eccodes().errorText(status)}`);
}

function setKeys(handle: bigint, keys: GribKeys): void {
  const { setLong, setString } = getEncoder();
  for (const [key, value] of Object.entries(keys)) {
    const status =
      typeof value === "string"
        ? setString(handle, key, value, [value.length])
        : setLong(handle, key, Math.round(value));
    checkStatus(status, key);
  }
}

function setValues(handle: bigint, values: Float64Array): void {
  checkStatus(getEncoder().setDoubleArray(handle, "values", values, values.length), "values");
}

function getNumber(handle: bigint, key: string): number {
  const output = [0];
  checkStatus(eccodes().getNumber(handle, key, output), key);
  return output[0];
}

function getArray(handle: bigint, key: string, length: number): Float64Array {
  const output = new Float64Array(length);
  checkStatus(eccodes().getNumbers(handle, key, output, [length]), key);
  return output;
}

function serializeAndClose(handle: bigint): Buffer {
  const message = Buffer.alloc(getNumber(handle, "totalLength"));
  checkStatus(getEncoder().copyMessage(handle, message, [message.length]), "message");
  eccodes().deleteField(handle);
  return message;
}

/** Node coordinates come from ecCodes, so tests check the import's own grid arithmetic against it. */
function evaluateAtNodes(handle: bigint, values: FieldValues): Float64Array {
  const nodeCount = getNumber(handle, "numberOfDataPoints");
  if (typeof values === "number") return new Float64Array(nodeCount).fill(values);
  // ecCodes computes coordinates only once the number of values matches the grid.
  setValues(handle, new Float64Array(nodeCount));
  const lats = getArray(handle, "latitudes", nodeCount);
  const lons = getArray(handle, "longitudes", nodeCount);
  return lats.map((lat, index) => values(lat, turnBetween(0, lons[index])));
}

/** `packing` is applied after the values, which makes ecCodes repack them. */
export function encodeMessage(keys: GribKeys, values: FieldValues, packing: GribKeys = {}): Buffer {
  const handle = getEncoder().openSample(null, "GRIB2");
  setKeys(handle, keys);
  const nodeValues = evaluateAtNodes(handle, values).map((value) =>
    Number.isNaN(value) ? MISSING_VALUE : value,
  );
  checkStatus(eccodes().setNumber(handle, "missingValue", MISSING_VALUE), "missingValue");
  setKeys(handle, {
    bitmapPresent: Number(nodeValues.includes(MISSING_VALUE)),
    bitsPerValue: packing.bitsPerValue ?? DEFAULT_BITS_PER_VALUE,
  });
  setValues(handle, nodeValues);
  setKeys(handle, packing);
  return serializeAndClose(handle);
}

/** Copies `message` with other header keys, without repacking its values. */
export function copyWithKeys(message: Buffer, keys: GribKeys): Buffer {
  const handle = getEncoder().openMessage(null, message, message.length);
  setKeys(handle, keys);
  return serializeAndClose(handle);
}

/** Returns one of the sample messages that ship with ecCodes. */
export function loadSampleMessage(name: "GRIB1" | "reduced_gg_pl_32_grib2"): Buffer {
  return serializeAndClose(getEncoder().openSample(null, name));
}
