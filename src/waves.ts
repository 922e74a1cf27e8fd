import type { HourlyPoint, WaveTrain } from "@/forecastSchema";

type SwellFields = Pick<HourlyPoint, "swells" | "swell_m" | "swellDir_deg" | "swellPeriod_s">;

/** Deep-water power, in kW per metre of crest. */
export function wavePower({ height_m, period_s }: WaveTrain): number {
  return 0.49 * height_m ** 2 * period_s;
}

export function mostPowerfulFirst<T extends WaveTrain>(trains: readonly T[]): T[] {
  return [...trains].sort((a, b) => wavePower(b) - wavePower(a));
}

/** The swell fields of an hour at sea. With no swell the height is 0, which is not "unknown". */
export function swellFields(trains: readonly WaveTrain[]): SwellFields {
  const swells = mostPowerfulFirst(trains).slice(0, 3);
  const first = swells.at(0);
  return {
    swell_m: first?.height_m ?? 0,
    swellDir_deg: first?.dir_deg ?? null,
    swellPeriod_s: first?.period_s ?? null,
    swells,
  };
}
