// ecCodes runs in child processes: not every build is thread-safe, and a damaged file can crash it.
import { statSync } from "node:fs";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import workerpool from "workerpool";
import type { DecoderTasks } from "./decoderProcess";
import { FIELD_RULES } from "./fieldTable";
import type { Coordinates } from "./grib/decode";
import { eccodes } from "./grib/eccodes";
import type { ModelField, Scan } from "./scanFile";

/** Each worker process uses about 150 MB. */
const MAX_WORKERS = 4;
/** Below this much input, starting another worker takes longer than it saves. */
const INPUT_BYTES_PER_WORKER = 3_000_000;

export interface Decoders {
  scan(path: string): Promise<Scan>;
  /** In the stored unit, at `nodes` or at every node. NaN where there is no value. */
  values(field: ModelField, nodes?: Int32Array): Promise<Float64Array>;
  coordinates(field: ModelField): Promise<Coordinates | null>;
  stop(): Promise<void>;
}

/** Throws if ecCodes is not installed. */
export function startDecoders(files: readonly string[]): Decoders {
  eccodes();
  const inputBytes = files.reduce((sum, path) => sum + statSync(path).size, 0);
  const usefulWorkerCount = 1 + Math.floor(inputBytes / INPUT_BYTES_PER_WORKER);
  const pool = workerpool.pool(fileURLToPath(new URL("decoderProcess.ts", import.meta.url)), {
    workerType: "process",
    maxWorkers: Math.min(usefulWorkerCount, availableParallelism(), MAX_WORKERS),
    forkOpts: { execArgv: ["--import", "tsx"], serialization: "advanced" },
  });

  async function run<Name extends keyof DecoderTasks>(
    path: string,
    task: Name,
    ...parameters: Parameters<DecoderTasks[Name]>
  ): Promise<ReturnType<DecoderTasks[Name]>> {
    try {
      return await pool.exec<DecoderTasks[Name]>(task, parameters);
    } catch (error) {
      const cause =
        error instanceof workerpool.TerminateError
          ? "ecCodes stopped while reading it: either it is damaged or memory ran out"
          : (error as Error).message;
      throw new Error(`${path}: ${cause}.`);
    }
  }

  return {
    scan: (path) => run(path, "scanFile", path),
    async values({ name, rule, address, end }, nodes) {
      const { values, lowest, highest } = await run(address.path, "decodeField", address, nodes);
      const { possible, symbol, toStored } = FIELD_RULES[rule].unit;
      if (lowest < possible[0] || highest > possible[1]) {
        const worst = Number((lowest < possible[0] ? lowest : highest).toPrecision(5));
        throw new Error(
          `${address.path}: ${name} at hour ${end} has an impossible value, ${worst} ${symbol}.`,
        );
      }
      for (let index = 0; index < values.length; index++) values[index] = toStored(values[index]);
      return values;
    },
    coordinates: ({ address }) => run(address.path, "decodeCoordinates", address),
    async stop() {
      await pool.terminate(true);
    },
  };
}
