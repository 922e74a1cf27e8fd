import { z } from "zod";
import type { Station } from "@/station";
import { findStation } from "@/stations/catalogue";
import { HttpError } from "./errors";

const FIRST_YEAR = 2000;
const LAST_YEAR = 2050;

export interface StationRoute {
  Params: { id: string };
}

export const dateParameter = z.iso
  .date("Give a real date as YYYY-MM-DD.")
  .refine(
    (date) => date >= `${FIRST_YEAR}-01-01` && date <= `${LAST_YEAR}-12-31`,
    `Give a date in the years ${FIRST_YEAR} to ${LAST_YEAR}.`,
  );

/** Refuses bad input with a 400 that names the first field at fault. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new HttpError(400, `${path.join(".") || "body"}: ${message}`);
}

export function requireStation(id: string): Station {
  const station = findStation(id);
  if (!station) throw new HttpError(404, `There is no station with the id ${JSON.stringify(id)}.`);
  return station;
}
