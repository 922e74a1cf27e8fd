import {
  type HourlyPoint,
  type Source,
  type Sources,
  UNKNOWN_HOUR,
  UNKNOWN_WEATHER,
  type WeatherPoint,
} from "@/forecastSchema";
import { HOUR, toIso, wholeHoursIn } from "@/time";
import type { ModelStore } from "../../../server/stores";
import type { Switches } from "../../switches";
import { airAt, airQuality, readingsOver, SURFACES, waterTemperature } from "./air";
import { type Coast, coastOf } from "./coast";
import { type Scenario, SCENARIOS } from "./scenarios";
import { swellsAt, waveFields, windSeaAt } from "./seas";

const MODEL_NAME = "Sample data";
const RUN_INTERVAL = 6 * HOUR;
const USUAL_RUN = { hoursOld: 5, hoursLong: 384 };
const DISTANCES_KM = { weather: 6.2, waves: 14.3, air: 6.2 };

/** What the switches and the clock select. */
interface Edition {
  scenario: Scenario;
  presentHour: number;
  run: number;
  lastHour: number;
  revision: string;
}

const runBefore = (time: number): number => time - (time % RUN_INTERVAL);

function editionAt(now: number, weather: Switches["weather"]): Edition {
  const scenario = SCENARIOS[weather];
  const { hoursOld, hoursLong } = scenario.run ?? USUAL_RUN;
  const presentHour = now - (now % HOUR);
  const run = runBefore(presentHour - hoursOld * HOUR);
  const revision = `${weather} ${toIso(presentHour)}`;
  return { scenario, presentHour, run, lastHour: run + hoursLong * HOUR, revision };
}

function sampleHour(
  { scenario, presentHour, lastHour }: Edition,
  coast: Coast,
  instant: number,
): { atStation: HourlyPoint; atSea: WeatherPoint } {
  const time = toIso(instant);
  if (instant > lastHour || scenario.missing?.weather) {
    return { atStation: { time, ...UNKNOWN_HOUR }, atSea: { time, ...UNKNOWN_WEATHER } };
  }

  const usualAir = airAt(coast, instant);
  const air = { ...usualAir, ...scenario.air?.(usualAir, coast, (instant - presentHour) / HOUR) };
  const usualSwells = swellsAt(coast, air);
  const water = {
    ...waveFields(scenario.swells?.(usualSwells, coast) ?? usualSwells, windSeaAt(coast, air)),
    waterTemp_c: waterTemperature(coast, air),
  };
  return {
    atStation: {
      time,
      ...UNKNOWN_HOUR,
      ...readingsOver(SURFACES.land, coast, air),
      ...(scenario.missing?.waves ? {} : water),
      aqi: airQuality(coast, air),
    },
    atSea: { time, ...readingsOver(SURFACES.sea, coast, air) },
  };
}

/** As with imported models, the hours before the newest run come from an earlier one. */
function runsOver(hours: readonly number[], { run, lastHour }: Edition): Source["runs"] {
  const stretches = [
    { run: runBefore(hours[0]), hours: hours.filter((hour) => hour < run) },
    { run, hours: hours.filter((hour) => hour >= run && hour <= lastHour) },
  ];
  return stretches
    .filter((stretch) => stretch.hours.length > 0)
    .map((stretch) => ({
      run: toIso(stretch.run),
      from: toIso(Math.min(...stretch.hours)),
      to: toIso(Math.max(...stretch.hours)),
    }));
}

function sourceOf(kind: keyof Sources, hours: readonly number[], edition: Edition): Source {
  const status = edition.scenario.missing?.[kind] ?? "ok";
  const isImported = status !== "not imported";
  return {
    status,
    model: isImported ? MODEL_NAME : null,
    sample: isImported,
    distance_km: status === "ok" ? DISTANCES_KM[kind] : null,
    runs: status === "ok" ? runsOver(hours, edition) : [],
  };
}

/** Made-up but repeatable weather for every station. `switches` is read anew on each call. */
export function createSampleModels(dev: { now(): number; switches: Switches }): ModelStore {
  const currentEdition = (): Edition => editionAt(dev.now(), dev.switches.weather);
  return {
    async read(station, span) {
      const edition = currentEdition();
      const coast = coastOf(station);
      const hours = wholeHoursIn(span);
      const samples = hours.map((hour) => sampleHour(edition, coast, hour));
      return {
        hourly: samples.map((sample) => sample.atStation),
        sea: samples.map((sample) => sample.atSea),
        sources: {
          weather: sourceOf("weather", hours, edition),
          waves: sourceOf("waves", hours, edition),
          air: sourceOf("air", hours, edition),
        },
        revision: edition.revision,
      };
    },
    revision: async () => currentEdition().revision,
    async newestRuns() {
      const { scenario, run } = currentEdition();
      return (["weather", "waves", "air"] as const)
        .filter((kind) => scenario.missing?.[kind] !== "not imported")
        .map((kind) => ({ kind, model: MODEL_NAME, run }));
    },
  };
}
