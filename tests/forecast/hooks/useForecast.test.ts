import { renderHook } from "@testing-library/react-native";
import { useForecast } from "@/forecast/hooks/useForecast";
import { hoursIn } from "@/forecast/hours";
import { log } from "@/log";
import { STORAGE_PATIENCE } from "@/storage";
import { calendarDay, dateAt, DAY, HOUR, MINUTE, SECOND } from "@/time";
import type { FakeOptions, FakeServices } from "../../support/fakeServices";
import { forecastReply, NOW, testForecast, testStation } from "../../support/replies";
import { startData } from "../../support/startData";
import { held, pass, perform } from "../../support/timing";

jest.useFakeTimers();
jest.spyOn(log, "warn").mockImplementation();

const station = testStation();
const KEY = `cache:forecast:${station.id}`;

async function watch(watched = station) {
  const states: string[] = [];
  const hook = renderHook(() => {
    const loaded = useForecast(watched);
    if (states.at(-1) !== loaded.state) states.push(loaded.state);
    return loaded;
  });
  await pass();
  return { ...hook, states };
}

async function restartWithCache(options?: FakeOptions) {
  const { storage } = await startData();
  await watch();
  return startData({ storage, ...options });
}

async function tickAt(fake: FakeServices, time: number) {
  fake.setNow(time);
  await pass(MINUTE);
}

describe("online", () => {
  test("goes straight from loading to fresh, and the data keeps its identity", async () => {
    const fake = await startData({ now: NOW + 40 * SECOND });
    const { result, states } = await watch();
    const { data } = result.current;
    expect(states).toEqual(["loading", "fresh"]);
    expect(data).toEqual(testForecast(station));
    expect(result.current).toMatchObject({ receivedAt: NOW + 40 * SECOND, fetching: false });
    await tickAt(fake, NOW + 5 * MINUTE);
    expect(result.current.data).toBe(data);
  });

  test("readers of a station share one request and one object", async () => {
    const fake = await startData();
    const { result } = renderHook(() => [useForecast(station), useForecast(station)]);
    await pass();
    expect(fake.forecasts.forecast).toHaveBeenCalledTimes(1);
    expect(result.current[0].data).toBe(result.current[1].data);
  });

  test("one station's update does not render another's readers", async () => {
    await startData();
    const reader = jest.fn(useForecast);
    renderHook(reader, { initialProps: station });
    await pass();
    reader.mockClear();
    await watch(testStation({ id: "elsewhere" }));
    expect(reader).not.toHaveBeenCalled();
  });

  test("a fresh cache makes no request until it is pulled", async () => {
    const fake = await restartWithCache({ now: NOW + 59 * MINUTE });
    const { result } = await watch();
    await perform(fake.foreground);
    expect(result.current.state).toBe("fresh");
    expect(fake.forecasts.forecast).not.toHaveBeenCalled();
    await perform(result.current.refresh);
    expect(result.current.receivedAt).toBe(NOW + 59 * MINUTE);
  });

  test("after an hour the data stays on show as stale while it is fetched again", async () => {
    const fake = await startData();
    const { result } = await watch();
    const { data } = result.current;
    const reply = held();
    fake.forecasts.forecast.mockReturnValue(reply.promise);
    await tickAt(fake, NOW + HOUR);
    expect(result.current).toMatchObject({ data, state: "stale", fetching: true });
    await perform(() => reply.release(forecastReply(station, { now: NOW + HOUR })));
    expect(result.current).toMatchObject({ state: "fresh", receivedAt: NOW + HOUR });
  });
});

describe("offline", () => {
  test("with no cache there is no data and no request, until the connection returns", async () => {
    const fake = await startData({ online: false });
    const { result } = await watch();
    await perform(result.current.refresh);
    await perform(fake.foreground);
    expect(result.current).toMatchObject({ data: null, state: "stale", error: null });
    expect(fake.forecasts.forecast).not.toHaveBeenCalled();
    await perform(() => fake.setOnline(true));
    expect(result.current.state).toBe("fresh");
  });

  test("loaded on Thursday evening, it gives Saturday's rows on Saturday", async () => {
    const thursday = Date.parse("2027-01-07T18:40+01:00");
    const { storage, forecasts } = await startData({ now: thursday });
    const hour = (time) => ({ temp_c: dateAt(time, station.timezone) === "2027-01-09" ? 9 : 0 });
    forecasts.forecast.mockResolvedValue(forecastReply(station, { now: thursday, hour }));
    await watch();

    await startData({ storage, now: "2027-01-09T06:00+01:00", online: false });
    const { data, state, receivedAt } = (await watch()).result.current;
    const today = hoursIn(data, calendarDay("2027-01-09", station.timezone));
    expect(today.map(({ temp_c }) => temp_c)).toEqual(Array(24).fill(9));
    expect([state, receivedAt]).toEqual(["stale", thursday]);
  });

  test.each([2 * MINUTE, 400 * DAY])(
    "a clock %i ms before the fetch makes it stale",
    async (back) => {
      await restartWithCache({ now: NOW - back, online: false });
      expect((await watch()).result.current).toMatchObject({ state: "stale", receivedAt: NOW });
    },
  );
});

