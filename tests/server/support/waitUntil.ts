import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    assert.ok(Date.now() < deadline, `Timed out after ${TIMEOUT_MS} ms waiting for ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
