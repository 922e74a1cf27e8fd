import type { Station } from "@/station";
import { findArea, type Area } from "./areas";
import { assignGauge } from "./gauges/assignment";
import { createCandidateFinder, isBorrowable, type Candidate } from "./gauges/borrowing";
import { measureBorrowingError, type ErrorSummary } from "./gauges/crossValidation";
import { loadGauges } from "./gauges/loadGauges";
import { assignIds, attachReleasedIds } from "./ids";
import { qualifyNamesakes } from "./namesakes";
import { mapWithProgress } from "./progress";
import { sortByProminence } from "./ranking";
import { computeSeawardBearing } from "./sea/bearing";
import type { Ring } from "./sea/coastline";
import { createSeaGraph } from "./sea/graph";
import { rasteriseCoastline } from "./sea/raster";
import { findShore, isOnWaterfront } from "./sea/shore";
import { selectSites, type Site } from "./sites";
import { createSpatialIndex } from "./spatialIndex";
import { correctTowns } from "./towns/correctTowns";
import { loadTowns } from "./towns/loadTowns";

export interface StationRow extends Site, Area {
  id: string;
  /** The gauge whose tides the station shows. */
  tideSource: Candidate | null;
  seawardBearing: number | null;
}

interface BuildOptions {
  coastline: readonly Ring[];
  releasedStations: readonly Station[];
  excludeNonCommercial: boolean;
}

interface BuildResult {
  /** Most prominent first. */
  rows: StationRow[];
  borrowingError: ErrorSummary[];
}

/** A city of this size reaches the sea even when its centre is a few kilometres inland. */
const MIN_CITY_POPULATION = 100_000;

/** A site without tides is listed only if it is on the waterfront or already released. */
function isPublishable(
  site: Site & Pick<StationRow, "tideSource"> & { releasedId?: string },
): boolean {
  if (site.tideSource || site.releasedId || isOnWaterfront(site.shore)) return true;
  return (site.town?.population ?? 0) >= MIN_CITY_POPULATION;
}

export function buildStations({
  coastline,
  releasedStations,
  excludeNonCommercial,
}: BuildOptions): BuildResult {
  console.log("Rasterising the coastline");
  const sea = createSeaGraph(rasteriseCoastline(coastline));
  console.log("Loading towns");
  const townIndex = createSpatialIndex(correctTowns(sea, loadTowns()));
  const gauges = loadGauges(sea, townIndex, excludeNonCommercial);
  const gaugeIndex = createSpatialIndex(gauges);
  const sites = attachReleasedIds(
    selectSites(sea, townIndex, gaugeIndex),
    releasedStations,
    ({ name, lat, lon }): Site => ({
      name,
      lat,
      lon,
      aliases: [],
      shore: findShore(sea, { lat, lon }),
    }),
  );

  const findCandidates = createCandidateFinder(sea, gauges.filter(isBorrowable));
  const assignedSites = mapWithProgress("Routing to gauges by water", sites, (site) => {
    const candidates = findCandidates(site.ownGauge ?? site);
    return { ...site, candidates, tideSource: assignGauge(site, candidates, gaugeIndex) };
  }).filter(isPublishable);
  const rows = mapWithProgress("Finding areas and bearings", assignedSites, (site) => ({
    ...site,
    ...findArea(site, townIndex),
    seawardBearing: computeSeawardBearing(sea, site),
  }));

  const borrowingPlaces = rows
    .filter(({ tideSource, candidates }) => tideSource === candidates[0])
    .map(({ candidates }) => candidates);
  const trials = rows.flatMap(({ ownGauge, candidates }) =>
    ownGauge ? [{ heldOut: ownGauge, candidates }] : [],
  );
  return {
    rows: qualifyNamesakes(assignIds(sortByProminence(rows, townIndex)), townIndex),
    borrowingError: measureBorrowingError(borrowingPlaces, trials),
  };
}
