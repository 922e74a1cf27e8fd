import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { fastify } from "fastify";
import { createReplyCache } from "../../../server/http/replyCache";
import { createTestApp, FORECAST_PATH, TIDES_PATH } from "../support/testApp";

const TWO_REPLIES_BYTES = 10_000;

/** Serves about 4 KB at /KEY from a cache of `maxBytes`. Each build awaits `onBuild(key)`. */
function createCachedApp(maxBytes, onBuild = () => {}) {
  const cache = createReplyCache(maxBytes);
  return fastify().get("/:key", ({ params: { key } }, reply) =>
    cache.send(reply, key, async () => {
      await onBuild(key);
      return { key, padding: "x".repeat(4000) };
    }),
  );
}

test("the least recently used reply is evicted when the byte limit is exceeded", async () => {
  const builtKeys = [];
  const app = createCachedApp(TWO_REPLIES_BYTES, (key) => builtKeys.push(key));

  for (const key of ["a", "b", "a", "c", "a", "b"]) await app.inject(`/${key}`);

  assert.deepEqual(builtKeys, ["a", "b", "c", "b"]);
});

test("a reply larger than the cache is still sent", async () => {
  const app = createCachedApp(1000);

  assert.equal((await app.inject("/a")).json().key, "a");
});

test("a reply is still sent if the cache overflows while it is being built", async () => {
  const events = new EventEmitter();
  const released = once(events, "release");
  const app = createCachedApp(TWO_REPLIES_BYTES, (key) => key === "slow" && released);

  const slowReply = app.inject("/slow").then((response) => response.json());
  for (const key of ["a", "b", "c", "d"]) await app.inject(`/${key}`);
  events.emit("release");

  assert.equal((await slowReply).key, "slow");
});

for (const [acceptEncoding, expectedEncoding, decode] of [
  ["gzip, deflate, br", "br", brotliDecompressSync],
  ["gzip", "gzip", gunzipSync],
  ["br;q=0, gzip", "gzip", gunzipSync],
  ["zstd", undefined, (body) => body],
]) {
  test(`Accept-Encoding "${acceptEncoding}" gets ${expectedEncoding ?? "no encoding"}`, async () => {
    const { app } = await createTestApp();
    const headers = { "accept-encoding": acceptEncoding };

    const response = await app.inject({ url: TIDES_PATH, headers });

    assert.equal(response.headers["content-encoding"], expectedEncoding);
    assert.equal(response.headers.vary, "accept-encoding");
    assert.equal(decode(response.rawPayload).toString(), (await app.inject(TIDES_PATH)).body);
  });
}

test("a compressed forecast is at most 25 KB", async () => {
  const { app } = await createTestApp();

  const response = await app.inject({ url: FORECAST_PATH, headers: { "accept-encoding": "br" } });

  assert.equal(response.statusCode, 200);
  assert.ok(response.rawPayload.length <= 25_000, `${response.rawPayload.length} bytes`);
});

test("a matching If-None-Match gets 304", async () => {
  const { app } = await createTestApp();
  const { etag } = (await app.inject(TIDES_PATH)).headers;

  const response = await app.inject({ url: TIDES_PATH, headers: { "if-none-match": etag } });

  assert.equal(response.statusCode, 304);
});
