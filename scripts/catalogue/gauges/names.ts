// Most TICON gauge names derive from file names, and have lost spaces, accents and letters.
import { capitalised } from "@/text";
import { corrections } from "../corrections";
import { expandDigraphs, toComparisonKey } from "../names";
import type { Town } from "../towns/loadTowns";
import { isOfficial, type GaugeRecord } from "./records";

/** Networks, instruments and territories appended to the place name. */
const SUFFIX_PATTERN =
  /( (2|Sjov|USCGS|CG|SSN|Radar|Flotador|Nivel CBS|Vigicrues|OPW Station|NMCI|Unreferenced|Gro|Yuc|RJ|PR|Pq|Wash|Antarctica|Azores|Hawaii|Cape Verde))+$/;
const WORD_SPELLINGS = new Map([
  ["Bahia", "Bahía"],
  ["Hbr", "Harbour"],
  ["Ile", "Île"],
  ["Iles", "Îles"],
  ["Is", "Island"],
  ["Riviere", "Rivière"],
  ["Sta", "Station"],
]);
/** Names that identify a place only under their heading in NOAA's printed tables. */
const GENERIC_NAME_PATTERNS = [
  /^([\d.]+ |U\.S\. |Hwy|Rt\.|Route|State Road|I-\d|A1A|Daymark|Channel Marker)/,
  /^((Highway|Railroad) )?Bridge$/,
  /^(North|South|East|West) (End|Side|Entrance)$/,
  /^(USCG Station|Entrance)$/,
];
const STATE_ABBREVIATION_PATTERN = /^[\w.]{1,5}\.$/;
const MIN_PREFIX_LENGTH = 4;

function applyProviderRules({ id, name }: GaugeRecord): string {
  // These names are shuffled among the provider's gauges, but the ids are correct.
  if (id.endsWith("-cco")) return id.split(/[/-]/)[1].split("_").map(capitalised).join(" ");
  // "Town Islet", with the accents lost from the islet.
  if (id.endsWith("-fmi")) return name.split(" ")[0];
  // "ko" is Japanese for port.
  if (id.endsWith("-jodc_pahb")) return name.replace(/ko$/, "");
  return name.replace(SUFFIX_PATTERN, "");
}

function cleanName(record: GaugeRecord): string {
  if (isOfficial(record) && record.country_code === "US") return record.name;
  return applyProviderRules(record)
    .replace(/\p{L}+/gu, (word) => WORD_SPELLINGS.get(word) ?? word)
    .replace(/ (Aux?|D[aio]|Del|Et) | D'/g, (particle) => particle.toLowerCase());
}

/** Keys for `name` with its accented letters folded, expanded to digraphs, and deleted. */
function getAsciiKeys(name: string): string[] {
  return [name, expandDigraphs(name), name.replace(/[^ -~]/g, "")].map(toComparisonKey);
}

export function isPrimaryTownName(town: Town, name: string): boolean {
  return [town.name, ...town.aliases].flatMap(getAsciiKeys).includes(toComparisonKey(name));
}

/** Also matches the town's names in other languages. */
export function isTownName(town: Town, name: string): boolean {
  const key = toComparisonKey(name);
  return (
    isPrimaryTownName(town, name) ||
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

/** The display name. It gets a qualifier in parentheses if it is generic or `isAmbiguous`. */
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
