import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { tint, type Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

interface Props {
  icon: IconName;
  tone: Tone;
  text: string;
  /** A button at the end. */
  children?: ReactNode;
}

/** A slim notice above content that stays usable. */
export function Banner({ icon, tone, text, children }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Row aria-live="polite" style={[styles.banner, { backgroundColor: tint(colours[tone]) }]}>
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="caption" weight="semibold" style={styles.text}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 12, paddingHorizontal: 12 },
  text: { flex: 1, paddingVertical: 6 },
});
