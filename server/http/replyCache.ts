import { createHash } from "node:crypto";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

const ENCODINGS = ["br", "gzip", "identity"] as const;
type Encoding = (typeof ENCODINGS)[number];

/** Roughly what the cache and the runtime spend on an entry, beyond its key and its body. */
const ENTRY_OVERHEAD_BYTES = 400;
const BROTLI_OPTIONS = {
  params: {
    [constants.BROTLI_PARAM_QUALITY]: 5,
    // A 256 KB window holds the largest reply. The default of 4 MB only costs memory.
    [constants.BROTLI_PARAM_LGWIN]: 18,
  },
};

interface CacheEntry {
  body: Buffer;
  etag: string;
}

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

/** Synchronous, because compressing on the thread pool costs more CPU time and memory. */
function encodeBody(json: string, encoding: Encoding): Buffer {
  if (encoding === "br") return brotliCompressSync(json, BROTLI_OPTIONS);
  return encoding === "gzip" ? gzipSync(json) : Buffer.from(json);
}

function createEntry(payload: object, encoding: Encoding): CacheEntry {
  const bytes = encodeBody(JSON.stringify(payload), encoding);
  return {
    // Node returns slices of larger buffers, which the cache would keep alive uncounted.
    body: Buffer.from(new Uint8Array(bytes).buffer),
    etag: `"${createHash("sha1").update(bytes).digest("base64")}"`,
  };
}

/** Keeps replies as they go on the wire, so a warm request neither serialises nor compresses. */
export function createReplyCache(maxBytes: number): ReplyCache {
  const entries = new LRUCache<string, CacheEntry, () => Promise<CacheEntry>>({
    maxSize: maxBytes,
    sizeCalculation: ({ body }, key) => body.length + key.length + ENTRY_OVERHEAD_BYTES,
    fetchMethod: (_key, _stale, { context: buildEntry }) => buildEntry(),
    // A reply that is evicted while it is being built must still reach its caller.
    ignoreFetchAbort: true,
  });

  return {
    has: (request, key) => entries.has(`${chooseEncoding(request)} ${key}`),
    async send(reply, key, build) {
      const encoding = chooseEncoding(reply.request);
      const { body, etag } = await entries.forceFetch(`${encoding} ${key}`, {
        context: async () => createEntry(await build(), encoding),
      });
      if (encoding !== "identity") reply.header("content-encoding", encoding);
      return reply
        .type("application/json; charset=utf-8")
        .headers({ "cache-control": "no-cache", vary: "accept-encoding", etag })
        .send(body);
    },
  };
}
