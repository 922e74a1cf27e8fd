/** The value that occurs most often, and of equals the first. */
export function commonest<T>(values: readonly T[]): T | undefined {
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.indexOf(Math.max(...counts))];
}
