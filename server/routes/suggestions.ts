import type { FastifyInstance } from "fastify";
import { suggestionSchema } from "@/suggestionSchema";
import { fromDatabase } from "../http/errors";
import { parseInput } from "../http/input";
import type { SuggestionInbox } from "../stores";

/** Suggestions are written to disk, so they get a much smaller allowance than reads. */
const READS_PER_SUGGESTION = 30;

export function addSuggestionsRoute(
  app: FastifyInstance,
  inbox: SuggestionInbox,
  readsPerMinute: number,
): void {
  const rateLimit = { max: Math.ceil(readsPerMinute / READS_PER_SUGGESTION) };

  app.post("/suggestions", { config: { rateLimit } }, async (request, reply) => {
    const suggestion = parseInput(suggestionSchema, request.body);
    await fromDatabase(inbox.add(suggestion));
    return reply.code(201).send({ id: suggestion.id });
  });
}
