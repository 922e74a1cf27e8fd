import type { MapSurfaceProps } from "@/mapSurface";
import type { LocaleHints, Services } from "@/services";
import type { Station } from "@/station";
import { findStation } from "@/stations/catalogue";
import type { Suggestion } from "@/suggestionSchema";
import { offsetMinutes } from "@/time";
import { createFakeStorage, type FakeStorage } from "./fakeStorage";
import { forecastReply, NOW, testStation, tidesReply } from "./replies";

export interface FakeOptions {
  /** Epoch milliseconds or an ISO instant. */
  now?: number | string;
  online?: boolean;
  phoneZone?: string;
  textScale?: number;
  locale?: Partial<LocaleHints>;
  /** Pass an earlier fake's storage to restart the app. */
  storage?: FakeStorage;
  /** Stations that the fake server knows besides the catalogue's. */
  stations?: Station[];
}

export type FakeServices = ReturnType<typeof createFakeServices>;

// Like real ids, these do not repeat after a restart.
let lastId = 0;

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** In-memory `Services`, whose calls are Jest mocks, with controls for the world outside. */
export function createFakeServices(options: FakeOptions = {}) {
  const { phoneZone = "Europe/Paris", storage = createFakeStorage(), stations = [] } = options;
  let now = new Date(options.now ?? NOW).getTime();
  let online = options.online ?? true;
  const connectivityListeners = new Set<(online: boolean) => void>();
  const foregroundListeners = new Set<() => void>();

  function reachServer() {
    if (!online) throw new Error("The server could not be reached.");
  }

  function servedStation(id: string) {
    reachServer();
    return stations.find((station) => station.id === id) ?? findStation(id) ?? testStation({ id });
  }

  const fakes = {
    forecasts: {
      forecast: jest.fn(async (id: string) => forecastReply(servedStation(id), { now })),
      tides: jest.fn(async (id: string, from: string, to: string) =>
        tidesReply(servedStation(id), from, to),
      ),
    },
    suggestions: { send: jest.fn(async (_suggestion: Suggestion) => reachServer()) },
    MapSurface: jest.fn((_props: MapSurfaceProps) => null),
    location: {
      getPermissionStatus: jest.fn().mockResolvedValue("undetermined"),
      requestPermission: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ lat: 48.38, lon: -4.49 })),
    },
    openSystemSettings: jest.fn(async () => undefined),
    onConnectivity(listener: (online: boolean) => void) {
      listener(online);
      return listen(connectivityListeners, listener);
    },
    onForeground: (listener: () => void) => listen(foregroundListeners, listener),
    storage,
    clock: { now: () => now, offsetMinutes: (time: number) => offsetMinutes(time, phoneZone) },
    newId: () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, "0")}`,
    locale: (): LocaleHints => ({
      region: "FR",
      measurementSystem: null,
      temperatureUnit: null,
      uses24hourClock: null,
      ...options.locale,
    }),
    hapticTick: jest.fn(),
    useTextScale: () => options.textScale ?? 1,
  } satisfies Services;

  return {
    ...fakes,
    /** Screens see the new time at the next minute's tick, or after `foreground()`. */
    setNow(time: number | string) {
      now = new Date(time).getTime();
    },
    setOnline(next: boolean) {
      online = next;
      [...connectivityListeners].forEach((listener) => listener(next));
    },
    foreground() {
      [...foregroundListeners].forEach((listener) => listener());
    },
  };
}
