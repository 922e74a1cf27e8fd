import { getAirQualityCategory } from "@/weather/airQuality";

test.each([
  [50, "Good"],
  [51, "Moderate"],
  [101, "Unhealthy for sensitive groups"],
  [151, "Unhealthy"],
  [300, "Very unhealthy"],
  [301, "Hazardous"],
])("AQI %d is %s", (aqi, expected) => {
  expect(getAirQualityCategory(aqi)).toBe(expected);
});
