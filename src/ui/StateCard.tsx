import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/ui/Card";
import { Icon, type IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { tint, type Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, offline or error state: what happened, and what to do next. */
export function StateCard({ icon, tone = "action", title, text, children }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.disc, { backgroundColor: tint(colours[tone]) }]}>
        <Icon name={icon} tone={tone} size={32} />
      </View>
      <Text variant="title" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Text tone="quiet" style={styles.centred}>
        {text}
      </Text>
      {children && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 28 },
  disc: { alignSelf: "center", padding: 16, borderRadius: 32, marginBottom: 4 },
  centred: { textAlign: "center" },
  actions: { justifyContent: "center", marginTop: 8, rowGap: 8 },
});
