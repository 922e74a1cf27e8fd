import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DASH } from "@/text";
import { FlowArrow } from "@/ui/FlowArrow";
import type { Cell } from "@/ui/hourly/columns";
import type { TableLayout } from "@/ui/hourly/useTableLayout";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/useTheme";

interface Props {
  cell: Cell;
  title: string;
  unit?: string;
  layout: TableLayout;
  /** Which column. */
  at: number;
}

export function HourlyCell({ cell, title, unit, layout, at }: Props): ReactElement {
  const { text, tone = "text", strong, from = null, icon, markTone = tone, note } = cell;
  const { wrapped, variant } = layout;
  const markSize = (variant === "body" ? 16 : 13) * useTheme().textScale;
  const isBare = !wrapped && from === null && !icon && !note;

  const value = (
    <>
      {from !== null && <FlowArrow from={from} tone={markTone} size={markSize} />}
      {icon && <Icon name={icon} tone={markTone} size={markSize} />}
      <Text
        numeric
        variant={variant}
        tone={text === DASH ? "quiet" : tone}
        weight={(strong || wrapped) && text !== DASH ? "semibold" : "regular"}
        style={isBare && layout.cells[at]}
      >
        {wrapped && unit && text !== DASH ? `${text} ${unit}` : text}
      </Text>
    </>
  );
  if (isBare) return value;

  return (
    <View style={[styles.cell, wrapped && styles.labelled, layout.cells[at]]}>
      {wrapped && (
        <Text variant="caption" tone="quiet">
          {title}
        </Text>
      )}
      {value}
      {note !== undefined && (
        <Text variant="caption" tone={tone} style={!wrapped && styles.ownLine}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 3 },
  labelled: { columnGap: 6, paddingRight: 10, maxWidth: "100%" },
  ownLine: { width: "100%", marginTop: -2 },
});
