/** Makes a value when it is first asked for, which keeps the work out of the app's start. */
export function once<T>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}
