import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Sea } from "@/surf/surfHour";
import { DASH } from "@/text";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const Figure = memo(function Figure({
  value,
  suffix,
}: {
  value: string;
  suffix: string;
}): ReactElement {
  return (
    <Text variant="hero">
      {value}
      <Text variant="title" weight="regular" tone="quiet">
        {` ${suffix}`}
      </Text>
    </Text>
  );
});

/** The answer in large type: the height and period, or "Flat". */
export function SeaFigures({ sea }: { sea: Sea | null }): ReactElement {
  const { height, period } = useFormat();
  if (sea === null) return <Figure value={DASH} suffix={height.symbol} />;
  if (sea.shows === "flat") return <Figure value="Flat" suffix={height.text(sea.height_m)} />;
  return (
    <Row gap={14} style={styles.figures}>
      <Figure value={height.number(sea.height_m)} suffix={height.symbol} />
      {sea.train && <Figure value={period.number(sea.train.period_s)} suffix={period.symbol} />}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: "baseline" } });
