import type { ReactElement } from "react";
import { View } from "react-native";
import { useNow } from "@/clock";
import { useOnline } from "@/connectivity";
import { relativeDay } from "@/dateText";
import { services } from "@/services";
import { CATEGORIES } from "@/suggestions/categories";
import { MAX_ATTEMPTS, sendAgain, useIsSending } from "@/suggestions/delivery";
import { addItem, removeItem, type QueueItem } from "@/suggestions/hooks/useQueue";
import { capitalised } from "@/text";
import { dateAt, MINUTE } from "@/time";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";
import { showToast } from "@/ui/useToast";

const BADGES = {
  queued: { text: "Queued", tone: "caution" },
  sending: { text: "Sending", tone: "action" },
  sent: { text: "Sent", tone: "good" },
  failed: { text: "Failed", tone: "warning" },
} as const;

/** A suggestion belongs to no station, so its day is the phone's. */
function phoneDate(time: number): string {
  return dateAt(time + services().clock.offsetMinutes(time) * MINUTE, "UTC");
}

function holdUp({ status, failedAttempts, error }: QueueItem, online: boolean): string | null {
  if (status === "failed") return `Tried ${failedAttempts} times. ${error}`;
  if (status === "queued" && !online) return "Waiting for a connection.";
  return error && `Attempt ${failedAttempts} of ${MAX_ATTEMPTS} failed. ${error}`;
}

function deleteWithUndo(item: QueueItem): void {
  removeItem(item.id);
  showToast("Suggestion deleted", { label: "Undo", run: () => void addItem({ ...item }) });
}

export function SuggestionRow({ item }: { item: QueueItem }): ReactElement {
  const styles = useSheet();
  const sending = useIsSending(item.id);
  const reason = holdUp(item, useOnline());
  const day = relativeDay(phoneDate(Date.parse(item.createdAt)), phoneDate(useNow()));
  return (
    <View role="listitem" style={styles.row}>
      <Row spread wrap>
        <Text variant="caption" tone="quiet">
          {CATEGORIES[item.category].label} · {capitalised(day)}
        </Text>
        <Badge {...BADGES[sending ? "sending" : item.status]} />
      </Row>
      <Text selectable>{item.text}</Text>
      {reason !== null && !sending && (
        <Text variant="caption" tone="quiet">
          {reason}
        </Text>
      )}
      {item.status === "failed" && (
        <Row wrap gap={GUTTER}>
          <Button icon="refresh" label="Send again" onPress={() => sendAgain(item.id)} />
          <Button kind="plain" label="Delete" onPress={() => deleteWithUndo(item)} />
        </Row>
      )}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  row: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
