// Lists a file's fields from their headers, decoding none.
import { closeSync, openSync, readSync, statSync } from "node:fs";
import { FIELD_RULES, ruleFor, type FieldName, type FieldRule } from "./fieldTable";
import { readFields, type FieldAddress } from "./grib/gribFile";
import { gridHeaderOf, headerOf, type GridHeader, type Header } from "./grib/header";
import { modelName, NOAA } from "./modelNames";

export interface ModelField {
  name: FieldName;
  /** An index into FIELD_RULES. */
  rule: number;
  address: FieldAddress;
  model: string;
  run: number;
  start: number;
  end: number;
  grid: GridHeader;
}

/** A field that the operator may have meant to supply, and why it is not used. */
export interface Omission {
  path: string;
  reason: string;
}

export interface Scan {
  fields: ModelField[];
  omissions: Omission[];
  /** How many fields the app has no use for. */
  skipped: number;
}

const LAST_STEP = 24 * 60;
const MOST_NODES = 10_000_000;

function textAt(path: string, offset: number): string {
  const bytes = Buffer.alloc(64);
  const file = openSync(path, "r");
  const length = readSync(file, bytes, 0, bytes.length, offset);
  closeSync(file);
  return bytes.toString("utf8", 0, length).trim();
}

/** ecCodes passes over whatever is not GRIB, such as the answer to a download that failed. */
function refuseWebPage(path: string, offset: number): void {
  if (!textAt(path, offset).startsWith("<")) return;
  throw new Error(
    `${offset === 0 ? "it" : "part of it"} is an HTML or XML page, not GRIB2: its download probably failed`,
  );
}

function checkEnding(path: string, end: number): void {
  const { size } = statSync(path);
  if (size === 0) throw new Error("it is empty");
  refuseWebPage(path, end);
  // Cut within a message's first few bytes, a file reads as if it had ended before the message.
  const rest = textAt(path, end).slice(0, 4);
  if (rest !== "" && "GRIB".startsWith(rest)) throw new Error("it is truncated");
  if (end === 0)
    throw new Error("it is not a GRIB2 file; if it is compressed, decompress it first");
}

function timeFault({ statistic, run, start, end }: Header, rule: FieldRule): string | null {
  if (!rule.statistics.includes(statistic)) {
    const isUnknown = statistic === "unknown" || statistic === "instant";
    return isUnknown ? "its time window is unknown" : "it is a statistic that the app does not use";
  }
  const onTheHour = new Date(run).getUTCMinutes() === 0 && [start, end].every(Number.isInteger);
  if (!onTheHour) return "it is not for a whole hour";
  if (start < 0 || end > LAST_STEP) return `it is not within ${LAST_STEP} hours after its run`;
  return statistic !== "instant" && start === end ? "its time window is empty" : null;
}

/** Throws an error that says what is wrong with the file. */
export function scanFile(path: string): Scan {
  const scan: Scan = { fields: [], omissions: [], skipped: 0 };
  let readTo = 0;
  refuseWebPage(path, 0);
  for (const field of readFields(path)) {
    if (field.number("edition") === 1) throw new Error("it is GRIB1, and only GRIB2 can be read");
    readTo = field.end;
    refuseWebPage(path, readTo);

    const header = headerOf(field);
    const model = modelName(header);
    const rule = ruleFor(header);
    const fault = rule && timeFault(header, rule);
    if (!rule && header.centre === NOAA) {
      scan.skipped++;
    } else if (!rule) {
      scan.omissions.push({
        path,
        reason: `${model} fields with codes that the import does not know`,
      });
    } else if (fault) {
      scan.omissions.push({ path, reason: `${rule.name}, because ${fault}` });
    } else if (field.number("numberOfDataPoints") > MOST_NODES) {
      throw new Error(`its grid has more than ${MOST_NODES} nodes`);
    } else {
      const { run, end } = header;
      // The strongest gust of a window stands for the hour at its end.
      const start = header.statistic === "maximum" ? end : header.start;
      const known = { name: rule.name, rule: FIELD_RULES.indexOf(rule), model, run, start, end };
      scan.fields.push({ ...known, address: field.address, grid: gridHeaderOf(field) });
    }
  }
  checkEnding(path, readTo);
  if (scan.fields.length + scan.omissions.length === 0) {
    throw new Error("it has no usable field; docs/running-a-server.md lists the fields to supply");
  }
  return scan;
}
