// Builds the dev entry into dev/dist, for the browser tests, benchmarks and screenshots.
import { execFileSync } from "node:child_process";
import { LOCAL_EXPO } from "./expoEnvironment";

execFileSync("npx", ["expo", "export", "--platform", "web", ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  env: { ...process.env, ...LOCAL_EXPO, EXPO_PUBLIC_API_URL: "" },
  stdio: ["ignore", "ignore", "inherit"],
});
