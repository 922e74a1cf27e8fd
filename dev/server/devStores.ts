import { openStores } from "../../server/openStores";
import type { ModelStore, Stores } from "../../server/stores";

function sampleUntilImported(sample: ModelStore, imported: ModelStore): ModelStore {
  const inUse = async (): Promise<ModelStore> =>
    (await imported.newestRuns()).length > 0 ? imported : sample;
  return {
    read: async (station, span) => (await inUse()).read(station, span),
    revision: async () => (await inUse()).revision(),
    newestRuns: async () => (await inUse()).newestRuns(),
  };
}

/** With no database, the weather is the sample's and suggestions are accepted but not kept. */
export async function openDevStores(sample: ModelStore, databaseUrl?: string): Promise<Stores> {
  if (!databaseUrl)
    return { models: sample, inbox: { add: async () => {} }, close: async () => {} };
  const stores = await openStores(databaseUrl);
  return { ...stores, models: sampleUntilImported(sample, stores.models) };
}
