import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last children to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 8, spread, wrap, style, ...rest }: Props): ReactElement {
  const layout = [styles.row, spread && styles.spread, wrap && styles.wrap, { columnGap: gap }];
  return <View {...rest} style={[layout, style]} />;
}

/** Takes the room that its siblings leave, and lets its text wrap there. */
export function Fill({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap", rowGap: 2 },
  fill: { flex: 1 },
});
