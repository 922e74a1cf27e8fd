// Leave-one-out cross-validation of borrowed tides: each gauge is held out in turn, borrows from the
// others as a place would, and is compared with its own predictions.
import { isAlmostTideless } from "@/tides/coefficient";
import { MAX_BORROWING_DISTANCE_KM, selectBorrowedGauge, type Candidate } from "./borrowing";
import { getHighWaterDifferences, type TideSummary } from "./predictions";

/** The candidates of one place or held-out gauge, nearest first. */
type Candidates = readonly Candidate<TideSummary>[];

interface Trial {
  heldOut: TideSummary;
  candidates: Candidates;
}

interface Sample {
  error_min: number;
  weight: number;
}

export interface ErrorSummary {
  distance: string;
  placeCount: number;
  trialCount: number;
  median_min: number;
  p90_min: number;
}

const BAND_LIMITS_KM = [10, 25, 50, MAX_BORROWING_DISTANCE_KM];

function getBandIndex([nearest]: Candidates): number {
  return BAND_LIMITS_KM.findIndex((limit) => nearest.distanceKm <= limit);
}

function hasTide([nearest]: Candidates): boolean {
  return !isAlmostTideless(nearest.gauge.springRange_m);
}

function hasComparisonGauge(candidates: Candidates): boolean {
  return candidates.length > 1;
}

function getWeightedPercentile(samples: readonly Sample[], fraction: number): number {
  const threshold = fraction * samples.reduce((sum, { weight }) => sum + weight, 0);
  let cumulativeWeight = 0;
  for (const { error_min, weight } of samples.toSorted((a, b) => a.error_min - b.error_min)) {
    cumulativeWeight += weight;
    if (cumulativeWeight >= threshold) return error_min;
  }
  return NaN;
}

/** Weights the trials with and without a comparison gauge to match the places' proportions. */
function sampleErrors(places: readonly Candidates[], trials: readonly Trial[]): Sample[] {
  return [true, false].flatMap((stratum) => {
    const isInStratum = (candidates: Candidates): boolean =>
      hasComparisonGauge(candidates) === stratum;
    const stratumTrials = trials.filter(({ candidates }) => isInStratum(candidates));
    const trialWeight = places.filter(isInStratum).length / stratumTrials.length;
    return stratumTrials.flatMap(({ heldOut, candidates }) => {
      const errors = getHighWaterDifferences(heldOut, candidates[0].gauge);
      return errors.map((error_min) => ({ error_min, weight: trialWeight / errors.length }));
    });
  });
}

/**
 * The error in high-water time for each distance band, then overall. Gauges are closer to each other
 * than places are to gauges, so trials are weighted to the distribution of `borrowingPlaces`.
 */
export function measureBorrowingError(
  borrowingPlaces: readonly Candidates[],
  allTrials: readonly Trial[],
): ErrorSummary[] {
  const places = borrowingPlaces.filter(hasTide);
  const trials = allTrials.filter(
    ({ candidates }) => selectBorrowedGauge(candidates) && hasTide(candidates),
  );
  const bands = BAND_LIMITS_KM.map((limit, index) => {
    const bandPlaces = places.filter((candidates) => getBandIndex(candidates) === index);
    const bandTrials = trials.filter(({ candidates }) => getBandIndex(candidates) === index);
    return {
      distance: `${BAND_LIMITS_KM[index - 1] ?? 0}–${limit} km`,
      placeCount: bandPlaces.length,
      trialCount: bandTrials.length,
      samples: sampleErrors(bandPlaces, bandTrials),
    };
  });
  const overall = {
    distance: "All",
    placeCount: places.length,
    trialCount: trials.length,
    samples: bands.flatMap(({ samples }) => samples),
  };
  return [...bands, overall].map(({ samples, ...counts }) => ({
    ...counts,
    median_min: getWeightedPercentile(samples, 0.5),
    p90_min: getWeightedPercentile(samples, 0.9),
  }));
}
