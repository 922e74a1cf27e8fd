/**
 * The shape of assets/data/stations.json. Long strings with a line for each station cost next to
 * nothing to load, where as many objects would delay the app's start.
 */
export interface PackedCatalogue {
  ids: string;
  /** Each line is `name|seaward bearing|index into gauges|km to the gauge`. */
  details: string;
  /** Each line holds the folded names that find the station, parted by `|`. */
  searchKeys: string;
  lats: number[];
  lons: number[];
  /** For each station, an index into `areas`. */
  areaIndexes: number[];
  /** Each line is `region|country|time zone`. */
  areas: string;
  /** A line for each area: its folded names, each closed by `|`, then words that only narrow. */
  areaKeys: string;
  /** Each line is `id in the tide database|row of the gauge's own station|spring range`. */
  gauges: string;
  countryNames: Record<string, string>;
}
