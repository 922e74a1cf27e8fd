export interface SkyEvent<Kind extends string> {
  kind: Kind;
  /** Rounded to the minute, so an event belongs to the day on which it is displayed. */
  time: number;
}

export function timesOf<Kind extends string>(
  events: readonly SkyEvent<Kind>[],
  kind: NoInfer<Kind>,
): number[] {
  return events.filter((event) => event.kind === kind).map((event) => event.time);
}
