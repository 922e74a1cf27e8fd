import type { KeyValueStorage } from "@/services";

type Operation = "read" | "write" | "remove" | "list";

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Runs before each operation. Throw to fail it, or return a promise to hold it up. */
  intercept: (operation: Operation, key: string) => unknown;
  /** Fails every such operation, or those on one key, until `mend`. */
  fail(operation: Operation, key?: string): void;
  mend(): void;
  bytes(keyPrefix?: string): number;
}

const ANDROID_ENTRY_BYTES = 2_000_000;
const ANDROID_TOTAL_BYTES = 6_000_000;

/** In-memory storage with Android's limits. */
export function createFakeStorage(initial: Record<string, string> = {}): FakeStorage {
  const items = new Map(Object.entries(initial));
  const storage: FakeStorage = {
    items,
    intercept: () => undefined,
    fail(failing, failingKey) {
      storage.intercept = (operation, key) => {
        if (operation === failing && key === (failingKey ?? key)) throw new Error("Disk I/O error");
      };
    },
    mend() {
      storage.intercept = () => undefined;
    },
    bytes: (keyPrefix = "") =>
      [...items]
        .filter(([key]) => key.startsWith(keyPrefix))
        .reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0),
    async getItem(key) {
      await storage.intercept("read", key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      await storage.intercept("write", key);
      // Stored JSON is nearly all ASCII, and counting true bytes on each write is slow.
      let total = value.length;
      for (const [other, text] of items) if (other !== key) total += text.length;
      if (value.length > ANDROID_ENTRY_BYTES || total > ANDROID_TOTAL_BYTES) {
        throw new Error("Database or disk is full");
      }
      items.set(key, value);
    },
    async removeItem(key) {
      await storage.intercept("remove", key);
      items.delete(key);
    },
    async getAllKeys() {
      await storage.intercept("list", "");
      return [...items.keys()];
    },
  };
  return storage;
}
