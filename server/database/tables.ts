import type { Generated } from "kysely";
import type { Suggestion } from "@/suggestionSchema";

export interface Tables {
  suggestions: {
    id: string;
    category: Suggestion["category"];
    text: string;
    /** By the phone's clock. */
    created_at: Date;
    received_at: Generated<Date>;
  };
}
