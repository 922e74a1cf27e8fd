import type { ComponentType } from "react";
import type { ForecastReply } from "@/forecastSchema";
import type { Position } from "@/geometry";
import type { MapSurfaceProps } from "@/mapSurface";
import type { Suggestion } from "@/suggestionSchema";
import type { TidesReply } from "@/tidesSchema";

export type Unsubscribe = () => void;

/** Calls resolve with a checked reply, or reject with an Error whose message a user can read. */
export interface ForecastService {
  forecast(stationId: string): Promise<ForecastReply>;
  tides(stationId: string, from: string, to: string): Promise<TidesReply>;
}

export interface SuggestionService {
  send(suggestion: Suggestion): Promise<void>;
}

export interface LocationService {
  /** Reads the permission without asking the user. */
  getPermissionStatus(): Promise<"granted" | "denied" | "undetermined">;
  /** Resolves with whether access is granted. It prompts only when access is not yet granted. */
  requestPermission(): Promise<boolean>;
  getPosition(): Promise<Position>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  now(): number;
  /** The phone's own offset, used only to say when a station's differs. */
  offsetMinutes(time: number): number;
}

/** Each field is null where the platform does not say. */
export interface LocaleHints {
  region: string | null;
  measurementSystem: "metric" | "us" | "uk" | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
  uses24hourClock: boolean | null;
}

/** Everything the app needs from outside itself. An entry point hands it in. */
export interface Services {
  forecasts: ForecastService;
  suggestions: SuggestionService;
  MapSurface: ComponentType<MapSurfaceProps>;
  location: LocationService;
  openSystemSettings(): Promise<void>;
  /** Reports the present state soon after subscribing, then each change. */
  onConnectivity(listener: (online: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  storage: KeyValueStorage;
  clock: Clock;
  newId(): string;
  locale(): LocaleHints;
  hapticTick(): void;
  /** A hook for the user's text size, 1 by default. */
  useTextScale(): number;
}

let installed: Services | undefined;

/** Store actions are plain functions with no React context, so they reach services here. */
export function installServices(next: Services): void {
  installed = next;
}

export function services(): Services {
  if (!installed) throw new Error("The entry point has not installed its services.");
  return installed;
}
