/** The US EPA's category for an air quality index. */
export function getAirQualityCategory(aqi: number): string {
  if (aqi <= 50) return "Good";
  if (aqi <= 100) return "Moderate";
  if (aqi <= 150) return "Unhealthy for sensitive groups";
  if (aqi <= 200) return "Unhealthy";
  return aqi <= 300 ? "Very unhealthy" : "Hazardous";
}
