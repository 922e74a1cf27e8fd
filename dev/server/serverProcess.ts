import { spawn } from "node:child_process";
import { once } from "node:events";
import packageJson from "../../package.json";

/** The Node arguments of `npm run server`. */
export const PRODUCTION_SERVER_ARGS = packageJson.scripts.server
  .replace("exec node ", "")
  .split(" ");

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM, and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Runs Node with `nodeArgs` and a free loopback port, and resolves once the server prints its URL.
 * Rejects with the exit code and stderr if the process exits first.
 */
export function startServerProcess(
  nodeArgs: readonly string[],
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArgs, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...environment },
  });
  const exitCode = once(child, "close").then(([code]) => code);
  const stop = (): Promise<number | null> => {
    child.kill("SIGTERM");
    return exitCode;
  };

  return new Promise((resolve, reject) => {
    let stderr = "";
    child.stderr.on("data", (chunk) => (stderr += chunk));
    child.stdout.on("data", (chunk) => {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk)?.[0];
      if (url && child.pid) resolve({ url, pid: child.pid, stop });
    });
    exitCode.then(
      (code) => reject(new Error(`${nodeArgs.at(-1)} exited with code ${code}: ${stderr}`)),
      reject,
    );
  });
}
