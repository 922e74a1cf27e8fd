import { z } from "zod";
import { defineRecord } from "@/storage";
import { suggestionSchema } from "@/suggestionSchema";

const SENT_ITEMS_KEPT = 20;

const queueItemSchema = suggestionSchema.extend({
  status: z.enum(["queued", "sent", "failed"]),
  failedAttempts: z.int(),
  /** Why the last attempt failed. */
  error: z.string().nullable(),
});

export type QueueItem = z.infer<typeof queueItemSchema>;

/** Newest first. */
export const queueRecord = defineRecord<QueueItem[]>({
  key: "suggestion-queue",
  version: 1,
  schema: z.array(queueItemSchema),
  initial: () => [],
});

export function useQueue(): readonly QueueItem[] {
  return queueRecord.useValue();
}

export function findItem(id: string): QueueItem | undefined {
  return queueRecord.value().find((item) => item.id === id);
}

/** Resolves with whether the queue was saved. An id is only ever listed once. */
export function addItem(added: QueueItem): Promise<boolean> {
  return queueRecord.change((items) =>
    items.some(({ id }) => id === added.id)
      ? items
      : [added, ...items].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
  );
}

function withoutOldSent(items: QueueItem[]): QueueItem[] {
  const old = items.filter(({ status }) => status === "sent").slice(SENT_ITEMS_KEPT);
  return items.filter((item) => !old.includes(item));
}

export function changeItem(id: string, changes: Partial<QueueItem>): void {
  void queueRecord.change((items) =>
    withoutOldSent(items.map((item) => (item.id === id ? { ...item, ...changes } : item))),
  );
}

export function removeItem(id: string): void {
  void queueRecord.change((items) => items.filter((item) => item.id !== id));
}
