import packed from "@/assets/data/stations.json";
import type { Station } from "@/station";
import { stationAt, stationCount } from "@/stations/catalogue";
import { fold } from "@/stations/fold";
import { indexLines, type LineIndex } from "@/stations/lineIndex";
import { once } from "@/stations/once";

/** Longer than any name with its region and country. */
const MAX_QUERY_LENGTH = 200;
const MIN_FRAGMENT_LENGTH = 3;
/** A word's frequency is estimated from one row in this many. */
const SAMPLE_INTERVAL = 100;
/** Ignored when a query has no match, so that "croyde beach" finds Croyde. */
const GENERIC_WORDS = new Set(
  "bay beach harbor harbour marina pier plage playa port praia the tide tides".split(" "),
);

// Lines read "| lisbon | lisboa | ", so "| lis" starts a name, " lis" starts a word and
// "| lisbon |" is a whole name.
function indexKeys(keys: string, lineEnd: string): LineIndex {
  const spaced = keys.split("|").join(" | ").split("\n").join(`${lineEnd}\n| `);
  return indexLines(`| ${spaced}${lineEnd}`);
}

const getNameIndex = once(() => indexKeys(packed.searchKeys, " |"));
const getAreaIndex = once(() => indexKeys(packed.areaKeys, " "));
const getUnspacedNameIndex = once(() => indexLines(packed.searchKeys.split(" ").join("")));

const getAreaLine = (row: number): string => getAreaIndex().lines[packed.areaIndexes[row]];

const getRowsByArea = once(() => {
  const rowsByArea = getAreaIndex().lines.map((): number[] => []);
  packed.areaIndexes.forEach((area, row) => rowsByArea[area].push(row));
  return rowsByArea;
});

function* matchAreas(needle: string): Generator<number> {
  const rows = [...getAreaIndex().containing(needle)].flatMap((area) => getRowsByArea()[area]);
  yield* new Uint32Array(rows).sort();
}

function* matchNameInArea(nameWords: string[], areaWords: string[]): Generator<number> {
  const needles = areaWords.map((word) => ` ${word} `);
  // The area index is a quarter the size of the name index, so it is the cheaper one to rule out.
  if (needles.some((needle) => getAreaIndex().containing(needle).next().done)) return;
  for (const row of getNameIndex().containing(`| ${nameWords.join(" ")} |`)) {
    if (needles.every((needle) => getAreaLine(row).includes(needle))) yield row;
  }
}

/** "portsmouth uk" and "uk portsmouth". */
function* matchNameWithArea(words: string[]): Generator<number> {
  for (let splitIndex = words.length - 1; splitIndex > 0; splitIndex--) {
    yield* matchNameInArea(words.slice(0, splitIndex), words.slice(splitIndex));
    yield* matchNameInArea(words.slice(-splitIndex), words.slice(0, -splitIndex));
  }
}

function rowContains(row: number, needle: string): boolean {
  return getNameIndex().lines[row].includes(needle) || getAreaLine(row).includes(needle);
}

function countSampleMatches(needle: string): number {
  let matchCount = 0;
  for (let row = 0; row < stationCount(); row += SAMPLE_INTERVAL) {
    if (rowContains(row, needle)) matchCount++;
  }
  return matchCount;
}

/** Rarest first, so that the fewest rows are visited. */
function sortBySelectivity(needles: string[]): string[] {
  return needles
    .map((needle) => ({ needle, matchCount: countSampleMatches(needle) }))
    .sort((a, b) => a.matchCount - b.matchCount || b.needle.length - a.needle.length)
    .map(({ needle }) => needle);
}

/** Each word starts a word of the name or of the area, in any order. */
function* matchWordPrefixes(words: string[]): Generator<number> {
  const [rarest, ...others] = sortBySelectivity(words.map((word) => ` ${word}`));
  for (const rows of [getNameIndex().containing(rarest), matchAreas(rarest)]) {
    for (const row of rows) {
      if (others.every((needle) => rowContains(row, needle))) yield row;
    }
  }
}

/** Best match first. Rows are sorted by prominence, so each kind of match needs no sorting. */
function* matchRows(query: string): Generator<number> {
  const words = query.split(" ");
  yield* getNameIndex().containing(`| ${query} |`);
  yield* matchAreas(`| ${query} |`);
  yield* matchNameWithArea(words);
  yield* getNameIndex().containing(`| ${query}`);
  yield* matchWordPrefixes(words);
  if (query.length >= MIN_FRAGMENT_LENGTH) yield* getUnspacedNameIndex().containing(words.join(""));
}

function findRows(query: string, limit: number): number[] {
  if (query === "") return [];
  const rows = new Set<number>();
  for (const row of matchRows(query)) {
    if (rows.size >= limit) break;
    rows.add(row);
  }
  return [...rows];
}

function removeGenericWords(query: string): string {
  return query
    .split(" ")
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(" ");
}

/** Finds stations by name, region or country, however they are typed. */
export function searchStations(text: string, limit = 50): Station[] {
  if (text.length > MAX_QUERY_LENGTH) return [];
  const query = fold(text);
  const rows = findRows(query, limit);
  const fallbackQuery = removeGenericWords(query);
  if (rows.length > 0 || fallbackQuery === query) return rows.map(stationAt);
  return findRows(fallbackQuery, limit).map(stationAt);
}
