import { renderHook } from "@testing-library/react-native";
import { z } from "zod";
import { log } from "@/log";
import { installServices } from "@/services";
import { defineRecord, STORAGE_PATIENCE, useSaveFailed } from "@/storage";
import { MINUTE } from "@/time";
import { createFakeServices } from "./support/fakeServices";
import { createFakeStorage, type FakeStorage } from "./support/fakeStorage";
import { held, pass, perform } from "./support/timing";

jest.useFakeTimers();
jest.spyOn(log, "warn").mockImplementation();

const record = defineRecord({
  key: "list",
  version: 1,
  schema: z.array(z.string()),
  initial: () => [],
});
const append = (item: string) => record.change((list) => [...list, item]);
const stored = (data: unknown, version = 1) => JSON.stringify({ version, data });

function launch(storage: FakeStorage) {
  installServices(createFakeServices({ storage }));
  return record.load();
}

test("a first run starts from the initial value and writes nothing", async () => {
  const storage = createFakeStorage();
  await launch(storage);
  expect(record.value()).toEqual([]);
  expect(storage.items.size).toBe(0);
});

test("a change shows at once and survives a restart", async () => {
  const storage = createFakeStorage();
  await launch(storage);
  const saving = append("a");
  expect(record.value()).toEqual(["a"]);
  expect(await saving).toBe(true);
  await launch(storage);
  expect(record.value()).toEqual(["a"]);
});

test("a slow write is not overtaken by a later one", async () => {
  const storage = createFakeStorage();
  await launch(storage);
  const slow = held();
  storage.intercept = () => slow.promise;
  await perform(() => append("a"));
  storage.mend();
  await perform(() => append("b"));
  await perform(slow.release);
  expect(storage.items.get("list")).toBe(stored(["a", "b"]));
});

test("a failed save is shown, keeps the stored value and is retried until it works", async () => {
  const storage = createFakeStorage({ list: stored(["a"]) });
  await launch(storage);
  const saveFailed = renderHook(useSaveFailed).result;
  storage.fail("write");
  await perform(() => append("b"));
  await pass(10 * MINUTE);
  expect(saveFailed.current).toBe(true);
  expect(record.value()).toEqual(["a", "b"]);
  expect(storage.items.get("list")).toBe(stored(["a"]));

  storage.mend();
  await pass(MINUTE);
  expect(saveFailed.current).toBe(false);
  expect(storage.items.get("list")).toBe(stored(["a", "b"]));
});

test("a slow first read does not hold up the launch, and changes made meanwhile join its data", async () => {
  const storage = createFakeStorage({ list: stored(["a"]) });
  const slow = held();
  storage.intercept = (operation) => operation === "read" && slow.promise;
  const launched = jest.fn();
  void launch(storage).then(launched);
  await pass(STORAGE_PATIENCE);
  expect(launched).toHaveBeenCalled();

  await perform(() => append("b"));
  expect(storage.items.get("list")).toBe(stored(["a"]));
  await perform(slow.release);
  expect(record.value()).toEqual(["a", "b"]);
  expect(storage.items.get("list")).toBe(stored(["a", "b"]));
});

test("a save that storage never answers is shown as failed until it does", async () => {
  const storage = createFakeStorage();
  await launch(storage);
  const saveFailed = renderHook(useSaveFailed).result;
  const stuck = held();
  storage.intercept = () => stuck.promise;
  await perform(() => append("a"));
  expect(saveFailed.current).toBe(false);
  await pass(STORAGE_PATIENCE);
  expect(saveFailed.current).toBe(true);
  await perform(stuck.release);
  expect(saveFailed.current).toBe(false);
});

test("after a failed first read, nothing is written until a read works", async () => {
  const storage = createFakeStorage({ list: stored(["a"]) });
  storage.fail("read");
  await launch(storage);
  expect(await append("b")).toBe(false);
  expect(storage.items.get("list")).toBe(stored(["a"]));

  storage.mend();
  await pass(MINUTE);
  expect(record.value()).toEqual(["a", "b"]);
  expect(storage.items.get("list")).toBe(stored(["a", "b"]));
});

test.each(['{"version":1,"data":["a', "", "null", '["a"]', stored([1])])(
  "the corrupt record %j is kept aside",
  async (text) => {
    const storage = createFakeStorage({ list: text });
    await launch(storage);
    await append("b");
    expect(Object.fromEntries(storage.items)).toEqual({
      list: stored(["b"]),
      "list:corrupt": text,
    });
  },
);

test("a corrupt record that cannot be kept aside is not written over", async () => {
  const storage = createFakeStorage({ list: "{" });
  storage.fail("write", "list:corrupt");
  await launch(storage);
  expect(await append("b")).toBe(false);
  expect(storage.items.get("list")).toBe("{");
});

test("a record from a newer version is left alone, and changes count as unsaved", async () => {
  const newer = stored({ entries: ["a"] }, 2);
  const storage = createFakeStorage({ list: newer });
  await launch(storage);
  const saveFailed = renderHook(useSaveFailed).result;
  expect(saveFailed.current).toBe(false);
  await perform(() => append("b"));
  await pass(10 * MINUTE);
  expect(record.value()).toEqual(["b"]);
  expect(saveFailed.current).toBe(true);
  expect(Object.fromEntries(storage.items)).toEqual({ list: newer });
});
