// Exports the production entry point for iOS and Android, and fails if either bundle contains
// server or development code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { LOCAL_EXPO } from "../dev/expoEnvironment";

const PLATFORMS = ["ios", "android"];
// Source maps list each module by its path relative to the project root.
const ENTRY_PATH = "/index.ts";
const FORBIDDEN_PATH_PATTERN = /^\/(dev|server|scripts|tests)\/|\/@neaps\//;

function exportBundles(outputDirectory: string): void {
  const options = ["--no-bytecode", "--source-maps", "--output-dir", outputDirectory];
  execFileSync("npx", ["expo", "export", ...options], {
    cwd: path.join(import.meta.dirname, ".."),
    env: { ...process.env, ...LOCAL_EXPO, EXPO_PUBLIC_API_URL: "https://foreshore.invalid" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function validateBundle(outputDirectory: string, platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`The ${platform} source map does not list the entry point ${ENTRY_PATH}.`);
  }
  const forbiddenPaths = sources.filter((source) => FORBIDDEN_PATH_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains forbidden modules:\n${forbiddenPaths.join("\n")}`,
    );
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or server/.`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "foreshore-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) validateBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
