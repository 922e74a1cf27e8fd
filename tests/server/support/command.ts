import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

/** Starts an operator's command. `result` resolves when it exits. */
export function startCommand(entryPath, args, environment) {
  const child = spawn(process.execPath, ["--import", "tsx", entryPath, ...args], {
    env: { ...process.env, ...environment },
  });
  const result = Promise.all([once(child, "exit"), text(child.stdout), text(child.stderr)]).then(
    ([[exitCode], stdout, stderr]) => ({ exitCode, stdout, stderr }),
  );
  return { child, result };
}
