import type { ScrollViewProps } from "react-native";
import { GUTTER } from "@/ui/theme";

/** For each list under the search field: rows take the first tap, and scrolling hides the keyboard. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
  contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
} as const satisfies ScrollViewProps;
