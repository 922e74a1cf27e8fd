import { z } from "zod";

export interface StoredFormat<T> {
  version: number;
  schema: z.ZodType<T>;
}

type Decoded<T> =
  { status: "ok"; data: T } | { status: "absent" | "newer" | "corrupt"; data: null };

const envelopeSchema = z.object({ version: z.int(), data: z.unknown().optional() });

export function encode<T>({ version }: StoredFormat<T>, data: T): string {
  return JSON.stringify({ version, data });
}

export function decode<T>(format: StoredFormat<T>, text: string | null): Decoded<T> {
  if (text === null) return { status: "absent", data: null };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return { status: "newer", data: null };
    return { status: "ok", data: format.schema.parse(data) };
  } catch {
    return { status: "corrupt", data: null };
  }
}
