import { mean } from "@/numbers";
import type { CleanWindow, Outlook } from "@/surf/cleanWindow";
import { getHazard } from "@/surf/hazards";
import type { ShoreWind } from "@/surf/shore";
import type { Sea } from "@/surf/surfHour";
import { findPeakSea, prevailingWind, type SurfDay } from "@/surf/surfWeek";
import { wavePower } from "@/waves";

/** Keeps the bars short in a week of small seas. */
const MIN_SCALE_M = 1.5;

export interface DaySummary {
  day: SurfDay;
  outlook: Outlook;
  sea: Sea | null;
  /** `sea.height_m` as a fraction of the scale that all days share. */
  relativeHeight: number;
  wind: ShoreWind;
  isBest: boolean;
}

/** A hazardous wind takes precedence, so that a calm morning does not hide an afternoon gale. */
function selectWind(day: SurfDay, window: CleanWindow | null): ShoreWind {
  const hazardousHours = day.daytime.filter(({ wind }) => getHazard(wind));
  if (hazardousHours.length > 0) return prevailingWind(hazardousHours);
  return prevailingWind(window?.hours ?? day.daytime);
}

function getSwellEnergy({ start, end, hours }: CleanWindow): number {
  return mean(hours.map(({ lead }) => (lead ? wavePower(lead) : 0))) * (end - start);
}

/** The index of the outlook whose window has the most swell energy, or null without any window. */
function findBestDayIndex(outlooks: readonly Outlook[]): number | null {
  const energies = outlooks.map(({ window }) => (window ? getSwellEnergy(window) : 0));
  const maxEnergy = Math.max(...energies);
  return maxEnergy > 0 ? energies.indexOf(maxEnergy) : null;
}

/** `outlooks` has one entry for each day of `week`. */
export function summariseWeek(
  week: readonly SurfDay[],
  outlooks: readonly Outlook[],
): DaySummary[] {
  const seas = week.map((day) => findPeakSea(day.daytime));
  const heights_m = seas.map((sea) => sea?.height_m ?? 0);
  const scale_m = Math.max(MIN_SCALE_M, ...heights_m);
  const bestIndex = findBestDayIndex(outlooks);
  return week.map((day, index) => ({
    day,
    outlook: outlooks[index],
    sea: seas[index],
    relativeHeight: heights_m[index] / scale_m,
    wind: selectWind(day, outlooks[index].window),
    isBest: index === bestIndex,
  }));
}
