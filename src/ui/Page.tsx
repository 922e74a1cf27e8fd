import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "@/ui/BackButton";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { CARD_GAP, GUTTER } from "@/ui/theme";

interface Props {
  title: string;
  /** A root tab: a large title, no back button, and a bar below it. */
  root?: boolean;
  /** The children bring their own list or map, and their own margins. */
  bare?: boolean;
  children: ReactNode;
}

/** Any screen outside a station's tabs. */
export function Page({ title, root, bare, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Fill style={{ paddingTop: top }}>
      <Row gap={0} style={[styles.header, root && styles.rootHeader]}>
        {!root && <BackButton />}
        <Fill>
          <Text variant={root ? "answer" : "title"} role="heading">
            {title}
          </Text>
        </Fill>
      </Row>
      {bare ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: GUTTER + (root ? 0 : bottom) }]}
        >
          {children}
        </ScrollView>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingRight: GUTTER, paddingVertical: 8 },
  rootHeader: { paddingLeft: GUTTER },
  content: { paddingHorizontal: GUTTER, gap: CARD_GAP },
});
