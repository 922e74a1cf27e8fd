import type { TabItem } from "@/ui/TabBar";

export interface StationTab extends TabItem {
  /** What the More list says of it. A tab without one is in the bar. */
  underMore?: string;
  hasMonthTable?: boolean;
}

export const STATION_TABS: readonly StationTab[] = [
  { name: "index", title: "Summary", icon: "view-grid-outline" },
  { name: "tides", title: "Tides", icon: "waves", hasMonthTable: true },
  { name: "surf", title: "Surf", icon: "surfing" },
  { name: "fish", title: "Fish", icon: "fish", hasMonthTable: true },
  { name: "more", title: "More", icon: "dots-horizontal" },
  {
    name: "sky",
    title: "Sun & Moon",
    icon: "theme-light-dark",
    underMore: "Daylight, moon phase and eclipses",
  },
  {
    name: "barometer",
    title: "Barometer",
    icon: "gauge",
    underMore: "Pressure, its trend and the fishing gauge",
  },
  {
    name: "wind",
    title: "Wind",
    icon: "weather-windy",
    underMore: "Speed, gusts and force on land and at sea",
  },
  {
    name: "weather",
    title: "Weather",
    icon: "weather-partly-cloudy",
    underMore: "Temperature, rain and cloud at the coast",
  },
  {
    name: "marine",
    title: "Marine",
    icon: "sail-boat",
    underMore: "Wind, waves and weather in open water",
  },
];

export function stationTab(name: string): StationTab {
  return STATION_TABS.find((tab) => tab.name === name) ?? STATION_TABS[0];
}
