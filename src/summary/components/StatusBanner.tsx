import type { ReactElement } from "react";
import { useOnline } from "@/connectivity";
import { LoadBanner } from "@/forecast/components/LoadBanner";
import { RetryBanner } from "@/forecast/components/RetryBanner";
import { NO_DATA_MESSAGE, type Loaded } from "@/forecast/loaded";
import { Banner } from "@/ui/Banner";

/** One banner for the load states of several requests. Earlier `requests` take priority. */
export function StatusBanner({
  requests,
}: {
  requests: readonly Loaded<unknown>[];
}): ReactElement | null {
  const online = useOnline();

  if (!online) {
    const cached = requests.find(({ data }) => data !== null);
    if (cached) return <LoadBanner loaded={cached} />;
    if (!requests.some(({ state }) => state === "stale")) return null;
    return <Banner icon="cloud-off-outline" tone="quiet" text={NO_DATA_MESSAGE} />;
  }

  const failedRequests = requests.filter(({ state }) => state === "error");
  if (failedRequests.length === 0) return null;
  const retryRequests = async (): Promise<void> => {
    await Promise.all(failedRequests.map(({ refresh }) => refresh()));
  };
  const failed = { ...failedRequests[0], refresh: retryRequests };
  if (failed.data !== null) return <LoadBanner loaded={failed} />;
  return <RetryBanner loaded={failed} text={`Could not load. ${failed.error}`} />;
}
