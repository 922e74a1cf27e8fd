import pLimit from "p-limit";
import { services, type Unsubscribe } from "@/services";
import { deliver, keepDelivering, UNTRIED } from "@/suggestions/delivery";
import { clearDraft, draftRecord } from "@/suggestions/hooks/useDraft";
import { addItem, findItem, queueRecord, removeItem } from "@/suggestions/hooks/useQueue";
import { suggestionSchema } from "@/suggestionSchema";
import { toIso } from "@/time";

export type Submission = "queued" | "invalid" | "not saved";

// While a move is under way the queue lists an item that it may not have saved.
const inTurn = pLimit(1);

async function moveDraftToQueue(): Promise<Submission> {
  const createdAt = toIso(services().clock.now());
  const { data: suggestion } = suggestionSchema.safeParse({ ...draftRecord.value(), createdAt });
  if (!suggestion) return "invalid";

  if (!(await addItem({ ...suggestion, ...UNTRIED }))) {
    removeItem(suggestion.id);
    return "not saved";
  }
  clearDraft(suggestion.id);
  void deliver(suggestion.id);
  return "queued";
}

/** The draft lets go of its text only once the queue holding it is saved. */
export function submitDraft(): Promise<Submission> {
  return inTurn(moveDraftToQueue);
}

/** The app can stop after the queue was saved and before the draft was cleared. */
function finishMove(): void {
  const { id, text } = draftRecord.value();
  if (text !== "" && findItem(id)) clearDraft(id);
}

/** Loads the draft and the queue, and sends what is waiting whenever there is a chance. */
export function startOutbox(): Unsubscribe {
  void draftRecord.load();
  void queueRecord.load();
  const stops = [
    draftRecord.onRead(() => inTurn(finishMove)),
    queueRecord.onRead(() => inTurn(finishMove)),
    keepDelivering(),
  ];
  return () => stops.forEach((stop) => stop());
}
