import type { Suggestion } from "@/suggestionSchema";

export const CATEGORIES: Record<Suggestion["category"], { label: string; prompt: string }> = {
  data: { label: "Data", prompt: "Name the station and the day, and say what looked wrong." },
  interface: {
    label: "Interface",
    prompt: "Name the screen, and say what was hard to read or do.",
  },
  other: { label: "Other", prompt: "What would make Foreshore more useful to you?" },
};
