import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/ui/Text";

/** Small print on the page, under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" tone="quiet" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 } });
