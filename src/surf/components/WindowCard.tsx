import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Outlook } from "@/surf/cleanWindow";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { windowText } from "@/surf/windowText";
import { Card } from "@/ui/Card";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";

function markOf(outlook: Outlook): { name: IconName; tone: Tone } {
  if (outlook.window) return { name: "clock-check-outline", tone: "good" };
  if (outlook.reason === "dark") return { name: "weather-night", tone: "quiet" };
  return outlook.reason === "gale" || outlook.reason === "strong offshore"
    ? { name: "alert-outline", tone: "warning" }
    : { name: "clock-remove-outline", tone: "quiet" };
}

export function WindowCard({ view }: { view: SurfView }): ReactElement {
  const format = useFormat();
  const outlook = view.outlooks[view.week.indexOf(view.day)];
  const { title, reason } = windowText(outlook, { ...view, format });
  return (
    <Card accessible style={styles.card}>
      <Icon {...markOf(outlook)} size={28} />
      <Fill>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="quiet">
          {reason}
        </Text>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 10 },
});
