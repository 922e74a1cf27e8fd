import { renderHook } from "@testing-library/react-native";
import * as fc from "fast-check";
import { addDays } from "@/dates";
import { useForecast } from "@/forecast/hooks/useForecast";
import { useTides } from "@/forecast/hooks/useTides";
import { log } from "@/log";
import { DAY, MINUTE, spanOfDates } from "@/time";
import { NOW, regularTurns, testStation, tidesReply } from "../../support/replies";
import { startData } from "../../support/startData";
import { held, pass, perform } from "../../support/timing";

jest.useFakeTimers();
jest.spyOn(log, "warn").mockImplementation();

const station = testStation();
const KEY = `cache:tides:${station.id}`;

async function watch(first: string, last = first, watched = station) {
  const { result } = renderHook(() => useTides(watched, first, last));
  await pass();
  return result;
}

function servedTurns(first: string, last: string, served = station) {
  const { before, tides, after } = tidesReply(served, first, last);
  return [before, ...tides.flatMap(({ events }) => events), after].map(
    ({ time, height_m, type }) => ({ time: Date.parse(time), height_m, type }),
  );
}

const rangesAsked = ({ forecasts }) => forecasts.tides.mock.calls.map(([, ...range]) => range);

test("any range gives the server's turns for it, with the one before and the one after", async () => {
  const zones = fc.constantFrom("Europe/Paris", "Pacific/Kiritimati", "Pacific/Pago_Pago");
  const property = fc.asyncProperty(
    zones,
    fc.nat(365),
    fc.nat(70),
    async (timezone, ahead, days) => {
      const local = testStation({ timezone });
      const first = addDays("2027-01-01", ahead);
      const last = addDays(first, days);
      await startData({ stations: [local] });
      await watch(last, last, local);
      expect((await watch(first, last, local)).current.data).toEqual({
        gauge: local.gauge,
        meanSpringRange_m: 4,
        datum: "lowest astronomical tide",
        attribution: "Test constants",
        turns: servedTurns(first, last, local),
        lastDate: last,
      });
    },
  );
  await fc.assert(property, { numRuns: 30 });
});

test("a day with no turn still has the ones either side", async () => {
  const { forecasts } = await startData();
  const turns = [
    { time: NOW - 2 * DAY, height_m: -0.16, type: "LOW" },
    { time: NOW + 2 * DAY, height_m: 0.3, type: "HIGH" },
  ];
  forecasts.tides.mockImplementation(async (_, from, to) =>
    tidesReply(station, from, to, { turns }),
  );
  expect((await watch("2027-01-07")).current.data.turns).toEqual(turns);
});

test("a station with no gauge makes no request", async () => {
  const { forecasts } = await startData();
  const result = await watch("2027-01-07", "2027-01-08", testStation({ gauge: null }));
  await perform(result.current.refresh);
  expect(result.current).toMatchObject({ data: null, state: "fresh" });
  expect(forecasts.tides).not.toHaveBeenCalled();
});

test("readers share requests, for whole months", async () => {
  const fake = await startData();
  renderHook(() => [
    useTides(station, "2027-01-06", "2027-01-09"),
    useTides(station, "2027-01-07", "2027-01-07"),
    useTides(station, "2027-01-07", "2027-02-05"),
  ]);
  await pass();
  expect(rangesAsked(fake)).toEqual([
    ["2027-01-01", "2027-01-31"],
    ["2027-02-01", "2027-02-28"],
  ]);
});

test("replies for different months may arrive in either order", async () => {
  const { forecasts, storage } = await startData();
  const january = held();
  forecasts.tides.mockReturnValueOnce(january.promise);
  await watch("2027-01-07");
  await watch("2027-02-07");
  await perform(() => january.release(tidesReply(station, "2027-01-01", "2027-01-31")));
  await startData({ storage, online: false });
  const { data } = (await watch("2027-01-07", "2027-02-07")).current;
  expect(data.turns).toEqual(servedTurns("2027-01-07", "2027-02-07"));
});

test("tides do not age, and a failed forecast does not touch them", async () => {
  const { storage } = await startData();
  await watch("2027-01-07");
  const { forecasts } = await startData({ storage, now: NOW + 20 * DAY });
  forecasts.forecast.mockRejectedValue(new Error("The server is down."));
  const forecast = renderHook(() => useForecast(station)).result;
  expect((await watch("2027-01-27")).current).toMatchObject({ state: "fresh", receivedAt: NOW });
  expect(forecast.current.state).toBe("error");
  expect(forecasts.tides).not.toHaveBeenCalled();
});

