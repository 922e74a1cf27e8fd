// Readings that are worked out from a model's fields.
import { clamp } from "@/numbers";

const MAGNUS = { hpa: 6.105, factor: 17.27, celsius: 237.7 };

/** In hPa, by the Magnus formula. */
function saturationVapourPressure(temp_c: number): number {
  return MAGNUS.hpa * Math.exp((MAGNUS.factor * temp_c) / (MAGNUS.celsius + temp_c));
}

/** Percent. */
export function humidityFromDewPoint(temp_c: number, dew_c: number): number {
  return clamp((100 * saturationVapourPressure(dew_c)) / saturationVapourPressure(temp_c), 0, 100);
}

/** In °C. Perfectly dry air has none, so the humidity counts as at least 1%. */
export function dewPointFromHumidity(temp_c: number, humidity_pct: number): number {
  const vapourPressure = (clamp(humidity_pct, 1, 100) / 100) * saturationVapourPressure(temp_c);
  const exponent = Math.log(vapourPressure / MAGNUS.hpa);
  return (MAGNUS.celsius * exponent) / (MAGNUS.factor - exponent);
}

/** Steadman's apparent temperature in the shade, in °C. */
export function feelsLike(temp_c: number, humidity_pct: number, wind_kph: number): number {
  const vapourPressure = (humidity_pct / 100) * saturationVapourPressure(temp_c);
  const windAtHeadHeight = 0.75 * (wind_kph / 3.6);
  return temp_c + 0.348 * vapourPressure - 0.7 * windAtHeadHeight - 4.25;
}

/** The North American index, in °C. In mild or still air it is the temperature. */
export function windChill(temp_c: number, wind_kph: number): number {
  if (temp_c > 10 || wind_kph <= 4.8) return temp_c;
  const wind = wind_kph ** 0.16;
  return 13.12 + 0.6215 * temp_c - 11.37 * wind + 0.3965 * temp_c * wind;
}

/** The US EPA's bands since May 2024: PM2.5 in µg/m³, and the index at each end. */
const AQI_BANDS = [
  { pm25: [0, 9], index: [0, 50] },
  { pm25: [9.1, 35.4], index: [51, 100] },
  { pm25: [35.5, 55.4], index: [101, 150] },
  { pm25: [55.5, 125.4], index: [151, 200] },
  { pm25: [125.5, 225.4], index: [201, 300] },
  { pm25: [225.5, 325.4], index: [301, 500] },
];
const HIGHEST_AQI = 500;

/** The US air quality index, 0 to 500, of a mean PM2.5 concentration in µg/m³. */
export function airQualityIndex(meanPm25: number): number {
  // The nudge keeps a stored 35.499999 in the band that starts at 35.5.
  const truncated = Math.floor(meanPm25 * 10 + 1e-3) / 10;
  const band = AQI_BANDS.find(({ pm25 }) => truncated <= pm25[1]);
  if (!band) return HIGHEST_AQI;
  const { pm25, index } = band;
  const fraction = (truncated - pm25[0]) / (pm25[1] - pm25[0]);
  return Math.round(index[0] + fraction * (index[1] - index[0]));
}
