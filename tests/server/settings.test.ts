import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../../server/settings";

const DEFAULTS = { host: "127.0.0.1", port: 4780, rateLimitPerMinute: 600, trustedProxies: [] };

test("by default the server listens on loopback, limits rates and trusts no proxy", () => {
  assert.deepEqual(readSettings({}), DEFAULTS);
});

test("a blank variable counts as unset", () => {
  assert.deepEqual(readSettings({ HOST: "", PORT: " ", TRUSTED_PROXIES: "" }), DEFAULTS);
});

test("a carriage return from a Windows env file is ignored", () => {
  assert.equal(readSettings({ HOST: "0.0.0.0\r" }).host, "0.0.0.0");
});

test("TRUSTED_PROXIES is a list of addresses and ranges", () => {
  const { trustedProxies } = readSettings({ TRUSTED_PROXIES: " 10.0.0.0/8 , ::1" });
  assert.deepEqual(trustedProxies, ["10.0.0.0/8", "::1"]);
});

for (const [name, value] of [
  ["PORT", "http"],
  ["PORT", "70000"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["RATE_LIMIT_PER_MINUTE", "1.000"],
  ["TRUSTED_PROXIES", "true"],
]) {
  test(`${name}=${value} is rejected by name`, () => {
    assert.throws(() => readSettings({ [name]: value }), new RegExp(`${name} must be`));
  });
}
