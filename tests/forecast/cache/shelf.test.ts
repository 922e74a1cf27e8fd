import { createShelf, entryKey } from "@/forecast/cache/shelf";
import { log } from "@/log";
import { addFavourite } from "@/stations/hooks/useFavourites";
import type { FakeStorage } from "../../support/fakeStorage";
import { startData } from "../../support/startData";

jest.useFakeTimers();
jest.spyOn(log, "warn").mockImplementation();

const MEGABYTE = "x".repeat(1_000_000);
const key = (id: string) => entryKey("forecast", id);
const kept = (storage: FakeStorage) =>
  [..."abcde"].filter((id) => storage.items.has(key(id))).join("");

async function fullShelf() {
  const { storage } = await startData();
  const shelf = createShelf(storage);
  await Promise.all([..."abcd"].map((id) => shelf.write(key(id), MEGABYTE)));
  return { storage, shelf };
}

test("the station saved longest ago goes first, unless it is a favourite", async () => {
  const { storage, shelf } = await fullShelf();
  addFavourite("a");
  await shelf.write(entryKey("tides", "b"), "{}");
  await createShelf(storage).write(key("e"), MEGABYTE);
  expect(kept(storage)).toBe("abde");
});

test("sizes count bytes, not characters", async () => {
  const { storage, shelf } = await fullShelf();
  await shelf.write(key("e"), "ø".repeat(300_000));
  expect(kept(storage)).toBe("bcde");
});

test("entries are still counted when the ledger is damaged", async () => {
  const { storage } = await fullShelf();
  storage.items.set("cache-ledger", "{");
  await createShelf(storage).write(key("e"), MEGABYTE);
  expect(kept(storage)).toBe("bcde");
});

test("when only favourites are left, the new entry is refused", async () => {
  const { storage, shelf } = await fullShelf();
  [..."abcd"].forEach(addFavourite);
  await expect(shelf.write(key("e"), MEGABYTE)).rejects.toThrow("full");
  expect(kept(storage)).toBe("abcd");
});

test("nothing is evicted while the favourites are unread", async () => {
  const { storage, shelf } = await fullShelf();
  storage.fail("read", "favourites");
  await startData({ storage });
  await expect(shelf.write(key("e"), MEGABYTE)).rejects.toThrow("full");
  expect(kept(storage)).toBe("abcd");
});
