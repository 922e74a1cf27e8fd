import { addDays } from "@/dates";
import { useForecast } from "@/forecast/hooks/useForecast";
import { useTides } from "@/forecast/hooks/useTides";
import type { Forecast } from "@/forecast/hours";
import type { Loaded } from "@/forecast/loaded";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat, type Format } from "@/settings/hooks/useFormat";
import { useOpenStation, type OpenStation } from "@/stations/hooks/useOpenStation";

/** The inputs of every Summary tile. */
export interface Summary extends OpenStation {
  forecast: Loaded<Forecast>;
  tides: Loaded<Tides>;
  format: Format;
}

export function useSummary(): Summary {
  const openStation = useOpenStation();
  const { station, day } = openStation;
  const forecast = useForecast(station);
  // Late in the day, the next two turns fall on the following date.
  const tides = useTides(station, day.date, addDays(day.date, 1));
  return { ...openStation, forecast, tides, format: useFormat() };
}
