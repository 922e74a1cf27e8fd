import { resolve } from "node:path";
import { SingleBar } from "cli-progress";
import { allStations } from "@/stations/catalogue";
import { harmless, withDatabase } from "../command";
import { failureReason } from "../http/errors";
import { importModels, type Progress } from "./importModels";
import { summaryText } from "./summary";

const USAGE = "Name GRIB2 files, or folders of them: npm run import -- PATH...";

const names = process.argv.slice(2);
if (names.length === 0 || names.some((name) => name === "" || name.startsWith("-"))) {
  console.error(USAGE);
  process.exit(2);
}
// npm runs scripts in the project's folder, wherever the command was typed.
const paths = names.map((name) => resolve(process.env.INIT_CWD ?? "", name));

// It draws only on a terminal, so a scheduled import logs just its summary.
const bar = new SingleBar({
  format: "{stage} {bar} {value}/{total}",
  clearOnComplete: true,
  linewrap: true,
});
const progress: Progress = (stage, total) => {
  bar.stop();
  bar.start(total, 0, { stage });
  return (done = 1) => bar.increment(done);
};

try {
  const options = { stations: allStations(), now: Date.now(), progress };
  const summary = await withDatabase((db) => importModels(db, paths, options)).finally(() =>
    bar.stop(),
  );
  console.log(harmless(summaryText(summary)));
} catch (failure) {
  console.error(`${harmless(failureReason(failure))}\nNothing was imported.`);
  process.exitCode = 1;
}
