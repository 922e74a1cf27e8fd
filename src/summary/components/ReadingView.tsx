import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FishRating } from "@/fish/components/FishRating";
import type { Reading } from "@/summary/reading";
import { FlowArrow } from "@/ui/FlowArrow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";

interface Props {
  reading: Reading;
  tone: Tone;
  /** Uses smaller type, for a tile that is too narrow for the default. */
  compact?: boolean;
}

export function ReadingView({ reading, tone, compact }: Props): ReactElement {
  const { value, suffix, detail, from_deg = null, fishRating } = reading;
  return (
    <>
      <Row wrap gap={5} style={styles.valueRow}>
        <Text variant={compact ? "title" : "answer"}>{value}</Text>
        {suffix ? (
          <Text variant={compact ? "caption" : "heading"} tone="quiet">
            {suffix}
          </Text>
        ) : null}
      </Row>
      <Row gap={4}>
        <FlowArrow from={from_deg} tone={tone} size={14} />
        {fishRating !== undefined && <FishRating rating={fishRating} size={compact ? 13 : 16} />}
        <Text variant="caption" tone="quiet" style={styles.detail}>
          {detail}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  valueRow: { alignItems: "baseline", rowGap: 0 },
  detail: { flex: 1 },
});
