import { renderHook } from "@testing-library/react-native";
import { useForecast } from "@/forecast/hooks/useForecast";
import { useTides } from "@/forecast/hooks/useTides";
import { log } from "@/log";
import { changeSettings, useSettings } from "@/settings/hooks/useSettings";
import {
  addFavourite,
  knownFavouriteIds,
  moveFavourite,
  removeFavourite,
} from "@/stations/hooks/useFavourites";
import { writeDraft } from "@/suggestions/hooks/useDraft";
import { useQueue } from "@/suggestions/hooks/useQueue";
import { submitDraft } from "@/suggestions/outbox";
import { HOUR } from "@/time";
import { createFakeStorage } from "./support/fakeStorage";
import { forecastReply, NOW, testStation } from "./support/replies";
import { startData } from "./support/startData";
import { pass, perform } from "./support/timing";

jest.useFakeTimers();
jest.spyOn(log, "warn").mockImplementation();

const YEAR_END = "2028-01-31";
const settings = () => renderHook(useSettings).result.current;

async function visit(id: string, lastDate = "2027-02-05") {
  const station = testStation({ id });
  const { result, unmount } = renderHook(() => ({
    forecastReceivedAt: useForecast(station).receivedAt,
    tidesUntil: useTides(station, "2027-01-06", lastDate).data?.lastDate,
  }));
  await pass();
  unmount();
  return result.current;
}

async function usedStorage() {
  const { storage } = await startData();
  ["a", "b"].forEach(addFavourite);
  changeSettings({ speedUnit: "kn" });
  await visit("a");
  return storage;
}

test("with 50 favourites and 150 other stations opened, only old forecasts go", async () => {
  const { storage, forecasts, suggestions } = await startData();
  suggestions.send.mockRejectedValue(new Error("Refused."));
  writeDraft("Please add my beach.");
  await submitDraft();
  const swell = { height_m: 1.25, period_s: 12.5, dir_deg: 275 };
  const hour = { swells: [swell, swell, swell], windSea: swell, pressure_hpa: 1012.5 };
  forecasts.forecast.mockResolvedValue(forecastReply(testStation(), { hour }));
  changeSettings({ speedUnit: "kn" });
  const favourites = Array.from({ length: 50 }, (_, index) => `favourite-${index}`);
  for (const id of favourites) {
    addFavourite(id);
    moveFavourite(id, 0);
    await visit(id, YEAR_END);
  }
  for (let index = 0; index < 150; index++) await visit(`other-${index}`);
  expect(storage.bytes("cache:")).toBeLessThanOrEqual(4_500_000);

  await startData({ storage, online: false });
  expect(knownFavouriteIds()).toEqual([...favourites].reverse());
  expect(settings().speedUnit).toBe("kn");
  expect(renderHook(useQueue).result.current).toMatchObject([
    { text: "Please add my beach.", status: "queued" },
  ]);
  for (const id of favourites) {
    expect(await visit(id, YEAR_END)).toEqual({ forecastReceivedAt: NOW, tidesUntil: YEAR_END });
  }
  expect((await visit("other-0")).forecastReceivedAt).toBeNull();
  expect((await visit("other-149")).forecastReceivedAt).toBe(NOW);
});

test.each([
  ["one write fails", (write, failing) => write === failing],
  ["every write fails from one on", (write, failing) => write >= failing],
])("when %s, for each in turn, a restart finds the old state or the new", async (_, fails) => {
  const before = Object.fromEntries((await usedStorage()).items);
  const WRITES = 8;
  for (let failing = 1; failing <= WRITES + 1; failing++) {
    const storage = createFakeStorage(before);
    let writes = 0;
    storage.intercept = (operation) => {
      if (operation === "write" && fails(++writes, failing)) throw new Error("Disk I/O error");
    };
    await startData({ storage, now: NOW + HOUR });
    await perform(() => addFavourite("c"));
    await perform(() => moveFavourite("c", 0));
    await perform(() => removeFavourite("b"));
    await perform(() => changeSettings({ speedUnit: "ms" }));
    await visit("a", YEAR_END);
    if (failing > WRITES) expect(writes).toBe(WRITES);

    storage.mend();
    await startData({ storage, online: false });
    const { forecastReceivedAt, tidesUntil } = await visit("a", YEAR_END);
    expect(["ab", "abc", "cab", "ca"]).toContain(knownFavouriteIds().join(""));
    expect(["kn", "ms"]).toContain(settings().speedUnit);
    expect([NOW, NOW + HOUR]).toContain(forecastReceivedAt);
    expect(["2027-02-28", YEAR_END]).toContain(tidesUntil);
  }
});

test("a corrupt record costs only itself", async () => {
  const storage = await usedStorage();
  storage.items.set("settings", '{"version":1,"da');
  await startData({ storage, online: false });
  expect(settings().speedUnit).toBe("kmh");
  expect(storage.items.get("settings:corrupt")).toBe('{"version":1,"da');
  expect(knownFavouriteIds()).toEqual(["a", "b"]);
  expect((await visit("a")).forecastReceivedAt).toBe(NOW);
});
