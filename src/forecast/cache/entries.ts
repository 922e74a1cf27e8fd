import { proxy, ref } from "valtio";
import { withDeadline } from "@/deadline";
import { partsSchema, type Parts } from "@/forecast/cache/parts";
import { createShelf, entryKey, type Shelf } from "@/forecast/cache/shelf";
import { log } from "@/log";
import { services } from "@/services";
import { STORAGE_PATIENCE } from "@/storage";
import { decode, encode } from "@/storageFormat";

const entryFormat = { version: 1, schema: partsSchema };

interface EntryState {
  parts: Parts;
  /** The first read has ended, or has taken too long to wait for. */
  opened: boolean;
  /** The request under way for each part. */
  requests: Record<string, Promise<void> | undefined>;
  /** Why each part's last request failed. */
  failures: Record<string, { message: string; at: number } | undefined>;
}

/** One station's forecast, or its tides, in memory and under one key in storage. */
export interface Entry {
  state: EntryState;
  /** Reads storage once. Later calls make up for a read or a save that failed. */
  open(): Promise<void>;
  add(parts: Parts): void;
}

function createEntry(shelf: Shelf, key: string): Entry {
  const state = proxy<EntryState>({
    parts: ref<Parts>({}),
    opened: false,
    requests: {},
    failures: {},
  });
  let reading: Promise<void> | undefined;
  let unsaved = false;

  async function read(): Promise<void> {
    try {
      const stored = decode(entryFormat, await shelf.read(key)).data;
      if (stored) state.parts = ref({ ...stored, ...state.parts });
    } catch (error) {
      log.warn(`Could not read ${key}:`, error);
      reading = undefined;
    }
  }

  async function save(): Promise<void> {
    unsaved = false;
    try {
      // Months that a slow or failed read left unseen must not be written over.
      await (reading ??= read());
      await shelf.write(key, encode(entryFormat, state.parts));
    } catch (error) {
      log.warn(`Could not save ${key}:`, error);
      unsaved = true;
    }
  }

  return {
    state,
    async open() {
      reading ??= read();
      await withDeadline(reading, STORAGE_PATIENCE, () => undefined);
      state.opened = true;
      if (unsaved) void save();
    },
    add(parts) {
      state.parts = ref({ ...state.parts, ...parts });
      void save();
    },
  };
}

let cache: { shelf: Shelf; entries: Map<string, Entry> } | undefined;

/** Call it at launch. It reads nothing: each entry is read when it is first wanted. */
export function openCache(): void {
  cache = { shelf: createShelf(services().storage), entries: new Map() };
}

export function entryFor(kind: "forecast" | "tides", stationId: string): Entry {
  if (!cache) throw new Error("The app has not opened its cache.");
  const key = entryKey(kind, stationId);
  const entry = cache.entries.get(key) ?? createEntry(cache.shelf, key);
  cache.entries.set(key, entry);
  return entry;
}
