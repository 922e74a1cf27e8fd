// A fixture is what a release wrote on people's phones. Once that release is out, never edit it.
import { renderHook } from "@testing-library/react-native";
import { useForecast } from "@/forecast/hooks/useForecast";
import { useTides } from "@/forecast/hooks/useTides";
import { hourAt, seaHourAt } from "@/forecast/hours";
import { useSettings } from "@/settings/hooks/useSettings";
import { useFavouriteIds } from "@/stations/hooks/useFavourites";
import { useDraft } from "@/suggestions/hooks/useDraft";
import { useQueue } from "@/suggestions/hooks/useQueue";
import { HOUR } from "@/time";
import release1 from "./fixtures/storage-1.0.0.json";
import { createFakeStorage } from "./support/fakeStorage";
import { NOW, testStation } from "./support/replies";
import { startData } from "./support/startData";
import { pass } from "./support/timing";

jest.useFakeTimers();

async function settled<T>({ result }: { result: { current: T } }) {
  await pass();
  return result.current;
}

describe("what version 1.0.0 stored opens whole", () => {
  beforeEach(() => {
    const items = Object.entries(release1).map(([key, value]) => [key, JSON.stringify(value)]);
    return startData({ storage: createFakeStorage(Object.fromEntries(items)), online: false });
  });

  test("settings", async () => {
    expect(renderHook(useSettings).result.current).toMatchObject({
      heightUnit: "ft",
      speedUnit: "kn",
      pressureUnit: "mmHg",
      tempUnit: "F",
      clock24: false,
      lastStationId: "test-harbour",
      noticeDismissed: true,
      locationDenied: true,
    });
  });

  test("favourites", async () => {
    expect(renderHook(useFavouriteIds).result.current).toEqual(["test-harbour", "brest-fr"]);
  });

  test("the draft and the queue", async () => {
    expect(renderHook(useDraft).result.current).toMatchObject({
      category: "interface",
      text: "Half a ",
    });
    expect(renderHook(useQueue).result.current).toMatchObject(release1["suggestion-queue"].data);
  });

  test("a forecast", async () => {
    const { data, receivedAt } = await settled(renderHook(() => useForecast(testStation())));
    expect(receivedAt).toBe(NOW);
    expect(hourAt(data, NOW)).toMatchObject({
      temp_c: 18.2,
      swells: [{ height_m: 1.4, period_s: 9, dir_deg: 270 }],
      windSea: { height_m: 0.5, period_s: 4, dir_deg: 240 },
    });
    expect(seaHourAt(data, NOW).wind_kph).toBe(30);
  });

  test("tides", async () => {
    const { data } = await settled(
      renderHook(() => useTides(testStation(), "2027-01-01", "2027-01-31")),
    );
    expect(data).toMatchObject({ gauge: { name: "Test Harbour" }, lastDate: "2027-01-31" });
    expect(data.turns).toContainEqual({ time: NOW + 2 * HOUR, height_m: 4.4, type: "HIGH" });
  });
});
