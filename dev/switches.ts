import { z } from "zod";

/** The dev server keeps these. It serves a form at /dev, and JSON (GET, PATCH) at this path. */
export const SWITCHES_PATH = "/dev/switches";

export const switchesSchema = z.object({
  delay_ms: z.int().min(0).max(60_000),
  /** Which calls answer 500. */
  failing: z.enum(["nothing", "forecast", "tides", "everything"]),
  /** The server drops API connections and the app is told that it has no network. */
  offline: z.boolean(),
  refuseSuggestions: z.boolean(),
  /** Holds the clock of both the app and the server at this instant. */
  clock: z.iso.datetime({ offset: true }).nullable(),
  /** What the sample forecast shows. */
  weather: z.enum([
    "varied",
    "flat",
    "wind sea only",
    "storm",
    "swell heading away",
    "falling pressure",
    "no sea node",
    "outside the grid",
    "not imported",
    "ends early",
    "old run",
  ]),
});

export type Switches = z.infer<typeof switchesSchema>;

export const SWITCHES_OFF: Switches = {
  delay_ms: 0,
  failing: "nothing",
  offline: false,
  refuseSuggestions: false,
  clock: null,
  weather: "varied",
};

export function switchedTime({ clock }: Switches): number {
  return clock === null ? Date.now() : Date.parse(clock);
}
