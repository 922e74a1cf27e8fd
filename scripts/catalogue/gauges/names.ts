// Most TICON gauge names derive from file names, and have lost spaces, accents and letters.
import { capitalised } from "@/text";
import { corrections } from "../corrections";
import { expandDigraphs, toComparisonKey } from "../names";
import type { Town } from "../towns/loadTowns";
import { isOfficial, type GaugeRecord } from "./records";

/** Networks, instruments and territories appended to the place name. */
const SUFFIX_PATTERN =
  /( (2|Sjov|USCGS|CG|SSN|Radar|Flotador|Nivel CBS|Vigicrues|OPW Station|NMCI|Unreferenced|Gro|Yuc|RJ|PR|Pq|Wash|Antarctica|Azores|Hawaii|Cape Verde))+$/;
const ABBREVIATIONS: Record<string, string> = { Hbr: "Harbour", Is: "Island", Sta: "Station" };
/** Names that identify a place only under their heading in NOAA's printed tables. */
const GENERIC_NAME_PATTERNS = [
  /^([\d.]+ |U\.S\. |Hwy|Rt\.|Route|State Road|I-\d|A1A|Daymark|Channel Marker)/,
  /^((Highway|Railroad) )?Bridge$/,
  /^(North|South|East|West) (End|Side|Entrance)$/,
  /^(USCG Station|Entrance)$/,
];
const STATE_ABBREVIATION_PATTERN = /^[\w.]{1,5}\.$/;
const MIN_PREFIX_LENGTH = 4;

function cleanName(record: GaugeRecord): string {
  // The names of the cco provider are shuffled among its gauges, but its ids are correct.
  const nameFromId = /^ticon\/(\w+)-.*-cco$/
    .exec(record.id)?.[1]
    .split("_")
    .map(capitalised)
    .join(" ");
  const name = nameFromId ?? record.name;
  return (isOfficial(record) ? name : name.replace(SUFFIX_PATTERN, ""))
    .replace(/\b(Hbr|Is|Sta)$/, (abbreviation) => ABBREVIATIONS[abbreviation])
    .replace(/ (Aux?|D[aio]|Del|Et) | D'/g, (particle) => particle.toLowerCase());
}

/** Keys for `name` with its accented letters folded, expanded to digraphs, and deleted. */
function getAsciiKeys(name: string): string[] {
  return [name, expandDigraphs(name), name.replace(/[^ -~]/g, "")].map(toComparisonKey);
}

export function isTownName(town: Town, name: string): boolean {
  const key = toComparisonKey(name);
  return (
    // The suffix "ko" is Japanese for port.
    getAsciiKeys(town.name).some((townKey) => key === townKey || key === `${townKey}ko`) ||
    town.alternateNames.some((alternate) => toComparisonKey(alternate) === key)
  );
}

/** "Göteborg Torshamnen" for "Goteborg Torshamnen". Undefined if `townName` is not a prefix. */
function applyTownSpelling(gaugeName: string, townName: string): string | undefined {
  const words = gaugeName.split(" ");
  const townKeys = getAsciiKeys(townName).filter((key) => key.length >= MIN_PREFIX_LENGTH);
  for (let wordCount = 1; wordCount <= words.length; wordCount++) {
    const prefix = words.slice(0, wordCount).join(" ");
    if (townKeys.includes(toComparisonKey(prefix)))
      return [townName, ...words.slice(wordCount)].join(" ");
  }
  return undefined;
}

export function startsWithTownName(gaugeName: string, townName: string): boolean {
  return applyTownSpelling(gaugeName, townName) !== undefined;
}

/** NOAA's description of the gauge's location, such as "White Street Pier". */
function getQualifier({ context, context_derived }: GaugeRecord): string | undefined {
  if (context_derived) return undefined;
  return context
    ?.split(" · ")
    .filter((part) => !STATE_ABBREVIATION_PATTERN.test(part))
    .slice(0, 2)
    .join(", ");
}

/** `isAmbiguous` means that a nearby gauge has the same name in the tide database. */
export function getGaugeName(
  record: GaugeRecord,
  nearbyTownNames: readonly string[],
  isAmbiguous: boolean,
): string {
  const correctedName =
    corrections.gaugeNames.get(record.id) ?? corrections.gaugeNames.get(record.name);
  if (correctedName) return correctedName;

  const name = cleanName(record);
  if (!name.includes("(")) {
    const isGeneric = GENERIC_NAME_PATTERNS.some((pattern) => pattern.test(name));
    const qualifier = getQualifier(record);
    if (qualifier && (isGeneric || isAmbiguous)) return `${name} (${qualifier})`;
    if (isGeneric && nearbyTownNames.length > 0) return `${name} (near ${nearbyTownNames[0]})`;
  }
  return nearbyTownNames.map((townName) => applyTownSpelling(name, townName)).find(Boolean) ?? name;
}
