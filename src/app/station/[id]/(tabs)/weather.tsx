export { WeatherTab as default } from "@/weather/components/WeatherTab";
