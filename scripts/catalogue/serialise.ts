import { roundTo } from "@/numbers";
import { fold } from "@/stations/fold";
import { getCountryNames, type Area } from "./areas";
import type { StationRow } from "./buildStations";
import { assertCorrectionsMatch, corrections } from "./corrections";
import { toSearchKeys } from "./names";

/**
 * The format of assets/data/stations.json. Each string has one line per station, area or gauge.
 * A few long strings parse much faster than an object per station.
 */
interface PackedCatalogue {
  ids: string;
  /** `name|seaward bearing`, then `|index into gauges|distance in km` if the station has tides. */
  details: string;
  /** The folded names that find the station, separated by `|`. */
  searchKeys: string;
  lats: number[];
  lons: number[];
  /** For each station, an index into `areas`. */
  areaIndexes: number[];
  /** `region|country|time zone`. */
  areas: string;
  /** The area's folded names, each followed by `|`, then its state and country codes. */
  areaKeys: string;
  /** `id in the tide database|name|mean spring range in metres`. */
  gauges: string;
  countryNames: Record<string, string>;
}

/** Countries where users name the county or province more often than the region. */
const COUNTY_SEARCH_COUNTRIES = new Set(["ES", "FR", "GB", "IE", "IT", "US"]);

function getAreaNames({ country, region, county }: Area): string[] {
  const { name, native } = getCountryNames(country);
  return [region, name, native, COUNTY_SEARCH_COUNTRIES.has(country) ? county : null].filter(
    (value) => value !== null,
  );
}

function formatAreaKeys(area: Area): string {
  const names = getAreaNames(area).flatMap((name) => [
    name,
    ...(corrections.areaAliases.get(name) ?? []),
  ]);
  return [...toSearchKeys(names), fold(`${area.stateCode ?? ""} ${area.country}`)].join("|");
}

/** Returns the index of `line` in `table`, appending it if it is new. */
function internLine(table: Map<string, number>, line: string): number {
  const index = table.get(line) ?? table.size;
  table.set(line, index);
  return index;
}

export function serialiseCatalogue(rows: readonly StationRow[]): string {
  assertCorrectionsMatch("areaAliases", rows.flatMap(getAreaNames));

  const gaugeTable = new Map<string, number>();
  const details = rows.map(({ name, seawardBearing, tideSource }) => {
    if (!tideSource) return [name, seawardBearing].join("|");
    const { gauge, distanceKm } = tideSource;
    const gaugeIndex = internLine(
      gaugeTable,
      [gauge.record.id, gauge.name, gauge.springRange_m].join("|"),
    );
    return [name, seawardBearing, gaugeIndex, roundTo(distanceKm, 1)].join("|");
  });

  const areaTable = new Map<string, number>();
  const areaIndexes = rows.map((row) => {
    const area = [row.region, row.country, row.timezone].join("|");
    return internLine(areaTable, `${area}\t${formatAreaKeys(row)}`);
  });
  const areaLines = [...areaTable.keys()].map((line) => line.split("\t"));

  const packed: PackedCatalogue = {
    ids: rows.map(({ id }) => id).join("\n"),
    details: details.join("\n"),
    searchKeys: rows
      .map(({ name, aliases }) => toSearchKeys([name, ...aliases]).join("|"))
      .join("\n"),
    lats: rows.map(({ lat }) => roundTo(lat, 3)),
    lons: rows.map(({ lon }) => roundTo(lon, 3)),
    areaIndexes,
    areas: areaLines.map(([area]) => area).join("\n"),
    areaKeys: areaLines.map(([, keys]) => keys).join("\n"),
    gauges: [...gaugeTable.keys()].join("\n"),
    countryNames: Object.fromEntries(
      rows.map(({ country }) => [country, getCountryNames(country).name]),
    ),
  };
  return `${JSON.stringify(packed)}\n`;
}
