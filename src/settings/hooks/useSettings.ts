import { z } from "zod";
import { services } from "@/services";
import { firstRunChoices } from "@/settings/firstRun";
import { defineRecord } from "@/storage";
import { unitChoiceSchema } from "@/units";

const settingsSchema = unitChoiceSchema.extend({
  clock24: z.boolean(),
  lastStationId: z.string().nullable(),
  noticeDismissed: z.boolean(),
  locationDenied: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const settingsRecord = defineRecord<Settings>({
  key: "settings",
  version: 1,
  schema: settingsSchema,
  initial: () => ({
    ...firstRunChoices(services().locale()),
    lastStationId: null,
    noticeDismissed: false,
    locationDenied: false,
  }),
});

export function loadSettings(): Promise<void> {
  return settingsRecord.load();
}

/** A component renders again only for the fields that it reads. */
export function useSettings(): Readonly<Settings> {
  return settingsRecord.useValue();
}

export function changeSettings(changes: Partial<Settings>): void {
  void settingsRecord.change((settings) => ({ ...settings, ...changes }));
}
