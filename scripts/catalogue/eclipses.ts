import { writeFileSync } from "node:fs";
import {
  type AstroTime,
  Body,
  EquatorFromVector,
  GeoVector,
  KM_PER_AU,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  RotateVector,
  Rotation_EQJ_EQD,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
  SiderealTime,
} from "astronomy-engine";
import { turnBetween } from "@/geometry";
import { roundTo } from "@/numbers";
import { ECLIPSE_REACH, type EclipseTable } from "@/sky/eclipseTable";
import { type Track, trackThrough } from "@/sky/track";
import { toIso } from "@/time";

// Fifteen years, so that a release still looks ten years ahead five years on.
const FROM = new Date("2027-01-01");
const UNTIL = new Date("2042-01-01");
const TABLE_FILE = new URL("../../assets/data/eclipses.json", import.meta.url);

function allInRange<Found extends { peak: AstroTime }>(
  first: (from: Date) => Found,
  next: (previous: AstroTime) => Found,
): Found[] {
  const found: Found[] = [];
  for (let eclipse = first(FROM); eclipse.peak.date < UNTIL; eclipse = next(eclipse.peak)) {
    found.push(eclipse);
  }
  return found;
}

function trackOf(body: Body, peak: string): Track {
  const points = [-ECLIPSE_REACH, 0, ECLIPSE_REACH].map((offset) => {
    const time = new Date(Date.parse(peak) + offset);
    const ofDate = RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, true));
    const { ra, dec, dist } = EquatorFromVector(ofDate);
    const lon = turnBetween(15 * SiderealTime(time), 15 * ra);
    return { lat: dec, lon, distance_km: Math.round(dist * KM_PER_AU) };
  });
  const { lat, lon, distance_km } = trackThrough(points);
  const shorten = (degrees: number): number => roundTo(degrees, 5);
  return { lat: lat.map(shorten), lon: lon.map(shorten), distance_km };
}

export function computeEclipseTable(): EclipseTable {
  const solar = allInRange(SearchGlobalSolarEclipse, NextGlobalSolarEclipse).map((eclipse) => {
    const peak = toIso(eclipse.peak.date.getTime());
    return { peak, sun: trackOf(Body.Sun, peak), moon: trackOf(Body.Moon, peak) };
  });
  const lunar = allInRange(SearchLunarEclipse, NextLunarEclipse).map((eclipse) => {
    const peak = toIso(eclipse.peak.date.getTime());
    const reach_min = {
      total: roundTo(eclipse.sd_total, 1),
      partial: roundTo(eclipse.sd_partial, 1),
      penumbral: roundTo(eclipse.sd_penum, 1),
    };
    return { peak, moon: trackOf(Body.Moon, peak), reach_min };
  });
  return [...solar, ...lunar].sort((a, b) => Date.parse(a.peak) - Date.parse(b.peak));
}

/** Writes the bundled table, an eclipse a line, and returns how many it holds. */
export function buildEclipses(): number {
  const lines = computeEclipseTable().map((entry) => JSON.stringify(entry));
  writeFileSync(TABLE_FILE, `[\n${lines.join(",\n")}\n]\n`);
  return lines.length;
}
