import type { ForecastReply, HourlyPoint } from "@/forecastSchema";
import type { Station } from "@/station";
import { dateAt, DAY } from "@/time";
import { createThrowawayDatabase } from "../../../dev/throwawayDatabase";
import { createApp } from "../../../server/app";
import { openMigratedDatabase } from "../../../server/database/migrate";
import { importModels } from "../../../server/import/importModels";
import { openStores } from "../../../server/openStores";
import { readSettings } from "../../../server/settings";
import type { ReferenceFile } from "./referenceFiles";

/** Imports `file` into a new database, which is dropped once `callback` has settled. */
export async function runWithImportedFile<T>(
  file: ReferenceFile,
  stations: readonly Station[],
  callback: (databaseUrl: string) => Promise<T>,
): Promise<T> {
  const { url, drop } = await createThrowawayDatabase();
  const db = await openMigratedDatabase(url, 0);
  try {
    await importModels(db, [file.path], { stations, now: Date.now() });
    return await callback(url);
  } finally {
    await db.destroy();
    await drop();
  }
}

/** Imports `file`, and returns the first 16 days of its run as the API serves them to each station. */
export function fetchServedHours(
  file: ReferenceFile,
  stations: readonly Station[],
): Promise<HourlyPoint[][]> {
  const runTime = Date.parse(file.fields[0].run);
  return runWithImportedFile(file, stations, async (databaseUrl) => {
    const { models, inbox, close } = await openStores(databaseUrl);
    const app = await createApp({
      models,
      inbox,
      now: Date.now,
      settings: readSettings({}),
      logger: false,
    });
    async function fetchHours({ id }: Station, fromTime: number): Promise<HourlyPoint[]> {
      const response = await app.inject(`/stations/${id}/forecast?from=${dateAt(fromTime, "UTC")}`);
      return response.json<ForecastReply>().hourly;
    }
    const requests = stations.map(async (station) => [
      ...(await fetchHours(station, runTime)),
      ...(await fetchHours(station, runTime + 8 * DAY)),
    ]);
    return Promise.all(requests).finally(close);
  });
}
