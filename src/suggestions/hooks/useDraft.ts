import { z } from "zod";
import { services } from "@/services";
import { defineRecord } from "@/storage";
import { suggestionSchema } from "@/suggestionSchema";

// The id names this exact wording and goes with it into the queue, so every edit takes a new one.
const draftSchema = suggestionSchema
  .pick({ id: true, category: true })
  .extend({ text: z.string() });

type Draft = z.infer<typeof draftSchema>;

export const draftRecord = defineRecord<Draft>({
  key: "suggestion-draft",
  version: 1,
  schema: draftSchema,
  initial: () => ({ id: services().newId(), category: "data", text: "" }),
});

export function useDraft(): Readonly<Draft> {
  return draftRecord.useValue();
}

export function chooseCategory(category: Draft["category"]): void {
  const id = services().newId();
  void draftRecord.change((draft) => ({ ...draft, id, category }));
}

export function writeDraft(text: string): void {
  const id = services().newId();
  const replaced = draftRecord.value().text;
  void draftRecord.change((draft) => {
    // Empty, unless typing began before a stored draft was read. Then both texts are kept.
    const unseen = draft.text.slice(0, draft.text.length - replaced.length).trimEnd();
    return { ...draft, id, text: unseen ? `${unseen}\n\n${text}` : text };
  });
}

/** Does nothing if the draft has been edited since it had this id. */
export function clearDraft(id: string): void {
  void draftRecord.change((draft) => (draft.id === id ? { ...draft, text: "" } : draft));
}
