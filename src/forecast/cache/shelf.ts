import pLimit from "p-limit";
import { z } from "zod";
import type { KeyValueStorage } from "@/services";
import { knownFavouriteIds } from "@/stations/hooks/useFavourites";
import { decode, encode } from "@/storageFormat";

/** Android allows 6 MB in all, and the user's own records must always fit. */
const BUDGET_BYTES = 4_500_000;

const ENTRY_PREFIX = "cache:";
const LEDGER_KEY = "cache-ledger";
const ledgerFormat = { version: 1, schema: z.array(z.tuple([z.string(), z.int()])) };

/** The size of each entry in bytes, by key, the least recently saved first. */
type Ledger = Map<string, number>;

/** The cache's share of storage. A write makes room for itself, never at a favourite's cost. */
export interface Shelf {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
}

export function entryKey(kind: string, stationId: string): string {
  return `${ENTRY_PREFIX}${kind}:${stationId}`;
}

const stationOf = (key: string): string => key.slice(key.lastIndexOf(":") + 1);
const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

/** Storage has the last word, so a lost or outdated ledger leaves no entry uncounted. */
async function readLedger(storage: KeyValueStorage): Promise<Ledger> {
  const keys = new Set(await storage.getAllKeys());
  const listed = new Map(decode(ledgerFormat, await storage.getItem(LEDGER_KEY)).data);
  const ledger: Ledger = new Map();
  for (const key of keys) {
    if (!key.startsWith(ENTRY_PREFIX) || listed.has(key)) continue;
    ledger.set(key, bytesOf((await storage.getItem(key)) ?? ""));
  }
  for (const [key, bytes] of listed) if (keys.has(key)) ledger.set(key, bytes);
  return ledger;
}

function keysToEvict(ledger: Ledger, key: string, bytes: number): string[] {
  const others = [...ledger].filter(([other]) => other !== key);
  let excess = others.reduce((sum, [, size]) => sum + size, bytes) - BUDGET_BYTES;
  const favourites = knownFavouriteIds();
  const evicted: string[] = [];
  for (const [other, size] of others) {
    if (excess <= 0 || !favourites) break;
    if (stationOf(other) === stationOf(key) || favourites.includes(stationOf(other))) continue;
    evicted.push(other);
    excess -= size;
  }
  if (excess > 0) throw new Error("The cache is full.");
  return evicted;
}

function markAsNewest(ledger: Ledger, stationId: string): void {
  for (const [key, bytes] of [...ledger]) {
    if (stationOf(key) !== stationId) continue;
    ledger.delete(key);
    ledger.set(key, bytes);
  }
}

export function createShelf(storage: KeyValueStorage): Shelf {
  const inTurn = pLimit(1);
  let ledger: Ledger | undefined;

  async function write(key: string, text: string): Promise<void> {
    ledger ??= await readLedger(storage);
    const bytes = bytesOf(text);
    for (const evicted of keysToEvict(ledger, key, bytes)) {
      await storage.removeItem(evicted);
      ledger.delete(evicted);
    }
    await storage.setItem(key, text);
    markAsNewest(ledger.set(key, bytes), stationOf(key));
    await storage.setItem(LEDGER_KEY, encode(ledgerFormat, [...ledger]));
  }

  return { read: (key) => storage.getItem(key), write: (key, text) => inTurn(write, key, text) };
}
