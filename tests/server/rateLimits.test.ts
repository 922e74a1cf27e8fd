import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestApp, postSuggestion, TIDES_PATH } from "./support/testApp";

const MAX_ATTEMPTS = 1000;
const DEFAULT_LIMITS = { environment: { RATE_LIMIT_PER_MINUTE: undefined } };

/** The number of requests answered before the first 429. `sendRequest` receives their index. */
async function countAllowedRequests(sendRequest) {
  for (let index = 0; index < MAX_ATTEMPTS; index++) {
    if ((await sendRequest(index)).statusCode === 429) return index;
  }
  assert.fail(`None of ${MAX_ATTEMPTS} requests got a 429.`);
}

const sendForwarded = (app, forwardedFor) =>
  app.inject({ url: TIDES_PATH, headers: { "x-forwarded-for": forwardedFor } });

test("by default an address gets 600 reads a minute, six refreshes of 50 favourites", async () => {
  const { app } = await createTestApp(DEFAULT_LIMITS);

  assert.equal(await countAllowedRequests(() => app.inject(TIDES_PATH)), 600);
});

test("by default an address gets 20 suggestions a minute", async () => {
  const { app } = await createTestApp(DEFAULT_LIMITS);

  assert.equal(await countAllowedRequests(() => postSuggestion(app)), 20);
});

test("a 429 says when to retry", async () => {
  const { app } = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: "1" } });
  await app.inject(TIDES_PATH);

  const response = await app.inject(TIDES_PATH);

  assert.match(response.json().message, /^Too many requests\. Try again in \d+ \w+\.$/);
  assert.ok(Number(response.headers["retry-after"]) > 0);
});

for (const TRUSTED_PROXIES of ["", "192.0.2.1"]) {
  test(`with TRUSTED_PROXIES="${TRUSTED_PROXIES}", loopback's X-Forwarded-For is ignored`, async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: "3", TRUSTED_PROXIES };
    const { app } = await createTestApp({ environment });

    assert.equal(
      await countAllowedRequests((index) => sendForwarded(app, `203.0.113.${index}`)),
      3,
    );
  });
}

test("behind a trusted proxy each client has its own limit", async () => {
  const environment = { RATE_LIMIT_PER_MINUTE: "3", TRUSTED_PROXIES: "127.0.0.0/8" };
  const { app } = await createTestApp({ environment });

  for (const clientAddress of ["203.0.113.1", "203.0.113.2"]) {
    // The proxy appends the address that it saw to any that the client claimed.
    const sendRequest = (index) => sendForwarded(app, `198.51.100.${index}, ${clientAddress}`);
    assert.equal(await countAllowedRequests(sendRequest), 3);
  }
});
