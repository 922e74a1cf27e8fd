import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

const ENCODINGS = ["br", "gzip", "identity"] as const;
type Encoding = (typeof ENCODINGS)[number];

/** Roughly what the cache and the runtime spend on an entry, beyond its key and its body. */
const ENTRY_OVERHEAD_BYTES = 400;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

export interface ReplyCache {
  /** Whether `key` is cached in the encoding that the request would get. */
  has(request: FastifyRequest, key: string): boolean;
  /** Sends what `build` returns as JSON. Calls with the same key share one build. */
  send(
    reply: FastifyReply,
    key: string,
    build: () => object | Promise<object>,
  ): Promise<FastifyReply>;
}

function chooseEncoding(request: FastifyRequest): Encoding {
  return negotiate(request.headers["accept-encoding"] ?? "", [...ENCODINGS]) ?? "identity";
}

async function encode(json: string, encoding: Encoding): Promise<Buffer> {
  if (encoding === "br") return promisify(brotliCompress)(json, BROTLI_OPTIONS);
  return encoding === "gzip" ? promisify(gzip)(json) : Buffer.from(json);
}

/** Node hands out slices of larger buffers, which a cache would keep alive uncounted. */
function exactCopy(bytes: Buffer): Buffer {
  return Buffer.from(new Uint8Array(bytes).buffer);
}

/** Keeps replies as they go on the wire, so a warm request neither serialises nor compresses. */
export function createReplyCache(maxBytes: number): SendCached {
  const bodies = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: maxBytes,
    sizeCalculation: (body, key) => body.length + key.length + ENTRY_OVERHEAD_BYTES,
    fetchMethod: (_key, _stale, { context: buildBody }) => buildBody(),
    // A reply that is evicted while it is being built must still reach its caller.
    ignoreFetchAbort: true,
  });

  return {
    has: (request, key) => bodies.has(`${chooseEncoding(request)} ${key}`),
    async send(reply, key, build) {
      const encoding = chooseEncoding(reply.request);
      const body = await bodies.forceFetch(`${encoding} ${key}`, {
        context: async () => exactCopy(await encode(JSON.stringify(await build()), encoding)),
      });
      if (encoding !== "identity") reply.header("content-encoding", encoding);
      return reply
        .type("application/json; charset=utf-8")
        .headers({ "cache-control": "no-cache", vary: "accept-encoding" })
        .send(body);
    },
  };
}
