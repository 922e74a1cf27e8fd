// Selects and ranks the records of the tide database.
import type { Station as GaugeRecord } from "@neaps/tide-database";
import { predictableGauges } from "../../../server/tides/gauges";
import { assertCorrectionsMatch, corrections } from "../corrections";

export type { GaugeRecord };

/** Inland networks, and providers whose phases are hours from those of neighbouring gauges. */
const EXCLUDED_PROVIDER_PATTERN = /-(usgs|crms|cdwr|sfwmd|nwfwmd|ncdem|hct|da_sat|da_mm|cm)$/;

/** TICON's constants are research fits to sea-level records. The others are from tide authorities. */
export function isOfficial({ id }: GaugeRecord): boolean {
  return !id.startsWith("ticon/");
}

/** In metres. */
export function getAmplitude(record: GaugeRecord, constituent: string): number {
  return record.harmonic_constituents.find(({ name }) => name === constituent)?.amplitude ?? 0;
}

function sortByPriority(records: readonly GaugeRecord[]): GaugeRecord[] {
  const referenceIds = new Set(records.map(({ offsets }) => offsets?.reference));
  function getPriority(record: GaugeRecord): number {
    if (record.type === "subordinate") return 0;
    if (!isOfficial(record)) return 1;
    return referenceIds.has(record.id) ? 3 : 2;
  }
  return records.toSorted(
    (a, b) => getPriority(b) - getPriority(a) || (b.quality?.score ?? 0) - (a.quality?.score ?? 0),
  );
}

/** The usable records, with the authorities' main gauges first. */
export function loadGaugeRecords(excludeNonCommercial: boolean): GaugeRecord[] {
  const records = predictableGauges();
  const ids = records.map(({ id }) => id);
  assertCorrectionsMatch("excludedGauges", ids);
  assertCorrectionsMatch("gaugePositions", ids);
  assertCorrectionsMatch("gaugeNames", [...ids, ...records.map(({ name }) => name)]);
  return sortByPriority(
    records
      .filter(
        ({ id }) => !EXCLUDED_PROVIDER_PATTERN.test(id) && !corrections.excludedGauges.has(id),
      )
      .filter(({ license }) => license.commercial_use || !excludeNonCommercial),
  );
}
