export const NO_DATA_MESSAGE = "No data yet. Connect to load this station.";

export interface Loaded<T> {
  data: T | null;
  /**
   * "loading" only while there is no data and some may yet come. Offline there is never an error,
   * since there is nothing to retry: with no cache either, data is null and the state "stale".
   */
  state: "loading" | "fresh" | "stale" | "error";
  fetching: boolean;
  /** When the phone received the data, by its own clock. */
  receivedAt: number | null;
  error: string | null;
  /** Fetches however fresh the data is. It never rejects. */
  refresh(): Promise<void>;
}
