import { useCallback, useEffect, useRef, useState } from "react";
import { findStationsNearMe, type NearMeResult } from "@/home/nearMe";
import { services } from "@/services";
import { useSettings } from "@/settings/hooks/useSettings";

type NearMeState = NearMeResult | { status: "idle" | "locating" };

interface NearMe {
  nearMe: NearMeState;
  startNearMe(): void;
  /** Also discards the result of a request that is still pending. */
  resetNearMe(): void;
}

export function useNearMe(): NearMe {
  const { locationDenied } = useSettings();
  const [nearMe, setNearMe] = useState<NearMeState>({ status: "idle" });
  const latestRequestId = useRef(0);

  const startNearMe = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    setNearMe({ status: "locating" });
    const result = await findStationsNearMe(locationDenied);
    if (requestId === latestRequestId.current) setNearMe(result);
  }, [locationDenied]);

  const resetNearMe = useCallback(() => {
    latestRequestId.current++;
    setNearMe({ status: "idle" });
  }, []);

  // Resumes when the user returns from granting access in the system settings.
  useEffect(() => {
    if (nearMe.status !== "denied") return;
    const { onForeground, location } = services();
    return onForeground(async () => {
      if ((await location.getPermissionStatus()) === "granted") await startNearMe();
    });
  }, [nearMe.status, startNearMe]);

  return { nearMe, startNearMe, resetNearMe };
}
