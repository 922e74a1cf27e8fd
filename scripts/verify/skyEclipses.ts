import {
  type LocalSolarEclipseInfo,
  NextLocalSolarEclipse,
  Observer,
  SearchLocalSolarEclipse,
} from "astronomy-engine";
import table from "@/assets/data/eclipses.json";
import type { Position } from "@/geometry";
import { nextEclipses } from "@/sky/eclipses";
import { DAY, MINUTE, SECOND } from "@/time";
import type { Figure } from "../scorecard";

type ListedEclipse = Partial<Position> & { kind: string; type: string; time: string };

const DECADE = { start: Date.parse("2027-01-01"), end: Date.parse("2037-01-01") };
const PLACES = Array.from({ length: 150 }, (_, index) => ({
  lat: index - 72,
  lon: ((index * 137.5) % 360) - 180,
}));

export function agreement(name: string, verdicts: readonly boolean[]): Figure {
  const agreed = verdicts.filter(Boolean).length;
  return {
    name,
    measured: `${agreed} of ${verdicts.length}`,
    target: { text: "all", met: agreed === verdicts.length },
  };
}

function nearestEntry({ time }: ListedEclipse): { error: number; underMoon: Position } {
  const errors = table.map(({ peak }) => Math.abs(Date.parse(peak) - Date.parse(time)));
  const error = Math.min(...errors);
  const { lat, lon } = table[errors.indexOf(error)].moon;
  return { error, underMoon: { lat: lat[1], lon: lon[1] } };
}

/** From the listed point of greatest eclipse or, for a lunar one, from under the moon. */
function hasListedType(listed: ListedEclipse): boolean {
  const time = Date.parse(listed.time);
  const [seen] = nextEclipses({ ...nearestEntry(listed).underMoon, ...listed }, time - DAY, 1);
  const type = listed.type === "hybrid" ? "total" : listed.type;
  return seen.peak < time + DAY && seen.kind === listed.kind && seen.stage === type;
}

function searchLocally({ lat, lon }: Position): LocalSolarEclipseInfo[] {
  const observer = new Observer(lat, lon, 0);
  const found = [];
  let eclipse = SearchLocalSolarEclipse(new Date(DECADE.start), observer);
  while (eclipse.peak.time.date.getTime() < DECADE.end) {
    found.push(eclipse);
    eclipse = NextLocalSolarEclipse(eclipse.peak.time, observer);
  }
  return found;
}

function localFigures(): Figure[] {
  const places = PLACES.map((place) => ({
    theirs: searchLocally(place),
    ours: nextEclipses(place, DECADE.start, Infinity).filter(
      ({ kind, peak }) => kind === "solar" && peak < DECADE.end,
    ),
  }));
  const pairs = places.flatMap((place) =>
    place.theirs.map((theirs) => ({
      theirs,
      ours: place.ours.find(({ peak }) => Math.abs(peak - theirs.peak.time.date.getTime()) < DAY),
    })),
  );
  const extraMinutes = places
    .flatMap((place) => place.ours)
    .filter((eclipse) => !pairs.some(({ ours }) => ours === eclipse))
    .map(({ start, end }) => (end - start) / MINUTE);
  // Its figures ignore the horizon, so only eclipses seen from start to end compare.
  const alike = pairs
    .filter(
      ({ theirs }) =>
        Math.min(theirs.partial_begin.altitude, theirs.peak.altitude, theirs.partial_end.altitude) >
        0,
    )
    .map(
      ({ ours, theirs }) =>
        ours?.stage === theirs.kind &&
        Math.abs(ours.start - theirs.partial_begin.time.date.getTime()) < MINUTE &&
        Math.abs(ours.end - theirs.partial_end.time.date.getTime()) < MINUTE &&
        Math.abs((ours.covered_pct ?? 0) - 100 * theirs.obscuration) <= 1,
    );
  return [
    agreement(
      `solar eclipses that astronomy-engine sees from ${PLACES.length} places`,
      pairs.map(({ ours }) => ours !== undefined),
    ),
    agreement("of those seen whole, alike in type, times (1 min) and cover (1%)", alike),
    {
      name: "seen only by the app, with the sun on the horizon",
      measured: `${extraMinutes.length}, lasting ${extraMinutes.join(", ")} min`,
    },
  ];
}

export function eclipseFigures(listed: readonly ListedEclipse[]): Figure[] {
  const worst = Math.max(...listed.map((eclipse) => nearestEntry(eclipse).error));
  return [
    {
      name: `peaks of NASA's ${listed.length} eclipses`,
      measured: `${worst / SECOND} s out at worst`,
      target: { text: "within 2 min", met: worst <= 2 * MINUTE },
    },
    agreement("eclipses of NASA's type where they are greatest", listed.map(hasListedType)),
    ...localFigures(),
  ];
}