test("offline, it stops at a missing month, and fetches only that on reconnecting", async () => {
  const { storage } = await startData();
  await watch("2027-01-07");
  await watch("2027-03-07");
  const fake = await startData({ storage, online: false });
  const result = await watch("2027-01-20", "2027-03-10");
  expect(result.current).toMatchObject({
    state: "stale",
    data: { lastDate: "2027-01-31", turns: servedTurns("2027-01-20", "2027-01-31") },
  });
  expect((await watch("2027-02-20", "2027-03-10")).current.data).toBeNull();

  await perform(() => fake.setOnline(true));
  expect(result.current).toMatchObject({ state: "fresh", data: { lastDate: "2027-03-10" } });
  expect(rangesAsked(fake)).toEqual([["2027-02-01", "2027-02-28"]]);
});

test.each([
  ["gauge", { gauge: { id: "test/pier", name: "Test Pier", distance_km: 12 } }],
  ["datum", { datum: "mean lower low water" }],
])("months are not joined across a change of %s, but fetched again", async (_, change) => {
  const fake = await startData();
  await watch("2027-01-07");
  fake.forecasts.tides.mockImplementation(async (_, from, to) =>
    tidesReply(station, from, to, change),
  );
  await watch("2027-02-07");
  await perform(() => fake.setOnline(false));
  const result = await watch("2027-01-20", "2027-02-10");
  expect(result.current.data).toMatchObject({ gauge: station.gauge, lastDate: "2027-01-31" });
  await perform(() => fake.setOnline(true));
  expect(result.current.data).toMatchObject({ ...change, lastDate: "2027-02-10" });
});

test.each([-MINUTE, MINUTE])(
  "months predicted %i ms apart join with no turn doubled",
  async (shift) => {
    const { forecasts } = await startData();
    await watch("2027-01-31");
    const february = ["2027-02-01", "2027-02-28"];
    const turns = regularTurns(spanOfDates(...february, station.timezone)).map((turn) => ({
      ...turn,
      time: turn.time + shift,
    }));
    forecasts.tides.mockResolvedValue(tidesReply(station, ...february, { turns }));
    const types = (list) => list.map(({ type }) => type);
    const { data } = (await watch("2027-01-31", "2027-02-01")).current;
    expect(types(data.turns)).toEqual(types(servedTurns("2027-01-31", "2027-02-01")));
  },
);

test.each([
  ["a failure", () => Promise.reject(new Error("The server is down."))],
  ["half a month", async () => tidesReply(station, "2027-01-01", "2027-01-15")],
  [
    "a reply with no gauge",
    async (_, from, to) => tidesReply(station, from, to, { gauge: null, tides: [] }),
  ],
])("%s is an error, and replaces nothing", async (_, answer) => {
  const { forecasts, storage } = await startData();
  const result = await watch("2027-01-20");
  const { data } = result.current;
  const stored = storage.items.get(KEY);
  forecasts.tides.mockImplementation(answer);
  await perform(result.current.refresh);
  expect(result.current.state).toBe("error");
  expect(result.current.data).toBe(data);
  expect(storage.items.get(KEY)).toBe(stored);
});

test("one month's failure does not reach the readers of another", async () => {
  const { forecasts } = await startData();
  forecasts.tides.mockRejectedValueOnce(new Error("The server is down."));
  const june = await watch("2027-06-07");
  const january = await watch("2027-01-07");
  expect([june.current.state, january.current.state]).toEqual(["error", "fresh"]);
});

test("a damaged month costs only itself", async () => {
  const { storage } = await startData();
  await watch("2027-01-07", "2027-02-07");
  storage.items.set(KEY, storage.items.get(KEY).replace('"types":"', '"types":"H'));
  await startData({ storage, online: false });
  expect((await watch("2027-01-07")).current.data).toBeNull();
  expect((await watch("2027-02-07")).current.state).toBe("fresh");
});

test("after a failed read, a new month is not saved over the stored ones", async () => {
  const { storage } = await startData();
  await watch("2027-06-07");
  await startData({ storage });
  storage.intercept = jest.fn().mockRejectedValueOnce(new Error("Disk I/O error"));
  await watch("2027-01-07");
  await startData({ storage, online: false });
  expect((await watch("2027-06-07")).current.state).toBe("fresh");
  expect((await watch("2027-01-07")).current.state).toBe("fresh");
});

test("a reader that moves to another month or station never shows the last one's tides", async () => {
  await startData();
  const { result, rerender } = renderHook(({ at, date }) => useTides(at, date, date), {
    initialProps: { at: station, date: "2027-01-07" },
  });
  await pass();
  for (const at of [station, testStation({ id: "elsewhere" })]) {
    rerender({ at, date: "2027-05-07" });
    expect(result.current).toMatchObject({ data: null, state: "loading" });
    await pass();
    expect(result.current.data.turns).toEqual(servedTurns("2027-05-07", "2027-05-07"));
  }
});
