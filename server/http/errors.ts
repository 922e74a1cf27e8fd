import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export const MAX_BODY_KB = 16;

/** A refusal whose message is meant for the caller. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const FRAMEWORK_REFUSALS: Record<string, [status: number, message: string]> = {
  FST_ERR_BAD_URL: [400, "The path has broken percent-encoding."],
  FST_ERR_MAX_PARAM_LENGTH: [404, "There is no station with so long an id."],
  FST_ERR_CTP_BODY_TOO_LARGE: [413, `The body is larger than ${MAX_BODY_KB} KB.`],
  FST_ERR_CTP_EMPTY_JSON_BODY: [400, "The body is empty."],
  FST_ERR_CTP_INVALID_JSON_BODY: [400, "The body is not valid JSON."],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: [400, "The Content-Type must be application/json."],
};

/** Awaits a call to a store, and turns its failure into a 503. */
export async function fromDatabase<T>(call: Promise<T>): Promise<T> {
  try {
    return await call;
  } catch (cause) {
    throw new HttpError(503, "The database is not available. Try again shortly.", { cause });
  }
}

/** One line for the log. PostgreSQL's other error fields can quote the row, so they stay out. */
export function failureReason(failure: unknown): string {
  const { message, code } = failure as NodeJS.ErrnoException;
  // A name that resolves to several addresses fails with a code and no message.
  return message || String(code);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, message] = FRAMEWORK_REFUSALS[error.code] ?? [error.statusCode, error.message];
  if (status === undefined || status === 500) {
    request.log.error({ err: error, url: request.url }, "A request failed");
    reply.code(500).send({ message: "Something went wrong on the server." });
    return;
  }
  if (error.cause) request.log.error({ reason: failureReason(error.cause) }, message);
  reply.code(status).send({ message });
}
