import packed from "@/assets/data/stations.json";
import type { Station } from "@/station";

/** "Nouvelle-Aquitaine, France": what tells a station from its namesakes. */
export function placeText({ region, country }: Pick<Station, "region" | "country">): string {
  const countryNames: Record<string, string> = packed.countryNames;
  return region === null ? countryNames[country] : `${region}, ${countryNames[country]}`;
}
