import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

function runStationsCommand(...words) {
  const output = execFileSync("npm", ["run", "-s", "stations", "--", ...words], {
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  return output
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

test("with no text it prints more than 15,000 stations with tides", () => {
  const count = runStationsCommand().filter(({ gauge }) => gauge).length;
  assert.ok(count > 15_000, `count is ${count}`);
});

test("with several words it prints the best match first", () => {
  assert.equal(runStationsCommand("portsmouth", "uk")[0].id, "portsmouth-gb");
});

test("with no match it prints nothing", () => {
  assert.deepEqual(runStationsCommand("qwxzzz"), []);
});
