import { APOSTROPHES, fold } from "@/stations/fold";

const DIGRAPHS: Record<string, string> = { ä: "ae", å: "aa", ö: "oe", ø: "oe", ü: "ue" };

/** What a user may type in place of a word of a name. */
const SYNONYMS = new Map([
  ["saint", ["st"]],
  ["st", ["saint"]],
  ["sainte", ["ste", "saint", "st"]],
  ["ste", ["sainte", "saint", "st"]],
  ["sankt", ["saint", "st"]],
  ["sint", ["saint", "st"]],
  ["fort", ["ft"]],
  ["ft", ["fort"]],
  ["mount", ["mt"]],
  ["mt", ["mount"]],
]);

/** "luebeck" for "Lübeck", as typed on a keyboard without the letter. */
export function expandDigraphs(name: string): string {
  return name.toLowerCase().replace(/[äåöøü]/g, (letter) => DIGRAPHS[letter]);
}

function expandSynonyms(key: string): string[] {
  const words = key.split(" ");
  // The last word is skipped, because a final "St" means Street.
  return words
    .slice(0, -1)
    .flatMap((word, index) =>
      (SYNONYMS.get(word) ?? []).map((synonym) => words.with(index, synonym).join(" ")),
    );
}

/** The distinct folded forms in which users type `names`. */
export function toSearchKeys(names: readonly string[]): string[] {
  const keys = names
    // A bilingual name, such as "Donostia / San Sebastián", is also found by each part.
    .flatMap((name) => [name, ...name.split("/")])
    .flatMap((name) => [name, name.replace(APOSTROPHES, " "), expandDigraphs(name)])
    .map(fold)
    .filter((key) => key !== "");
  return [...new Set([...keys, ...keys.flatMap(expandSynonyms)])];
}

/** Equal for two spellings of one name, such as "St. John's" and "Saint Johns". */
export function toComparisonKey(name: string): string {
  return fold(name)
    .replace(/\b(sainte?|ste|sankt|sint)\b/g, "st")
    .replaceAll(" ", "");
}

/** "San Francisco" for "San Francisco (Golden Gate)". */
export function stripQualifier(name: string): string {
  return name.replace(/ \(.*/, "");
}
