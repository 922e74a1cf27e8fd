import type { Sources } from "@/forecastSchema";
import { EXPLANATIONS } from "@/summary/explanations";
import {
  getAirQualityReading,
  getAirTemperatureReading,
  getPressureReading,
  getSwellReading,
  getWaterTemperatureReading,
  getWindReading,
} from "@/summary/forecastReadings";
import type { Summary } from "@/summary/hooks/useSummary";
import type { Reading } from "@/summary/reading";
import { getFishReading, getSunReading } from "@/summary/skyReadings";
import { getCoefficientReading, getNextTideReading } from "@/summary/tideReadings";
import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";

/** One Summary tile and its Info screen. */
export interface Measure {
  /** The last segment of the Info screen's route. */
  id: string;
  title: string;
  /** Measures with the same `section` share a row and an index entry. */
  section: string;
  icon: IconName;
  tone: Tone;
  dataSource: "tides" | "device" | keyof Sources;
  tab: { name: string; title: string };
  getReading(summary: Summary): Reading;
  /** Markdown. */
  explanation: string;
}

export const MEASURES: readonly Measure[] = [
  {
    id: "next-tide",
    title: "Next tide",
    section: "Next tide",
    icon: "waves",
    tone: "tide",
    dataSource: "tides",
    tab: { name: "tides", title: "Tides" },
    getReading: getNextTideReading,
    explanation: EXPLANATIONS.nextTide,
  },
  {
    id: "coefficient",
    title: "Coefficient",
    section: "Coefficient and swell",
    icon: "chart-bar",
    tone: "tide",
    dataSource: "tides",
    tab: { name: "tides", title: "Tides" },
    getReading: getCoefficientReading,
    explanation: EXPLANATIONS.coefficient,
  },
  {
    id: "swell",
    title: "Swell",
    section: "Coefficient and swell",
    icon: "surfing",
    tone: "swell",
    dataSource: "waves",
    tab: { name: "surf", title: "Surf" },
    getReading: getSwellReading,
    explanation: EXPLANATIONS.swell,
  },
  {
    id: "fish",
    title: "Fish activity",
    section: "Fish activity and pressure",
    icon: "fish",
    tone: "fish",
    dataSource: "device",
    tab: { name: "fish", title: "Fish" },
    getReading: getFishReading,
    explanation: EXPLANATIONS.fish,
  },
  {
    id: "pressure",
    title: "Pressure",
    section: "Fish activity and pressure",
    icon: "gauge",
    tone: "action",
    dataSource: "weather",
    tab: { name: "barometer", title: "Barometer" },
    getReading: getPressureReading,
    explanation: EXPLANATIONS.pressure,
  },
  {
    id: "sun",
    title: "Sunrise and sunset",
    section: "Sunrise and sunset",
    icon: "weather-sunset",
    tone: "fish",
    dataSource: "device",
    tab: { name: "sky", title: "Sun & Moon" },
    getReading: getSunReading,
    explanation: EXPLANATIONS.sun,
  },
  {
    id: "wind",
    title: "Wind",
    section: "Wind and air temperature",
    icon: "weather-windy",
    tone: "action",
    dataSource: "weather",
    tab: { name: "wind", title: "Wind" },
    getReading: getWindReading,
    explanation: EXPLANATIONS.wind,
  },
  {
    id: "air-temperature",
    title: "Air temperature",
    section: "Wind and air temperature",
    icon: "thermometer",
    tone: "fish",
    dataSource: "weather",
    tab: { name: "weather", title: "Weather" },
    getReading: getAirTemperatureReading,
    explanation: EXPLANATIONS.airTemperature,
  },
  {
    id: "water-temperature",
    title: "Water temperature",
    section: "Water temperature and air quality",
    icon: "coolant-temperature",
    tone: "swell",
    dataSource: "weather",
    tab: { name: "marine", title: "Marine" },
    getReading: getWaterTemperatureReading,
    explanation: EXPLANATIONS.waterTemperature,
  },
  {
    id: "air-quality",
    title: "Air quality",
    section: "Water temperature and air quality",
    icon: "leaf",
    tone: "good",
    dataSource: "air",
    tab: { name: "weather", title: "Weather" },
    getReading: getAirQualityReading,
    explanation: EXPLANATIONS.airQuality,
  },
];
