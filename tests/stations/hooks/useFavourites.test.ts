import { renderHook } from "@testing-library/react-native";
import {
  addFavourite,
  knownFavouriteIds,
  MAX_FAVOURITES,
  moveFavourite,
  removeFavourite,
  useFavouriteIds,
  useIsFavourite,
} from "@/stations/hooks/useFavourites";
import { STORAGE_PATIENCE } from "@/storage";
import { startData } from "../../support/startData";
import { held, pass, perform } from "../../support/timing";

jest.useFakeTimers();

async function startWith(ids: string[]) {
  const fake = await startData();
  await perform(() => ids.forEach(addFavourite));
  return fake;
}

test("starring and removing reach every reader", async () => {
  await startData();
  const { result } = renderHook(() => [useFavouriteIds(), useIsFavourite("a")]);
  await perform(() => ["a", "b", "a"].forEach(addFavourite));
  expect(result.current).toEqual([["a", "b"], true]);
  await perform(() => removeFavourite("a"));
  expect(result.current).toEqual([["b"], false]);
});

test("a new order shows, and survives a restart", async () => {
  const { storage } = await startWith(["a", "b", "c"]);
  const { result, rerender } = renderHook(useFavouriteIds);
  rerender({});
  await perform(() => moveFavourite("b", 0));
  expect(result.current).toEqual(["b", "a", "c"]);
  await perform(() => moveFavourite("a", 2));
  await startData({ storage });
  expect(knownFavouriteIds()).toEqual(["b", "c", "a"]);
});

test("undo puts a station back in its place, once", async () => {
  await startWith(["a", "b", "c"]);
  const undo = removeFavourite("b");
  addFavourite("d");
  undo();
  undo();
  expect(knownFavouriteIds()).toEqual(["a", "b", "c", "d"]);
});

test("the 51st is refused, also by way of undo", async () => {
  await startWith(Array.from({ length: MAX_FAVOURITES }, (_, index) => `station-${index}`));
  expect(addFavourite("one-more")).toBe("full");
  const undo = removeFavourite("station-3");
  expect(addFavourite("one-more")).toBe("added");
  undo();
  expect(knownFavouriteIds()).toHaveLength(50);
});

test("a station starred during a slow first read joins the stored ones", async () => {
  const { storage } = await startWith(["a", "b"]);
  const slow = held();
  storage.intercept = () => slow.promise;
  await Promise.all([startData({ storage }), pass(STORAGE_PATIENCE)]);
  expect(knownFavouriteIds()).toBeNull();
  ["c", "a"].forEach(addFavourite);
  await perform(slow.release);
  await startData({ storage });
  expect(knownFavouriteIds()).toEqual(["a", "b", "c"]);
});
