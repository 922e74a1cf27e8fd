import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/ui/Card";
import { CARD_GAP } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

/** A screen while it loads: one empty card for each height. */
export function Outline({ cardHeights }: { cardHeights: readonly number[] }): ReactElement {
  const styles = useSheet();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {cardHeights.map((height, place) => (
        <Card key={place} style={{ height }}>
          <View style={[styles.block, styles.line]} />
          <View style={[styles.block, styles.rest]} />
        </Card>
      ))}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  cards: { gap: CARD_GAP },
  block: { borderRadius: 8, backgroundColor: colours.line },
  line: { width: "45%", height: 16 },
  rest: { flex: 1, opacity: 0.45 },
}));
