import { isAlmostTideless } from "@/tides/coefficient";
import { corrections } from "../corrections";
import { groupDuplicates, SAME_NAME_RADIUS_KM } from "../duplicates";
import { toComparisonKey } from "../names";
import { mapWithProgress } from "../progress";
import type { SeaGraph } from "../sea/graph";
import { assertOnCoastline, findShore, hasLandWithin, type ShorePosition } from "../sea/shore";
import { createSpatialIndex, type SpatialIndex } from "../spatialIndex";
import type { Town } from "../towns/loadTowns";
import { getGaugeName } from "./names";
import { haveSimilarTides, summariseTides, type TideSummary } from "./predictions";
import { getAmplitude, isOfficial, loadGaugeRecords, type GaugeRecord } from "./records";

interface LocatedRecord extends ShorePosition {
  record: GaugeRecord;
}

export interface TideGauge extends LocatedRecord, TideSummary {
  name: string;
  /** The names of the gauges that were merged into this one. */
  aliases: string[];
}

/** Inland, a smaller M2 and K1 indicate a lake, or a river above the tidal limit. */
const MIN_INLAND_AMPLITUDE_M = 0.08;
/** Gauges further from land are on oil platforms and buoys. */
const MAX_OFFSHORE_DISTANCE_KM = 12;
/** The coastline omits the smallest islands. */
const ISLAND_NAME_PATTERN = /\b(Key|Cay|Atoll|Islands?)\b/;
const TOWN_SPELLING_RADIUS_KM = 25;
const LOCK_RADIUS_KM = 3;
const LOCK_RANGE_RATIO = 5;

function locateRecord(sea: SeaGraph, record: GaugeRecord): LocatedRecord {
  const correctedPosition = corrections.gaugePositions.get(record.id);
  const [lat, lon] = correctedPosition ?? [record.latitude, record.longitude];
  if (correctedPosition) assertOnCoastline(sea, record.id, { lat, lon });
  return { record, lat, lon, shore: findShore(sea, { lat, lon }) };
}

function isOffshorePlatform(sea: SeaGraph, gauge: LocatedRecord): boolean {
  const name = corrections.gaugeNames.get(gauge.record.name) ?? gauge.record.name;
  return !ISLAND_NAME_PATTERN.test(name) && !hasLandWithin(sea, gauge, MAX_OFFSHORE_DISTANCE_KM);
}

function isInlandWater({ record, shore }: LocatedRecord): boolean {
  if (shore || isOfficial(record)) return false;
  return Math.max(getAmplitude(record, "M2"), getAmplitude(record, "K1")) < MIN_INLAND_AMPLITUDE_M;
}

/** A gauge behind a lock or sluice has a small fraction of the range of the gauge outside it. */
function isBehindLock(gauge: TideGauge, gaugeIndex: SpatialIndex<TideGauge>): boolean {
  if (isOfficial(gauge.record)) return false;
  return gaugeIndex
    .findNear(gauge, { radiusKm: LOCK_RADIUS_KM })
    .some(
      ({ springRange_m }) =>
        !isAlmostTideless(springRange_m) && springRange_m > LOCK_RANGE_RATIO * gauge.springRange_m,
    );
}

/** One gauge per location, with the authorities' main gauges first. */
export function loadGauges(
  sea: SeaGraph,
  townIndex: SpatialIndex<Town>,
  excludeNonCommercial: boolean,
): TideGauge[] {
  const records = loadGaugeRecords(excludeNonCommercial)
    .map((record) => locateRecord(sea, record))
    .filter((gauge) => !isOffshorePlatform(sea, gauge) && !isInlandWater(gauge));

  const recordIndex = createSpatialIndex(records);
  const gauges = mapWithProgress("Predicting a year at each gauge", records, (gauge): TideGauge => {
    const { record } = gauge;
    const isAmbiguous = recordIndex
      .findNear(gauge, { radiusKm: SAME_NAME_RADIUS_KM })
      .some(
        (other) =>
          other !== gauge && toComparisonKey(other.record.name) === toComparisonKey(record.name),
      );
    const townNames = townIndex
      .findNear(gauge, { radiusKm: TOWN_SPELLING_RADIUS_KM })
      .map(({ name }) => name);
    return {
      ...gauge,
      ...summariseTides(record.id),
      name: getGaugeName(record, townNames, isAmbiguous),
      aliases: [],
    };
  });

  const gaugeIndex = createSpatialIndex(gauges);
  const tidalGauges = gauges.filter((gauge) => !isBehindLock(gauge, gaugeIndex));
  // Gauges on the two sides of a barrier island are close together, but hours apart.
  return groupDuplicates(tidalGauges, (a, b) => haveSimilarTides(a, [b])).map(
    ([first, ...others]) => ({
      ...first,
      aliases: others.map(({ name }) => name),
    }),
  );
}
