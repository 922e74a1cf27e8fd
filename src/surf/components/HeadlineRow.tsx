import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/ui/Badge";
import { FlowArrow } from "@/ui/FlowArrow";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

const ICON_SIZE = 18;

interface Props {
  text: string;
  icon: IconName;
  /** Replaces `icon` with the arrow of a swell or wind from this bearing. */
  from?: number | null;
  tone?: Tone;
  badge?: string | null;
}

/** Reserves the height of its longest text, so that the chart below does not move during a drag. */
export const HeadlineRow = memo(function HeadlineRow(props: Props): ReactElement {
  const { text, icon, from = null, tone = "quiet", badge } = props;
  const { narrow, stacked } = useColumn();
  const minHeight = (stacked ? 44 : 24) * useTheme().textScale;
  const label = (
    <Text variant={narrow ? "caption" : "body"} style={styles.text}>
      {text}
    </Text>
  );
  return (
    <View style={[styles.row, { minHeight }]}>
      {from === null ? (
        <Icon name={icon} size={ICON_SIZE} />
      ) : (
        <FlowArrow from={from} tone={tone} size={ICON_SIZE} />
      )}
      {badge ? (
        <View style={[styles.row, styles.wrapping]}>
          {label}
          <Badge text={badge} tone={tone} />
        </View>
      ) : (
        label
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 6 },
  wrapping: { flex: 1, flexWrap: "wrap" },
  text: { flexShrink: 1 },
});