describe("a failed call", () => {
  test("is not repeated by time passing, and Retry clears it", async () => {
    const fake = await startData();
    fake.forecasts.forecast.mockRejectedValueOnce(new Error("The server is down."));
    const { result } = await watch();
    await tickAt(fake, NOW + 3 * HOUR);
    expect(result.current).toMatchObject({
      data: null,
      state: "error",
      error: "The server is down.",
    });
    expect(fake.forecasts.forecast).toHaveBeenCalledTimes(1);
    await perform(result.current.refresh);
    expect(result.current).toMatchObject({ state: "fresh", error: null });
  });

  test("is repeated by a new reader only after a minute", async () => {
    const fake = await startData();
    fake.forecasts.forecast.mockRejectedValueOnce(new Error("The server is down."));
    await watch();
    expect((await watch()).states).toEqual(["error"]);
    await tickAt(fake, NOW + MINUTE);
    expect((await watch()).result.current.state).toBe("fresh");
  });

  test("is repeated once on return to the foreground, and once on reconnecting", async () => {
    const fake = await startData();
    fake.forecasts.forecast.mockRejectedValue(new Error("The server is down."));
    await watch();
    const { result } = await watch();
    await perform(fake.foreground);
    expect(fake.forecasts.forecast).toHaveBeenCalledTimes(2);
    await perform(() => fake.setOnline(false));
    expect(result.current).toMatchObject({ state: "stale", error: null });
    await perform(() => fake.setOnline(true));
    expect(fake.forecasts.forecast).toHaveBeenCalledTimes(3);
  });
});

describe("good data is not replaced", () => {
  const later = forecastReply(station, { now: NOW + 2 * HOUR, hour: { temp_c: -5 } });
  const withoutRow = (rows) => rows.filter((_, row) => row !== 30);

  test.each([
    ["a failure", () => Promise.reject(new Error("The server is down.")), "error"],
    ["a reply with no hours", async () => ({ ...later, hourly: [], sea: [] }), "error"],
    [
      "a reply that skips an hour",
      async () => ({ ...later, hourly: withoutRow(later.hourly), sea: withoutRow(later.sea) }),
      "error",
    ],
    [
      "an older reply that arrives later",
      async () => forecastReply(station, { now: NOW - HOUR, hour: { temp_c: -5 } }),
      "stale",
    ],
  ])("by %s", async (_, answer, state) => {
    const { forecasts, storage } = await restartWithCache({ now: NOW + 2 * HOUR });
    const stored = storage.items.get(KEY);
    forecasts.forecast.mockImplementation(answer);
    const { result } = await watch();
    expect(result.current).toMatchObject({ data: testForecast(station), state, receivedAt: NOW });
    expect(storage.items.get(KEY)).toBe(stored);
    expect(forecasts.forecast).toHaveBeenCalledTimes(1);
  });

  test("but a forecast dated in the future does not block later ones", async () => {
    const { forecasts } = await startData();
    forecasts.forecast.mockResolvedValueOnce({ ...later, fetchedAt: "2037-01-01T00:00:00Z" });
    const { result } = await watch();
    await perform(result.current.refresh);
    expect(result.current.data).toEqual(testForecast(station));
  });
});

describe("a faulty cache", () => {
  test.each([
    ["cut off", (text) => text.slice(0, 500)],
    ["short of one value", (text) => text.replace("[18.2,", "[")],
    ["holding text for a number", (text) => text.replace("[18.2,", '["18.2",')],
    ["from a newer version", (text) => text.replace('"version":1', '"version":2')],
  ])("an entry that is %s is fetched again", async (_, damage) => {
    const { storage, forecasts } = await restartWithCache();
    storage.items.set(KEY, damage(storage.items.get(KEY)));
    const { result, states } = await watch();
    expect(states).toEqual(["loading", "fresh"]);
    expect(result.current.data).toEqual(testForecast(station));
    expect(forecasts.forecast).toHaveBeenCalledTimes(1);
  });

  test("a slow read neither holds up the request nor replaces its reply", async () => {
    const { storage } = await restartWithCache({ now: NOW + 2 * HOUR });
    const slow = held();
    storage.intercept = () => slow.promise;
    const { result } = await watch();
    await pass(STORAGE_PATIENCE);
    expect(result.current.state).toBe("fresh");
    await perform(slow.release);
    expect(result.current.receivedAt).toBe(NOW + 2 * HOUR);
  });

  test("a forecast that cannot be saved is shown, and saved later", async () => {
    const fake = await startData();
    fake.storage.fail("write");
    expect((await watch()).result.current.state).toBe("fresh");
    fake.storage.mend();
    await perform(fake.foreground);
    expect(fake.storage.items.has(KEY)).toBe(true);
    expect(fake.forecasts.forecast).toHaveBeenCalledTimes(1);
  });
});
