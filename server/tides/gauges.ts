import { stations, stationsById, type Station as GaugeRecord } from "@neaps/tide-database";
import { constituents, type HarmonicConstituent } from "@neaps/tide-predictor";
import { offsetMinutes } from "@/time";

/** What a prediction needs to know of a gauge. */
export interface GaugeConstants {
  harmonics: HarmonicConstituent[];
  /** Mean sea level above the datum. */
  meanLevel_m: number;
  /** Set at a subordinate gauge, whose harmonics and mean level are its reference gauge's. */
  offsets: GaugeRecord["offsets"];
}

const DATUM_NAMES: Record<string, string> = {
  CD: "chart datum",
  LAT: "lowest astronomical tide",
  LLWLT: "lower low water, large tide",
  MLLW: "mean lower low water",
  MLWS: "mean low water springs",
  MSL: "mean sea level",
  NLLW: "nearly lowest low water",
  TLT: "theoretical lowest tide",
};

// Norway counts its annual tide from the Earth's perihelion, 77° before the equinox that SA uses.
const PERIHELION_LEAD_DEG = 77;
const WINTER_AND_SUMMER = [Date.UTC(2020, 0), Date.UTC(2020, 6)];

function gaugeRecord(gaugeId: string): GaugeRecord {
  const record = stationsById.get(gaugeId);
  if (!record) throw new Error(`The tide database has no gauge ${gaugeId}.`);
  return record;
}

function standardOffset({ timezone }: GaugeRecord): number {
  return Math.min(...WINTER_AND_SUMMER.map((time) => offsetMinutes(time, timezone)));
}

function isPredictable(record: GaugeRecord): boolean {
  if (record.kind !== "tide" || record.harmonic_constituents.length === 0) return false;
  // Time offsets run from one gauge's clock to the other's. Across time zones they come out hours
  // wrong, and the database does not say which clocks were meant.
  const reference = record.offsets && gaugeRecord(record.offsets.reference);
  return !reference || standardOffset(reference) === standardOffset(record);
}

/** Every gauge that has predictions, as the tide database records it. */
export function predictableGauges(): GaugeRecord[] {
  return stations.filter(isPredictable);
}

function datumOf({ chart_datum, datums }: GaugeRecord): { code: string; meanLevel_m: number } {
  return chart_datum && chart_datum in datums
    ? { code: chart_datum, meanLevel_m: datums.MSL - datums[chart_datum] }
    : { code: "MSL", meanLevel_m: 0 };
}

function standardHarmonic(harmonic: HarmonicConstituent): HarmonicConstituent {
  return harmonic.name === "SA_KV"
    ? { ...harmonic, name: "SA", phase: harmonic.phase - PERIHELION_LEAD_DEG }
    : harmonic;
}

export function gaugeConstants(gaugeId: string): GaugeConstants {
  const record = gaugeRecord(gaugeId);
  return {
    harmonics: record.harmonic_constituents
      .map(standardHarmonic)
      .filter(({ name, amplitude }) => amplitude > 0 && name in constituents),
    meanLevel_m: datumOf(record).meanLevel_m,
    offsets: record.offsets,
  };
}

/** The datum in words, and the notice that the gauge's licence asks for. */
export function gaugeNotes(gaugeId: string): { datum: string; attribution: string } {
  const record = gaugeRecord(gaugeId);
  const name = DATUM_NAMES[datumOf(record).code];
  // The database names a source only for the datums that it worked out itself.
  const datum = record.datums_source ? `${name} (computed)` : name;
  return { datum, attribution: record.attribution };
}
