import { renderHook } from "@testing-library/react-native";
import { useTides } from "@/forecast/hooks/useTides";
import { keepFavouritesFresh } from "@/forecast/keepFavouritesFresh";
import { allStations } from "@/stations/catalogue";
import { addFavourite } from "@/stations/hooks/useFavourites";
import { STORAGE_PATIENCE } from "@/storage";
import { HOUR, SECOND, timeAt } from "@/time";
import type { FakeOptions } from "../support/fakeServices";
import { forecastReply, NOW } from "../support/replies";
import { startData } from "../support/startData";
import { held, pass, perform } from "../support/timing";

jest.useFakeTimers();

const SOON = 5 * SECOND;
const tidal = allStations().filter(({ gauge }) => gauge);
const [station] = tidal;
let stop = () => {};

afterEach(() => stop());

async function launch(options?: FakeOptions) {
  stop();
  const fake = await startData(options);
  stop = keepFavouritesFresh();
  return fake;
}

async function launchAndStar(stations = [station], options?: FakeOptions) {
  const fake = await launch(options);
  await perform(() => stations.forEach(({ id }) => addFavourite(id)));
  return fake;
}

test("starring saves this month and twelve more, which then work offline", async () => {
  const { storage, forecasts } = await launchAndStar();
  expect(forecasts.tides.mock.calls).toEqual([[station.id, "2027-01-01", "2028-01-31"]]);
  expect(forecasts.forecast).toHaveBeenCalledTimes(1);

  await launch({ storage, now: "2028-01-06T12:00Z", online: false });
  const { result } = renderHook(() => useTides(station, "2028-01-01", "2028-01-31"));
  await pass();
  expect(result.current).toMatchObject({ state: "fresh", data: { lastDate: "2028-01-31" } });
});

test("on the first of a month, yesterday's month comes too, in calls that the server allows", async () => {
  const now = timeAt("2027-08-01", 12, station.timezone);
  const { forecasts } = await launchAndStar([station], { now });
  expect(forecasts.tides.mock.calls).toEqual([
    [station.id, "2027-07-01", "2028-07-31"],
    [station.id, "2028-08-01", "2028-08-31"],
  ]);
});

test("as months pass, new ones are added and old ones dropped", async () => {
  const { storage } = await launchAndStar();
  const { forecasts } = await launch({ storage, now: "2027-04-15T12:00Z" });
  await pass(SOON);
  expect(forecasts.tides.mock.calls).toEqual([[station.id, "2028-02-01", "2028-04-30"]]);
  const months = Object.keys(JSON.parse(storage.items.get(`cache:tides:${station.id}`)).data);
  expect([months.length, months[0], months.at(-1)]).toEqual([14, "2027-03", "2028-04"]);
});

test("a place with no gauge gets only a forecast, and an unknown id nothing", async () => {
  const tideless = allStations().find(({ gauge }) => !gauge);
  const { forecasts } = await launchAndStar([tideless, { id: "no-such-station" }]);
  await pass(SOON);
  expect(forecasts.forecast.mock.calls).toEqual([[tideless.id]]);
  expect(forecasts.tides).not.toHaveBeenCalled();
});

test("a launch reads nothing before the first paint, then refreshes three at a time", async () => {
  const { storage } = await launchAndStar(tidal.slice(0, 8));
  const { forecasts } = await launch({ storage, now: NOW + 2 * HOUR });
  const reply = held();
  forecasts.forecast.mockReturnValue(reply.promise);
  storage.intercept = jest.fn();
  await pass(SECOND);
  expect(storage.intercept).not.toHaveBeenCalled();

  await pass(SOON);
  expect(forecasts.forecast).toHaveBeenCalledTimes(3);
  await perform(() => reply.release(forecastReply(station)));
  expect(forecasts.forecast).toHaveBeenCalledTimes(8);
  expect(forecasts.tides).not.toHaveBeenCalled();
});

test("a return to the foreground refreshes only what has gone stale", async () => {
  const fake = await launchAndStar();
  fake.foreground();
  await pass(SOON);
  expect(fake.forecasts.forecast).toHaveBeenCalledTimes(1);
  fake.setNow(NOW + HOUR);
  fake.foreground();
  await pass(SOON);
  expect(fake.forecasts.forecast).toHaveBeenCalledTimes(2);
});

test("a station starred offline is saved on reconnecting, and a failure waits for the next round", async () => {
  const fake = await launchAndStar([station], { online: false });
  await pass(SOON);
  expect(fake.forecasts.tides).not.toHaveBeenCalled();

  fake.forecasts.tides.mockRejectedValueOnce(new Error("The server is down."));
  fake.setOnline(true);
  await pass(HOUR);
  expect(fake.forecasts.tides).toHaveBeenCalledTimes(1);
  expect(fake.storage.items.has(`cache:forecast:${station.id}`)).toBe(true);

  fake.foreground();
  await pass(SOON);
  expect(fake.storage.items.has(`cache:tides:${station.id}`)).toBe(true);
});

test("favourites that are read late are still refreshed", async () => {
  const { storage } = await launchAndStar();
  const slow = held();
  storage.intercept = () => slow.promise;
  const [fake] = await Promise.all([launch({ storage, now: NOW + HOUR }), pass(STORAGE_PATIENCE)]);
  await pass(SOON);
  await perform(slow.release);
  await pass(SOON);
  expect(fake.forecasts.forecast).toHaveBeenCalledTimes(1);
});

test("once stopped, it does nothing", async () => {
  const fake = await launch();
  stop();
  addFavourite(station.id);
  fake.foreground();
  await pass(SOON);
  expect(fake.forecasts.forecast).not.toHaveBeenCalled();
});
