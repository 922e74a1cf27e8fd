import file from "./corrections.json";

function toMap<Value>(section: Record<string, Value>): ReadonlyMap<string, Value> {
  return new Map(Object.entries(section));
}

export const corrections = {
  /** Gauge id to the reason for its exclusion. */
  excludedGauges: toMap(file.excludedGauges),
  /** Gauge id to [latitude, longitude]. */
  gaugePositions: toMap(file.gaugePositions),
  /** Gauge id, or name in the tide database, to display name. */
  gaugeNames: toMap(file.gaugeNames),
  /** "Name, country code" to [latitude, longitude]. */
  addedPlaces: toMap(file.addedPlaces),
  /** "Name, country code" to display name. */
  townNames: toMap(file.townNames),
  /** "Name, country code" to further names that find the town. */
  townAliases: toMap(file.townAliases),
  /** Region or country name to display name. */
  areaNames: toMap(file.areaNames),
  /** Region or country name to further names that find it. */
  areaAliases: toMap(file.areaAliases),
};

/** Throws if a key of `section` matches nothing, which means that the entry is stale or misspelt. */
export function assertCorrectionsMatch(
  section: keyof typeof corrections,
  validKeys: Iterable<string>,
): void {
  const valid = new Set(validKeys);
  const unmatched = [...corrections[section].keys()].filter((key) => !valid.has(key));
  if (unmatched.length > 0) {
    throw new Error(`corrections.json: ${section} has unmatched keys: ${unmatched.join("; ")}`);
  }
}
