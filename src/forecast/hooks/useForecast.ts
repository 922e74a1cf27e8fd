import { useMemo } from "react";
import type { Parts } from "@/forecast/cache/parts";
import { forecastFeed, forecastIn } from "@/forecast/forecastFeed";
import { useFeed } from "@/forecast/hooks/useFeed";
import type { Forecast } from "@/forecast/hours";
import type { Loaded } from "@/forecast/loaded";
import type { Station } from "@/station";

const dataIn = (parts: Parts): Forecast | null => forecastIn(parts.forecast);

export function useForecast({ id }: Station): Loaded<Forecast> {
  const feed = useMemo(() => forecastFeed(id), [id]);
  return useFeed(feed, dataIn);
}
