import type { Source, Sources, WaveTrain } from "@/forecastSchema";
import { clamp } from "@/numbers";
import type { Switches } from "../../switches";
import type { Air } from "./air";
import type { Coast } from "./coast";

/** How one setting of the weather switch departs from varied weather. */
export interface Scenario {
  air?(air: Air, coast: Coast, hoursAhead: number): Partial<Air>;
  swells?(swells: WaveTrain[], coast: Coast): WaveTrain[];
  missing?: Partial<Record<keyof Sources, Source["status"]>>;
  run?: { hoursOld: number; hoursLong: number };
}

function onshore(kph: number, { unrest }: Air, coast: Coast): Air["wind"] {
  return { kph: kph * (1 + 0.25 * unrest), from_deg: coast.seaward_deg + 20 - 40 * unrest };
}

function everySource(status: Source["status"]): Scenario {
  return { missing: { weather: status, waves: status, air: status } };
}

export const SCENARIOS: Record<Switches["weather"], Scenario> = {
  varied: {},
  flat: {
    air: ({ wind }) => ({ unrest: 0, wind: { ...wind, kph: 2 + wind.kph / 10 } }),
    swells: () => [],
  },
  "wind sea only": {
    air: (air, coast) => ({ wind: onshore(30, air, coast) }),
    swells: () => [],
  },
  storm: {
    air: (air, coast) => ({
      pressure_hpa: air.pressure_hpa - 36,
      unrest: 1,
      wind: onshore(68, air, coast),
    }),
  },
  "swell heading away": {
    swells: (swells, coast) => [
      { height_m: 2.2, period_s: 13, dir_deg: coast.seaward_deg + 170 },
      ...swells.slice(0, 2).map((swell) => ({ ...swell, height_m: swell.height_m / 2 })),
    ],
  },
  "falling pressure": {
    air: (_air, _coast, hoursAhead) => ({ pressure_hpa: clamp(1009 - hoursAhead, 996, 1026) }),
  },
  "no sea node": { missing: { waves: "no sea node" } },
  "outside the grid": everySource("outside the grid"),
  "not imported": everySource("not imported"),
  "ends early": { run: { hoursOld: 5, hoursLong: 60 } },
  "old run": { run: { hoursOld: 72, hoursLong: 192 } },
};
