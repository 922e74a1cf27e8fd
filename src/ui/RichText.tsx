import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Markdown, { type RenderRules } from "react-native-markdown-display";
import { Strong, Text } from "@/ui/Text";

// The library's default rules use React Native's Text, which has neither the theme nor its fonts.
const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <Text key={node.key} variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  ),
  paragraph: (node, children) => <Text key={node.key}>{children}</Text>,
  bullet_list: (node, children) => (
    <View key={node.key} role="list" style={styles.list}>
      {children}
    </View>
  ),
  list_item: (node, children) => (
    <View key={node.key} accessible role="listitem" style={styles.listItem}>
      <Text aria-hidden tone="quiet">
        •
      </Text>
      <Text style={styles.listItemText}>{children}</Text>
    </View>
  ),
  strong: (node, children) => <Strong key={node.key}>{children}</Strong>,
  textgroup: (_node, children) => children,
  text: (node) => node.content,
};

/** Renders paragraphs, level-2 headings, bullet lists and bold text. */
export function RichText({ markdown }: { markdown: string }): ReactElement {
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}

const styles = StyleSheet.create({
  body: { gap: 10 },
  heading: { marginTop: 8, marginBottom: -4 },
  list: { gap: 6 },
  listItem: { flexDirection: "row", gap: 8 },
  listItemText: { flex: 1 },
});
