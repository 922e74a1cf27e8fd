import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { tint, type Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

export function Badge({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tint(colours[tone]) }]}>
      <Text variant="caption" weight="semibold" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 10, paddingHorizontal: 8, paddingVertical: 3, maxWidth: "100%" },
});
