import { readdirSync, statSync } from "node:fs";
import { basename, join } from "node:path";

/** Hidden files, and the inventories and notes that sit beside model files. */
const NOT_A_MODEL_FILE = /^\.|\.(idx|index|json|md|txt|log)$/i;

function filesAt(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats?.isFile()) return [path];
  if (!stats?.isDirectory()) throw new Error(`${path}: there is no such file or folder.`);
  return readdirSync(path)
    .filter((name) => !NOT_A_MODEL_FILE.test(name))
    .flatMap((name) => filesAt(join(path, name)));
}

/** The files named, and those in the folders named at any depth, in order and each once. */
export function modelFiles(paths: readonly string[]): string[] {
  const files = paths.flatMap((path) => {
    const found = filesAt(path);
    if (found.length === 0) throw new Error(`${path}: the folder has no model files.`);
    // A shell pattern such as run/* also names the inventories.
    return found.filter((file) => !NOT_A_MODEL_FILE.test(basename(file)));
  });
  if (files.length === 0) throw new Error(`${paths.join(", ")}: not a model file.`);
  return [...new Set(files)].sort();
}

/**
 * Fields are found first and decoded later, so a file that is replaced in between would be misread.
 * Returns a function that throws if any has changed since this call.
 */
export function watchForChanges(files: readonly string[]): () => void {
  const stamp = (path: string): string => {
    const stats = statSync(path, { throwIfNoEntry: false });
    return `${stats?.ino} ${stats?.size} ${stats?.mtimeMs}`;
  };
  const stamps = files.map(stamp);
  return () => {
    const changed = files.find((path, index) => stamp(path) !== stamps[index]);
    if (changed) throw new Error(`${changed}: it changed during the import.`);
  };
}
