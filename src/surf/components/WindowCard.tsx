import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import { isInconclusive, type Outlook } from "@/surf/cleanWindow";
import { findNextHazard } from "@/surf/hazards";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { describeHazard, describeOutlook } from "@/surf/windowText";
import { Card } from "@/ui/Card";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";

function getIconProps(outlook: Outlook): { name: IconName; tone: Tone } {
  if (outlook.window) return { name: "clock-check-outline", tone: "good" };
  if (isInconclusive(outlook)) return { name: "help-circle-outline", tone: "quiet" };
  if (outlook.reason === "no daylight") return { name: "weather-night", tone: "quiet" };
  return outlook.reason === "gale" || outlook.reason === "strong offshore"
    ? { name: "alert-outline", tone: "warning" }
    : { name: "clock-remove-outline", tone: "quiet" };
}

export function WindowCard({ view }: { view: SurfView }): ReactElement {
  const { day, today, isToday, now, tides, outlook, outlooks } = view;
  const format = useFormat();
  const tomorrowWindow = isToday ? outlooks[1].window : null;
  const context = { day, today, now, tides, tomorrowWindow, format };
  const { title, sentences } = describeOutlook(outlook, context);
  const onset = findNextHazard(day.daytime, now);

  return (
    <Card accessible testID="surf-window" style={styles.card}>
      <Icon {...getIconProps(outlook)} size={28} />
      <Fill>
        <Text variant="heading">{title}</Text>
        <Row wrap gap={4}>
          {sentences.map((sentence) => (
            <Text key={sentence} variant="caption" tone="quiet" style={styles.sentence}>
              {sentence}
            </Text>
          ))}
        </Row>
        {onset && onset.hazard !== outlook.reason && (
          <Text variant="caption" tone="warning" weight="semibold">
            {describeHazard(onset, context)}
          </Text>
        )}
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 10 },
  sentence: { flexShrink: 1 },
});
