import { z } from "zod";

const partSchema = z.object({ receivedAt: z.number(), columns: z.unknown() });
export const partsSchema = z.record(z.string(), partSchema.optional());

/** What is fetched and replaced as one: a forecast, or a month of tides. */
export type Part = z.infer<typeof partSchema>;
export type Parts = Readonly<z.infer<typeof partsSchema>>;

type PartReader<T> = (part: Part | undefined) => T | null;

/** Does the work when a part is first used, and gives the same result from then on. */
export function oncePerPart<T>(work: (part: Part) => T | null): PartReader<T> {
  const results = new WeakMap<Part, T | null>();
  return (part) => {
    if (!part) return null;
    if (!results.has(part)) results.set(part, work(part));
    return results.get(part) ?? null;
  };
}

/** A damaged part reads as a missing one. */
export function checkedColumns<Columns>(schema: z.ZodType<Columns>): PartReader<Columns> {
  // Keeping zod's copy as well would double the cache's memory.
  return oncePerPart(({ columns }) =>
    schema.safeParse(columns).success ? (columns as Columns) : null,
  );
}
