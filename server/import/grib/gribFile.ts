import { eccodes } from "./eccodes";

/** Where a field is: its message's place in the file, and its own place in the message. */
export interface FieldAddress {
  path: string;
  offset: number;
  index: number;
}

export interface GribField {
  address: FieldAddress;
  /** The offset just past its message. */
  end: number;
  /** NaN if the field has no such key. */
  number(key: string): number;
  text(key: string): string;
  /** Fills `into`, which has a place for each node, with NaN where a node has no value. */
  numbers(key: string, into: Float64Array): Float64Array;
}

const PREMATURE_END_OF_FILE = -45;

function check(error: number): void {
  if (error === PREMATURE_END_OF_FILE) throw new Error("it is truncated");
  if (error !== 0) throw new Error(`it is damaged (ecCodes: ${eccodes().errorText(error)})`);
}

function fieldOf(handle: bigint, address: FieldAddress, end: number): GribField {
  const { getNumber, getText, getNumbers, setNumber } = eccodes();
  return {
    address,
    end,
    number(key) {
      const value = [NaN];
      return getNumber(handle, key, value) === 0 ? value[0] : NaN;
    },
    text(key) {
      const bytes = Buffer.alloc(256);
      check(getText(handle, key, bytes, [bytes.length]));
      return bytes.toString("latin1", 0, bytes.indexOf(0));
    },
    numbers(key, into) {
      check(setNumber(handle, "missingValue", NaN));
      const size = [into.length];
      check(getNumbers(handle, key, into, size));
      if (size[0] !== into.length)
        throw new Error("it is damaged (a field does not fill its grid)");
      return into;
    },
  };
}

/** A field can be read only until the next is asked for. Its values are not decoded unless read. */
export function* readFields(path: string, from = 0): Generator<GribField> {
  const { fopen, fseek, ftell, fclose, forgetFile, nextField, deleteField } = eccodes();
  const file = fopen(path, "rb");
  if (!file) throw new Error("it cannot be opened");
  try {
    fseek(file, from, 0);
    let [offset, end, index] = [from, from, 0];
    for (;;) {
      const error = [0];
      const handle = nextField(null, file, error);
      if (!handle) return check(error[0]);
      const readTo = ftell(file);
      if (readTo === end) index++;
      else [offset, end, index] = [end, readTo, 0];
      try {
        yield fieldOf(handle, { path, offset, index }, end);
      } finally {
        deleteField(handle);
      }
    }
  } finally {
    forgetFile(null, file);
    fclose(file);
  }
}

export function readField<T>(
  { path, offset, index }: FieldAddress,
  read: (field: GribField) => T,
): T {
  for (const field of readFields(path, offset)) {
    if (field.address.index === index) return read(field);
  }
  throw new Error("it changed during the import");
}
