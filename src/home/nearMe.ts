import { withDeadline } from "@/deadline";
import { services } from "@/services";
import { changeSettings } from "@/settings/hooks/useSettings";
import { nearestStations, type NearbyStation } from "@/stations/nearest";
import { SECOND } from "@/time";

const NEARBY_STATION_COUNT = 10;
const FIX_TIMEOUT = 10 * SECOND;

export type NearMeResult =
  | { status: "found"; stations: readonly NearbyStation[] }
  | { status: "denied" | "timeout" | "unavailable" };

/** Prompts for permission or, after a stored denial that still holds, opens the system settings. */
async function obtainPermission(wasDenied: boolean): Promise<boolean> {
  const { location, openSystemSettings } = services();
  if (wasDenied && (await location.getPermissionStatus()) === "denied") {
    await openSystemSettings();
    return false;
  }
  const isGranted = await location.requestPermission();
  changeSettings({ locationDenied: !isGranted });
  return isGranted;
}

/** The stations nearest to one location fix. The fix is neither stored nor sent. */
export async function findStationsNearMe(wasDenied: boolean): Promise<NearMeResult> {
  try {
    if (!(await obtainPermission(wasDenied))) return { status: "denied" };
    const position = await withDeadline(services().location.getPosition(), FIX_TIMEOUT, () => null);
    if (!position) return { status: "timeout" };
    return { status: "found", stations: nearestStations(position, NEARBY_STATION_COUNT) };
  } catch {
    // expo-location rejects when location services are switched off.
    return { status: "unavailable" };
  }
}
