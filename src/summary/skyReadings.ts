import { fishDays } from "@/fish/fishDay";
import { getRatingName } from "@/fish/fishText";
import { isRiseOrSet } from "@/sky/skyEvent";
import { formatDayLength } from "@/sky/skyText";
import { sunDay } from "@/sky/sun";
import type { Summary } from "@/summary/hooks/useSummary";
import type { Reading } from "@/summary/reading";
import { capitalised } from "@/text";

export function getFishReading({ station, day }: Summary): Reading {
  const [{ rating, score }] = fishDays(station, day.date, day.date);
  return { value: getRatingName(rating), detail: `Score ${score}`, fishRating: rating };
}

export function getSunReading({ station, day, format }: Summary): Reading {
  const sun = sunDay(station, day);
  const events = sun.events.filter(isRiseOrSet);
  if (events.length === 0) return { value: formatDayLength(sun) };
  return {
    // At high latitudes a day can have one event, or its sunset before its sunrise.
    title: capitalised(events.map(({ kind }) => kind).join(" and ")),
    value: events.map(({ time }) => format.time(time, day.zone)).join(" · "),
    detail: `${formatDayLength(sun)} of daylight`,
  };
}
