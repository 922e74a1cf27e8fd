import { distanceKm } from "@/geometry";
import { isAlmostTideless } from "@/tides/coefficient";
import { corrections } from "../corrections";
import { groupDuplicates, hasSamePosition, SAME_NAME_RADIUS_KM } from "../duplicates";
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

type PredictedRecord = LocatedRecord & TideSummary;

export interface TideGauge extends PredictedRecord {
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
const LOCK_THRESHOLD = { radiusKm: 3, rangeRatio: 5 };
const LAGOON_THRESHOLD = { radiusKm: 25, rangeRatio: 2 };
/** Many TICON positions are rounded to a minute of arc. */
const TICON_POSITION_TOLERANCE_KM = 2.5;

function locateRecord(sea: SeaGraph, record: GaugeRecord): LocatedRecord {
  const correctedPosition = corrections.gaugePositions.get(record.id);
  const [lat, lon] = correctedPosition ?? [record.latitude, record.longitude];
  if (correctedPosition) assertOnCoastline(sea, record.id, { lat, lon });
  return { record, lat, lon, shore: findShore(sea, { lat, lon }) };
}

function isOffshorePlatform(sea: SeaGraph, gauge: LocatedRecord): boolean {
  return (
    !ISLAND_NAME_PATTERN.test(gauge.record.name) &&
    !hasLandWithin(sea, gauge, MAX_OFFSHORE_DISTANCE_KM)
  );
}

function isInlandWater({ record, shore }: LocatedRecord): boolean {
  if (shore || isOfficial(record)) return false;
  return Math.max(getAmplitude(record, "M2"), getAmplitude(record, "K1")) < MIN_INLAND_AMPLITUDE_M;
}

/** Whether a gauge within `radiusKm` has a tide more than `rangeRatio` times as large. */
function hasLargerTideNearby(
  gauge: PredictedRecord,
  index: SpatialIndex<PredictedRecord>,
  { radiusKm, rangeRatio }: { radiusKm: number; rangeRatio: number },
): boolean {
  return index
    .findNear(gauge, { radiusKm })
    .some(
      ({ springRange_m }) =>
        !isAlmostTideless(springRange_m) && springRange_m > rangeRatio * gauge.springRange_m,
    );
}

function isBehindLock(gauge: PredictedRecord, index: SpatialIndex<PredictedRecord>): boolean {
  return !isOfficial(gauge.record) && hasLargerTideNearby(gauge, index, LOCK_THRESHOLD);
}

/** True if the name alone could mean another gauge, or the open coast beside a lagoon. */
function hasAmbiguousName(gauge: PredictedRecord, index: SpatialIndex<PredictedRecord>): boolean {
  const key = toComparisonKey(gauge.record.name);
  const hasNamesake = index
    .findNear(gauge, { radiusKm: SAME_NAME_RADIUS_KM })
    .some((other) => other !== gauge && toComparisonKey(other.record.name) === key);
  return hasNamesake || hasLargerTideNearby(gauge, index, LAGOON_THRESHOLD);
}

function isSameGaugeLocation(gauge: TideGauge, earlier: TideGauge): boolean {
  const isClose = isOfficial(gauge.record)
    ? hasSamePosition(gauge, earlier)
    : distanceKm(gauge, earlier) <= TICON_POSITION_TOLERANCE_KM;
  // Gauges on the two sides of a barrier island are close together, but hours apart.
  return isClose && haveSimilarTides(gauge, [earlier]);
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
  const predicted = mapWithProgress("Predicting a year at each gauge", records, (gauge) => ({
    ...gauge,
    ...summariseTides(gauge.record.id),
  }));

  const index = createSpatialIndex(predicted);
  const gauges = predicted
    .filter((gauge) => !isBehindLock(gauge, index))
    .map((gauge): TideGauge => {
      const towns = townIndex.findNear(gauge, { radiusKm: TOWN_SPELLING_RADIUS_KM });
      const name = getGaugeName(
        gauge.record,
        towns.map((town) => town.name),
        hasAmbiguousName(gauge, index),
      );
      return { ...gauge, name, aliases: [] };
    });
  return groupDuplicates(gauges, isSameGaugeLocation).map(([first, ...others]) => ({
    ...first,
    aliases: others.map(({ name }) => name),
  }));
}
