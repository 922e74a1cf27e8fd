import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";

/** One key of a chart or table: a dot, or the icon that it explains. */
export function Legend({
  tone,
  text,
  icon,
}: {
  tone: Tone;
  text: string;
  icon?: IconName;
}): ReactElement {
  return (
    <Row gap={5} style={styles.shrink}>
      <Icon name={icon ?? "circle"} tone={tone} size={icon ? 15 : 12} />
      <Text variant="caption" tone="quiet" style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
