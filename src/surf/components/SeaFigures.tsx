import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Sea } from "@/surf/surfHour";
import { DASH } from "@/text";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

function Figure({ large, small }: { large: string; small: string }): ReactElement {
  return (
    <Text variant="hero">
      {large}
      <Text variant="title" weight="regular" tone="quiet">
        {` ${small}`}
      </Text>
    </Text>
  );
}

/** The answer in large type: the height and period, or "Flat". */
export function SeaFigures({ sea }: { sea: Sea | null }): ReactElement {
  const { height, period } = useFormat();
  if (sea === null) return <Figure large={DASH} small={height.symbol} />;
  if (sea.shows === "flat") return <Figure large="Flat" small={height.text(sea.height_m)} />;
  return (
    <Row gap={14} style={styles.figures}>
      <Figure large={height.number(sea.height_m)} small={height.symbol} />
      {sea.train && <Figure large={period.number(sea.train.period_s)} small={period.symbol} />}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: "baseline" } });
