import { z } from "zod";

export const MIN_SUGGESTION_LENGTH = 10;
export const MAX_SUGGESTION_LENGTH = 2000;

/** Counts code points after trimming, so an emoji is one character. */
export function suggestionLength(text: string): number {
  return Array.from(text.trim()).length;
}

export const suggestionTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => suggestionLength(text) >= MIN_SUGGESTION_LENGTH,
    `Write at least ${MIN_SUGGESTION_LENGTH} characters.`,
  )
  .refine(
    (text) => suggestionLength(text) <= MAX_SUGGESTION_LENGTH,
    `Keep it to ${MAX_SUGGESTION_LENGTH} characters.`,
  )
  // PostgreSQL cannot store it.
  .refine((text) => !text.includes("\0"), "Remove the NUL character from the text.");

export const suggestionSchema = z.object({
  id: z.uuid(),
  category: z.enum(["data", "interface", "other"]),
  text: suggestionTextSchema,
  createdAt: z.iso.datetime({ offset: true }),
});

export type Suggestion = z.infer<typeof suggestionSchema>;
