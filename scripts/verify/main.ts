import { existsSync } from "node:fs";
import { runScorecard } from "../scorecard";

const [referenceFolder, ...parts] = process.argv.slice(2);
if (!referenceFolder || !existsSync(referenceFolder)) {
  console.error("Name a folder of reference data: npm run verify -- DIR [part...]");
  process.exit(2);
}

const missed = await runScorecard(
  new URL(".", import.meta.url),
  ".check.ts",
  parts,
  referenceFolder,
);
console.log(`Targets missed: ${missed}`);
process.exitCode = missed > 0 ? 1 : 0;
