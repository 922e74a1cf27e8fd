import { spawn } from "node:child_process";
import { once } from "node:events";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM, and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Runs the script at `entryPath` on a free loopback port, and resolves once it prints its URL.
 * Rejects with the exit code and stderr if the process exits first.
 */
export function startServerProcess(
  entryPath: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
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
      (code) => reject(new Error(`${entryPath} exited with code ${code}: ${stderr}`)),
      reject,
    );
  });
}
