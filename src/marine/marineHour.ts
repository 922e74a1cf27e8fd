import { hourAt, seaHourAt, type Forecast, type Hour } from "@/forecast/hours";

/** The station's waves and water temperature, with every weather field taken from offshore. */
export function getMarineHour(forecast: Forecast, time: number): Hour {
  return { ...hourAt(forecast, time), ...seaHourAt(forecast, time) };
}
