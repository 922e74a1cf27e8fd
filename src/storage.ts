import pLimit from "p-limit";
import { proxy, snapshot, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";
import { withDeadline } from "@/deadline";
import { log } from "@/log";
import { services, type Unsubscribe } from "@/services";
import { decode, encode, type StoredFormat } from "@/storageFormat";
import { MINUTE, SECOND } from "@/time";

/** How long the app waits for storage before it carries on without it. */
export const STORAGE_PATIENCE = 3 * SECOND;
const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = MINUTE;

type Edit<T> = (value: T) => T;

interface RecordDefinition<T> extends StoredFormat<T> {
  key: string;
  initial(): T;
}

export interface StoredRecord<T> {
  /** Call it at launch, before the rest. It never rejects, and waits only so long for a slow read. */
  load(): Promise<void>;
  value(): T;
  useValue(): T;
  /**
   * Shows the change at once, and resolves with whether it was saved. A failed save is retried.
   * `edit` must be pure: it runs again on the stored value if that is read later.
   */
  change(edit: Edit<T>): Promise<boolean>;
  /** False while `value()` only stands in for what is stored. */
  isRead(): boolean;
  onRead(listener: () => void): Unsubscribe;
}

const failedSaves = proxy<Record<string, boolean>>({});

/** True while any record holds a change that storage has not taken. */
export function useSaveFailed(): boolean {
  return Object.values(useSnapshot(failedSaves)).includes(true);
}

/** Rejects unless it is safe to write over what is stored. */
async function readRecord<T>(definition: RecordDefinition<T>): Promise<T> {
  const { storage } = services();
  const text = await storage.getItem(definition.key);
  if (text === null) return definition.initial();
  const stored = decode(definition, text);
  if (stored.status === "ok") return stored.data;
  if (stored.status === "newer") throw new Error("A newer version of the app wrote it.");
  await storage.setItem(`${definition.key}:corrupt`, text);
  return definition.initial();
}

/** A user's own data under one key: versioned, checked on reading and never written before that. */
export function defineRecord<T>(definition: RecordDefinition<T>): StoredRecord<T> {
  const { key } = definition;
  const state = proxy({ value: undefined as T, read: false });
  let unsaved: Edit<T>[] = [];
  let inTurn = pLimit(1);
  let retryAfter = FIRST_RETRY;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function readThenSave(): Promise<void> {
    if (!state.read) {
      const stored = await readRecord(definition);
      state.value = unsaved.reduce<T>((value, edit) => edit(value), stored);
      state.read = true;
    }
    const saving = unsaved.length;
    if (saving === 0) return;
    await services().storage.setItem(key, encode(definition, state.value));
    unsaved = unsaved.slice(saving);
  }

  async function synchronise(): Promise<boolean> {
    try {
      await inTurn(readThenSave);
      failedSaves[key] = false;
      retryAfter = FIRST_RETRY;
      return true;
    } catch (error) {
      log.warn(`Could not read or save ${key}:`, error);
      failedSaves[key] = unsaved.length > 0;
      clearTimeout(retry);
      retry = setTimeout(synchronise, retryAfter);
      retryAfter = Math.min(2 * retryAfter, SLOWEST_RETRY);
      return false;
    }
  }

  return {
    async load() {
      clearTimeout(retry);
      unsaved = [];
      inTurn = pLimit(1);
      failedSaves[key] = false;
      state.value = definition.initial();
      state.read = false;
      await withDeadline(synchronise(), STORAGE_PATIENCE, () => false);
    },
    value: () => snapshot(state).value as T,
    useValue: () => useSnapshot(state, { sync: true }).value as T,
    change(edit) {
      unsaved.push(edit);
      state.value = edit(state.value);
      return withDeadline(synchronise(), STORAGE_PATIENCE, () => {
        failedSaves[key] = true;
        return false;
      });
    },
    isRead: () => state.read,
    onRead: (listener) => subscribeKey(state, "read", (read) => read && listener(), true),
  };
}
