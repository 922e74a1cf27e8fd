import { addDays, datesFromTo } from "@/dates";
import type { Forecast } from "@/forecast/hours";
import {
  FORECAST_DAYS,
  type ForecastReply,
  type HourlyPoint,
  type Source,
  type Sources,
  type WeatherPoint,
} from "@/forecastSchema";
import { roundTo } from "@/numbers";
import type { Station } from "@/station";
import type { TidesReply, TideTurn } from "@/tidesSchema";
import { dateAt, DAY, HOUR, MINUTE, spanOfDates, toIso, wholeHoursIn, type Span } from "@/time";

/** Thursday 7 January 2027, 09:00 in Paris. */
export const NOW = Date.parse("2027-01-07T08:00:00Z");

/** A made-up station that is not in the catalogue. */
export function testStation(overrides: Partial<Station> = {}): Station {
  return {
    id: "test-harbour",
    name: "Test Harbour",
    region: "Brittany",
    country: "FR",
    lat: 48.38,
    lon: -4.49,
    timezone: "Europe/Paris",
    meanSpringRange_m: 4,
    seawardBearing_deg: 270,
    gauge: { id: "test/harbour", name: "Test Harbour", distance_km: 0 },
    ...overrides,
  };
}

const WEATHER = {
  temp_c: 18.2,
  feels_c: 17.4,
  windchill_c: 18.2,
  dew_c: 12.1,
  humidity_pct: 68,
  cloud_pct: 40,
  vis_km: 24,
  precip_mm: 0,
  pressure_hpa: 1012,
  wind_kph: 20,
  gust_kph: 31,
  wind_deg: 240,
};

const WAVES = {
  waveSig_m: 1.5,
  swell_m: 1.4,
  swellDir_deg: 270,
  swellPeriod_s: 9,
  swells: [{ height_m: 1.4, period_s: 9, dir_deg: 270 }],
  windSea: { height_m: 0.5, period_s: 4, dir_deg: 240 },
  waterTemp_c: 15.1,
  aqi: 42,
};

/** The same values for every hour, or a function of the hour's epoch time. */
type PerHour<Point> = Partial<Point> | ((time: number) => Partial<Point>);

export interface ForecastOverrides {
  now?: number;
  hour?: PerHour<HourlyPoint>;
  sea?: PerHour<WeatherPoint>;
  sources?: Partial<Record<keyof Sources, Partial<Source>>>;
}

const valuesAt = <Point>(values: PerHour<Point> | undefined, time: number) =>
  typeof values === "function" ? values(time) : values;

/** Steady weather and one swell, from yesterday to seven days ahead. */
export function forecastReply(station: Station, overrides: ForecastOverrides = {}): ForecastReply {
  const { now = NOW, hour, sea, sources } = overrides;
  const today = dateAt(now, station.timezone);
  const times = wholeHoursIn(
    spanOfDates(addDays(today, -1), addDays(today, FORECAST_DAYS), station.timezone),
  );
  const run = toIso(now - (now % (6 * HOUR)) - 6 * HOUR);
  const source = (name: keyof Sources, model: string): Source => ({
    status: "ok",
    model,
    sample: false,
    distance_km: 8,
    runs: [{ run, from: toIso(times[0]), to: toIso(times[times.length - 1]) }],
    ...sources?.[name],
  });
  return {
    fetchedAt: toIso(now),
    hourly: times.map((time) => ({
      ...WEATHER,
      ...WAVES,
      ...valuesAt(hour, time),
      time: toIso(time),
    })),
    sea: times.map((time) => ({
      ...WEATHER,
      wind_kph: 30,
      gust_kph: 42,
      ...valuesAt(sea, time),
      time: toIso(time),
    })),
    tides: [],
    astro: [],
    sources: {
      weather: source("weather", "GFS"),
      waves: source("waves", "GFS-Wave"),
      air: source("air", "GEFS-Aerosols"),
    },
  };
}

/** The same forecast as `useForecast` gives it, for tests of logic. */
export function testForecast(station: Station, overrides: ForecastOverrides = {}): Forecast {
  const { hourly, sea, sources } = forecastReply(station, overrides);
  return {
    hourly: hourly.map((point) => ({ ...point, time: Date.parse(point.time) })),
    sea: sea.map((point) => ({ ...point, time: Date.parse(point.time) })),
    sources,
  };
}

const HALF_TIDE = 372 * MINUTE;
const FORTNIGHT = 14.77 * DAY;
const SPRING_HIGH = NOW + 2 * HOUR;

/** A turn every 6 h 12 min, with springs and neaps. A spring high falls two hours after NOW. */
export function regularTurns(span: Span, springRange_m = 4): TideTurn[] {
  const first = Math.floor((span.start - SPRING_HIGH) / HALF_TIDE) - 1;
  const last = Math.ceil((span.end - SPRING_HIGH) / HALF_TIDE);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const step = first + index;
    const range = 0.75 + 0.25 * Math.cos((2 * Math.PI * step * HALF_TIDE) / FORTNIGHT);
    const high = step % 2 === 0;
    return {
      time: SPRING_HIGH + step * HALF_TIDE,
      height_m: roundTo(springRange_m * (0.6 + (high ? range : -range) / 2), 2),
      type: high ? "HIGH" : "LOW",
    };
  });
}

/** `turns` replaces the regular tide, and is shared out among the days. */
export function tidesReply(
  station: Station,
  from: string,
  to: string,
  overrides: Partial<TidesReply> & { turns?: TideTurn[] } = {},
): TidesReply {
  const span = spanOfDates(from, to, station.timezone);
  const { turns = regularTurns(span, station.meanSpringRange_m ?? 0), ...fields } = overrides;
  const eventOf = (turn: TideTurn) => ({ ...turn, stationId: station.id, time: toIso(turn.time) });
  const days = new Map(datesFromTo(from, to).map((date) => [date, [] as TideTurn[]]));
  for (const turn of turns) days.get(dateAt(turn.time, station.timezone))?.push(turn);
  const before = turns.findLast(({ time }) => time < span.start);
  const after = turns.find(({ time }) => time >= span.end);
  return {
    gauge: station.gauge,
    meanSpringRange_m: station.meanSpringRange_m,
    datum: "lowest astronomical tide",
    attribution: "Test constants",
    before: before ? eventOf(before) : null,
    after: after ? eventOf(after) : null,
    tides: [...days].map(([date, own]) => ({ date, events: own.map(eventOf), coefficient: null })),
    ...fields,
  };
}
