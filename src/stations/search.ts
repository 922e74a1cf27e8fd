import packed from "@/assets/data/stations.json";
import type { Station } from "@/station";
import { stationAt } from "@/stations/catalogue";
import { fold } from "@/stations/fold";
import { indexLines, type LineIndex } from "@/stations/lineIndex";
import { once } from "@/stations/once";

/** Longer than any name with its region and country. */
const MAX_QUERY_LENGTH = 200;
const MIN_FRAGMENT_LENGTH = 3;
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

const names = once(() => indexKeys(packed.searchKeys, " |"));
const areas = once(() => indexKeys(packed.areaKeys, " "));
const unspacedNames = once(() => indexLines(packed.searchKeys.split(" ").join("")));

const areaLine = (row: number): string => areas().lines[packed.areaIndexes[row]];

function* rowsInAreas(needle: string): Generator<number> {
  const wanted = new Uint8Array(areas().lines.length);
  for (const area of areas().containing(needle)) wanted[area] = 1;
  if (!wanted.includes(1)) return;
  const { areaIndexes } = packed;
  for (let row = 0; row < areaIndexes.length; row++) if (wanted[areaIndexes[row]]) yield row;
}

function* namedIn(name: string[], areaWords: string[]): Generator<number> {
  for (const row of names().containing(`| ${name.join(" ")} |`)) {
    if (areaWords.every((word) => areaLine(row).includes(` ${word} `))) yield row;
  }
}

/** "portsmouth uk" and "uk portsmouth". */
function* nameBesideArea(words: string[]): Generator<number> {
  for (let cut = words.length - 1; cut > 0; cut--) {
    yield* namedIn(words.slice(0, cut), words.slice(cut));
    yield* namedIn(words.slice(-cut), words.slice(0, -cut));
  }
}

/** Each word starts a word of the name or of the area, in any order. */
function* everyWord(words: string[]): Generator<number> {
  const needles = words.map((word) => ` ${word}`).sort((a, b) => b.length - a.length);
  for (const rows of [names().containing(needles[0]), rowsInAreas(needles[0])]) {
    for (const row of rows) {
      const [name, area] = [names().lines[row], areaLine(row)];
      if (needles.every((needle) => name.includes(needle) || area.includes(needle))) yield row;
    }
  }
}

/** Best match first. Rows are in order of fame, so each kind of match needs no sorting. */
function* matchingRows(query: string): Generator<number> {
  const words = query.split(" ");
  yield* names().containing(`| ${query} |`);
  yield* rowsInAreas(`| ${query} |`);
  yield* nameBesideArea(words);
  yield* names().containing(`| ${query}`);
  yield* everyWord(words);
  if (query.length >= MIN_FRAGMENT_LENGTH) yield* unspacedNames().containing(words.join(""));
}

function findRows(query: string, limit: number): number[] {
  if (query === "") return [];
  const rows = new Set<number>();
  for (const row of matchingRows(query)) {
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
