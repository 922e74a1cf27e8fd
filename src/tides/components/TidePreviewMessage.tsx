import type { ReactElement } from "react";
import { View } from "react-native";
import { TURNS_HEIGHT } from "@/tides/components/TidePreviewTurns";
import { PREVIEW_MESSAGES, type MessageStatus } from "@/tides/tidePreview";
import { Icon, type IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { themedSheet } from "@/ui/useTheme";

const ICONS: Record<Exclude<MessageStatus, "loading">, IconName> = {
  noGauge: "map-marker-off-outline",
  tideless: "approximately-equal",
  offline: "cloud-off-outline",
  error: "alert-circle-outline",
};

/** Replaces a card's tide times with a loading skeleton, or the reason that there are none. */
export function TidePreviewMessage({ status }: { status: MessageStatus }): ReactElement {
  const styles = useStyles();
  if (status === "loading") {
    return (
      <View role="progressbar" aria-label={PREVIEW_MESSAGES.loading} style={styles.skeleton} />
    );
  }
  return (
    <Row gap={10} style={styles.message}>
      <Icon name={ICONS[status]} tone={status === "error" ? "warning" : "quiet"} size={20} />
      <Text tone="quiet" style={styles.text}>
        {PREVIEW_MESSAGES[status]}
      </Text>
    </Row>
  );
}

const useStyles = themedSheet(({ colours }) => ({
  skeleton: {
    height: TURNS_HEIGHT,
    borderRadius: 10,
    backgroundColor: colours.line,
    opacity: 0.45,
  },
  message: { borderRadius: 10, padding: 10, backgroundColor: colours.page },
  text: { flex: 1 },
}));
