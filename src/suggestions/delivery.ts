import { proxy, useSnapshot } from "valtio";
import { isOnline, onReconnect } from "@/connectivity";
import { services, type Unsubscribe } from "@/services";
import { changeItem, findItem, queueRecord, type QueueItem } from "@/suggestions/hooks/useQueue";
import { suggestionSchema } from "@/suggestionSchema";
import { MINUTE } from "@/time";
import { showToast } from "@/ui/useToast";

export const MAX_ATTEMPTS = 3;
const RETRY_AFTER = 5 * MINUTE;

export const UNTRIED = { status: "queued", failedAttempts: 0, error: null } as const;

const underWay = proxy<Record<string, boolean>>({});
let retry: ReturnType<typeof setTimeout> | undefined;

export function useIsSending(id: string): boolean {
  return useSnapshot(underWay)[id] === true;
}

function countFailure(item: QueueItem, error: string): void {
  const failedAttempts = item.failedAttempts + 1;
  if (failedAttempts < MAX_ATTEMPTS) {
    changeItem(item.id, { failedAttempts, error });
    clearTimeout(retry);
    retry = setTimeout(deliverAll, RETRY_AFTER);
  } else {
    changeItem(item.id, { failedAttempts, error, status: "failed" });
    showToast("Your suggestion could not be sent. It is kept under Send suggestion.");
  }
}

/** Makes one attempt, if the item is waiting and there is a connection. */
export async function deliver(id: string): Promise<void> {
  const item = findItem(id);
  if (item?.status !== "queued" || underWay[id] || !isOnline()) return;
  underWay[id] = true;
  try {
    await services().suggestions.send(suggestionSchema.parse(item));
    changeItem(id, { status: "sent", error: null });
    showToast("Suggestion sent. Thank you.");
  } catch (error) {
    // A call cut off by losing the connection is not a real attempt.
    if (isOnline()) countFailure(item, (error as Error).message);
  } finally {
    delete underWay[id];
  }
}

function deliverAll(): void {
  for (const { id } of queueRecord.value()) void deliver(id);
}

/** The id stays the same, in case the server stored an attempt whose reply was lost. */
export function sendAgain(id: string): void {
  changeItem(id, UNTRIED);
  void deliver(id);
}

export function keepDelivering(): Unsubscribe {
  const stops = [
    queueRecord.onRead(deliverAll),
    onReconnect(deliverAll),
    services().onForeground(deliverAll),
    () => clearTimeout(retry),
  ];
  return () => stops.forEach((stop) => stop());
}
