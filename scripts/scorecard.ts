import { readdirSync } from "node:fs";

/** One measured line of `npm run verify` or `npm run bench`. */
export interface Figure {
  name: string;
  measured: string;
  target?: { text: string; met: boolean };
}

/** Nearest rank; `fraction` is 0.5 for the median. */
export function percentile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.max(0, Math.ceil(fraction * sorted.length) - 1)];
}

function figureLine({ name, measured, target }: Figure): string {
  const verdict = target ? `  [${target.met ? "met" : "MISSED"}: ${target.text}]` : "";
  return `  ${name}: ${measured}${verdict}`;
}

/**
 * Calls the default export of each `NAME<suffix>` file in a folder, or of the named ones, and prints
 * the figures that it returns. Resolves with the number of missed targets.
 */
export async function runScorecard(
  folder: URL,
  suffix: string,
  wanted: readonly string[],
  argument?: string,
): Promise<number> {
  const parts = readdirSync(folder)
    .filter((file) => file.endsWith(suffix))
    .map((file) => file.slice(0, -suffix.length));
  const unknown = wanted.find((name) => !parts.includes(name));
  if (unknown) {
    console.error(`There is no part named "${unknown}". Choose from: ${parts.join(", ")}.`);
    process.exit(2);
  }

  let missed = 0;
  for (const name of wanted.length > 0 ? wanted : parts) {
    console.log(name);
    const part = await import(new URL(name + suffix, folder).href);
    const figures: Figure[] = await part.default(argument);
    for (const figure of figures) console.log(figureLine(figure));
    missed += figures.filter((figure) => figure.target?.met === false).length;
  }
  return missed;
}
