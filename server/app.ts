import cors from "@fastify/cors";
import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { fastify, LogController, type FastifyInstance, type FastifyServerOptions } from "fastify";
import { MINUTE, SECOND } from "@/time";
import { HttpError, MAX_BODY_KB, sendError } from "./http/errors";
import { createReplyCache } from "./http/replyCache";
import { addForecastRoute } from "./routes/forecast";
import { addHealthRoute } from "./routes/health";
import { addSuggestionsRoute } from "./routes/suggestions";
import { addTidesRoute } from "./routes/tides";
import type { ServerSettings } from "./settings";
import type { ModelStore, SuggestionInbox } from "./stores";

const REPLY_CACHE_BYTES = 64 * 1024 * 1024;

export interface AppParts {
  models: ModelStore;
  inbox: SuggestionInbox;
  now: () => number;
  settings: ServerSettings;
  logger: FastifyServerOptions["logger"];
}

/** The whole API, not yet listening. */
export async function createApp(parts: AppParts): Promise<FastifyInstance> {
  const { models, inbox, now, settings, logger } = parts;
  const app = fastify({
    logger,
    // An address beside a station id would record where someone goes.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendError,
  });
  app.removeContentTypeParser("text/plain");
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(({ method }) => {
    throw new HttpError(404, `The API has no ${method} call at this path.`);
  });

  await app.register(helmet);
  // The data is public and there are no cookies, so any page may call the API.
  await app.register(cors, { origin: "*" });
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE,
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, `Too many requests. Try again in ${after}.`),
  });
  await app.register(etag);

  const replyCache = createReplyCache(REPLY_CACHE_BYTES);
  addTidesRoute(app, replyCache);
  addForecastRoute(app, replyCache, models, now);
  addSuggestionsRoute(app, inbox, settings.rateLimitPerMinute);
  addHealthRoute(app, models, now);
  return app;
}
