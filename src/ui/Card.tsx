import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

interface Props extends ViewProps {
  title?: string;
  /** Sits opposite the title. */
  aside?: ReactNode;
  /** Lets rows run from edge to edge. */
  flush?: boolean;
  /** A table's sticky head and its body are two cards that read as one. */
  part?: "head" | "body";
}

export function Card({ title, aside, flush, part, style, children, ...rest }: Props): ReactElement {
  const styles = useSheet();
  return (
    <View {...rest} style={[styles.card, !flush && styles.padded, part && styles[part], style]}>
      {title !== undefined && (
        <Row spread wrap style={flush && styles.flushTitle}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  card: { backgroundColor: colours.card, borderRadius: GUTTER, overflow: "hidden" },
  padded: { paddingHorizontal: GUTTER, paddingVertical: 14, gap: 8 },
  head: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  flushTitle: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 8 },
  title: { flexShrink: 1 },
}));
