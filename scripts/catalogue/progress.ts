import { SingleBar } from "cli-progress";

export function mapWithProgress<Item, Result>(
  label: string,
  items: readonly Item[],
  transform: (item: Item) => Result,
): Result[] {
  const bar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    stream: process.stdout,
    noTTYOutput: true,
  });
  bar.start(items.length, 0);
  const results = items.map((item) => {
    const result = transform(item);
    bar.increment();
    return result;
  });
  bar.stop();
  return results;
}
