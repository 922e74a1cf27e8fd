/** The most frequent of `values`. A tie goes to the one that occurs first. */
export function findMode<Value>(values: readonly Value[]): Value | undefined {
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.indexOf(Math.max(...counts))];
}
