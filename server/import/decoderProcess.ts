// The entry point of each child process that decoders.ts starts.
import workerpool from "workerpool";
import { decodeCoordinates, decodeField } from "./grib/decode";
import { scanFile } from "./scanFile";

const tasks = { scanFile, decodeField, decodeCoordinates };
export type DecoderTasks = typeof tasks;

workerpool.worker(tasks);
