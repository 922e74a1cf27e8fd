// What the HTTP layer needs from the database. An entry point hands in the implementations.
import type { ForecastReply, Sources } from "@/forecastSchema";
import type { Station } from "@/station";
import type { Suggestion } from "@/suggestionSchema";
import type { Span } from "@/time";

export interface ModelForecast extends Pick<ForecastReply, "hourly" | "sea" | "sources"> {
  /** The store's revision when this was read. */
  revision: string;
}

export interface NewestRun {
  kind: keyof Sources;
  model: string;
  run: number;
}

/** Weather, waves and air quality. Every call rejects while the database cannot be reached. */
export interface ModelStore {
  /** Every whole UTC hour of the span, rounded as the API serves it. */
  read(station: Station, span: Span): Promise<ModelForecast>;
  /** Cheap to ask, and changes whenever `read` would answer differently. */
  revision(): Promise<string>;
  newestRuns(): Promise<NewestRun[]>;
}

export interface SuggestionInbox {
  /** A repeated id is kept once. */
  add(suggestion: Suggestion): Promise<void>;
}

export interface Stores {
  models: ModelStore;
  inbox: SuggestionInbox;
  close(): Promise<void>;
}
