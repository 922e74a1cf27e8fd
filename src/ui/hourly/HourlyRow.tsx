import { memo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { describeRow, type Column } from "@/ui/hourly/columns";
import { HourlyCell } from "@/ui/hourly/HourlyCell";
import type { TableLayout } from "@/ui/hourly/useTableLayout";
import { TapCover } from "@/ui/TapCover";
import { Text } from "@/ui/Text";
import { tint, TOUCH_TARGET } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

interface Props<Row> {
  row: Row;
  label: string;
  columns: readonly Column<Row>[];
  layout: TableLayout;
  isNight: boolean;
  isNow: boolean;
  isChosen: boolean;
  renderDetail?(row: Row): ReactNode;
}

function PlainRow<Row>(props: Props<Row>): ReactElement {
  const { row, label, columns, layout, isNight, isNow, isChosen, renderDetail } = props;
  const styles = useSheet();
  const [isOpen, setOpen] = useState(false);
  const sentence = describeRow(columns, row, label, isNow);

  return (
    <View
      role="listitem"
      accessible={!renderDetail}
      aria-label={renderDetail ? undefined : sentence}
      testID={isChosen ? "chosen-row" : undefined}
      style={[styles.item, isChosen ? styles.chosen : isNight && styles.night]}
    >
      <View>
        <View aria-hidden style={[styles.cells, layout.wrapped && styles.wrapped, layout.padding]}>
          <Text
            numeric
            variant={layout.wrapped ? "body" : layout.variant}
            weight={isNow || isChosen || layout.wrapped ? "bold" : "regular"}
            style={layout.timeCell}
          >
            {label}
          </Text>
          {columns.map(({ title, unit, cell }, at) => (
            <HourlyCell key={title} {...{ title, unit, layout, at }} cell={cell(row)} />
          ))}
        </View>
        {renderDetail && (
          <TapCover label={sentence} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />
        )}
      </View>
      {isOpen && <View style={styles.detail}>{renderDetail?.(row)}</View>}
      {(isNow || isChosen) && <View style={[styles.mark, isNow && styles.nowMark]} />}
    </View>
  );
}

/** Memoised, so that moving the chosen hour draws two rows again and not the whole day. */
export const HourlyRow = memo(PlainRow) as typeof PlainRow;

const useSheet = themedSheet(({ colours }) => ({
  item: { borderBottomWidth: 1, borderColor: colours.line },
  night: { backgroundColor: colours.night },
  chosen: { backgroundColor: tint(colours.action) },
  cells: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
  },
  wrapped: { flexWrap: "wrap", rowGap: 2, paddingVertical: 10 },
  detail: { padding: 10, paddingTop: 0 },
  mark: {
    position: "absolute",
    left: 0,
    top: 0,
    bottom: 0,
    width: 4,
    backgroundColor: colours.text,
  },
  nowMark: { backgroundColor: colours.now },
}));
