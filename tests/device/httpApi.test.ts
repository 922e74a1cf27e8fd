import { renderHook } from "@testing-library/react-native";
import { createHttpApi } from "@/device/httpApi";
import { useForecast } from "@/forecast/hooks/useForecast";
import { useTides } from "@/forecast/hooks/useTides";
import { SECOND } from "@/time";
import { forecastReply, testStation } from "../support/replies";
import { startData } from "../support/startData";
import { held, pass, perform } from "../support/timing";

jest.useFakeTimers();

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

const api = createHttpApi("https://tides.example/api/");
const station = testStation();
const forecastText = JSON.stringify(forecastReply(station));
const LOGIN_PAGE = "<!doctype html><title>Harbour Wi-Fi</title>";
const never = () => held().promise;
const answer = (status: number, text: string) => async () => ({
  status,
  json: async () => JSON.parse(text),
});

test("a call goes to the address given, whatever its last slash", async () => {
  fetchMock.mockImplementation(answer(200, forecastText));
  expect(await api.forecasts.forecast(station.id)).toEqual(forecastReply(station));
  expect(fetchMock.mock.lastCall[0]).toBe(
    "https://tides.example/api/stations/test-harbour/forecast?days=7",
  );
});

test("a call is aborted after 15 seconds, and no sooner", async () => {
  fetchMock.mockImplementation(never);
  api.forecasts.forecast(station.id).catch(() => {});
  const { signal } = fetchMock.mock.lastCall[1];
  await pass(15 * SECOND - 1);
  expect(signal.aborted).toBe(false);
  await pass(1);
  expect(signal.aborted).toBe(true);
});

test.each([
  ["a 500", answer(500, '{"message":"The database is down."}'), "The database is down."],
  ["a proxy's error page", answer(502, "<h1>Bad Gateway</h1>"), "error 502"],
  ["a dropped connection", () => Promise.reject(new TypeError("failed")), "could not be reached"],
  ["no answer", never, "took too long"],
  ["a body that stalls", async () => ({ status: 200, json: never }), "took too long"],
  ["a hotspot's login page", answer(200, LOGIN_PAGE), "sign in"],
  ["a cut-off body", answer(200, forecastText.slice(0, 5000)), "could not be read"],
  ["JSON of another shape", answer(200, '{"hourly":[],"tides":[]}'), "could not be read"],
])("%s gives a readable error, and replaces no good data", async (_, fault, message) => {
  const { forecasts, storage } = await startData();
  const { result } = renderHook(() => [
    useForecast(station),
    useTides(station, "2027-01-07", "2027-01-08"),
  ]);
  await pass();
  const good = result.current.map(({ data }) => data);
  const stored = new Map(storage.items);
  expect(good).not.toContain(null);

  Object.assign(forecasts, api.forecasts);
  fetchMock.mockImplementation(fault);
  await perform(() => result.current.map(({ refresh }) => refresh()));
  await pass(15 * SECOND);
  expect(result.current).toMatchObject(
    good.map((data) => ({ data, state: "error", error: expect.stringContaining(message) })),
  );
  expect(storage.items).toEqual(stored);
});

test("only a 201 counts as a suggestion sent", async () => {
  const suggestion = { id: "1", category: "data", text: "Add my beach", createdAt: "" };
  fetchMock.mockImplementation(answer(201, ""));
  await expect(api.suggestions.send(suggestion)).resolves.toBeUndefined();
  fetchMock.mockImplementation(answer(200, LOGIN_PAGE));
  await expect(api.suggestions.send(suggestion)).rejects.toThrow("sign in");
});
