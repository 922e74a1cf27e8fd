import { searchStations } from "@/stations/search";
import { createFakeServices, type FakeOptions } from "./fakeServices";
import { renderApp } from "./renderApp";
import { forecastReply, type ForecastOverrides } from "./replies";

/** Renders a tab of the Brest station, with `overrides` applied to the served forecast. */
export function renderTab(tab: string, overrides: ForecastOverrides = {}, options?: FakeOptions) {
  const [station] = searchStations("brest");
  const services = createFakeServices(options);
  services.forecasts.forecast.mockResolvedValue(forecastReply(station, overrides));
  return renderApp(`/station/${station.id}/${tab}`, services);
}
