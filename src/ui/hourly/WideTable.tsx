import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  type SharedValue,
} from "react-native-reanimated";
import { contains } from "@/time";
import { Card } from "@/ui/Card";
import { Deferred } from "@/ui/Deferred";
import { describeRow, type TableData } from "@/ui/hourly/columns";
import { HourlyCell } from "@/ui/hourly/HourlyCell";
import { hourLabel, rowAt, type Timed } from "@/ui/hourly/lines";
import { CELLS_PADDING, useWideLayout } from "@/ui/hourly/useWideLayout";
import { Text } from "@/ui/Text";
import { themedSheet } from "@/ui/useTheme";

/** Rows after this count are rendered in a deferred pass. */
const INITIAL_ROW_COUNT = 9;

interface Props<Row> extends TableData<Row> {
  /** Receives the horizontal offset, which `WideTableHead` follows. */
  scrollX: SharedValue<number>;
}

/** An hourly table whose columns scroll horizontally beside a fixed time column. */
export function WideTable<Row extends Timed>(props: Props<Row>): ReactElement {
  const { columns, rows, day, clock24, night, now, scrollX } = props;
  const styles = useSheet();
  const layout = useWideLayout(props);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  // `scrollX` outlives this component. A stale offset would put titles over the wrong columns.
  useEffect(() => {
    scrollX.set(0);
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [scrollX, scrollRef]);

  const currentRow = now === null ? null : rowAt(rows, now);
  const timeCells: ReactElement[] = [];
  const valueRows: ReactElement[] = [];
  rows.forEach((row, rowIndex) => {
    const isNow = row === currentRow;
    const isNight = night.some((span) => contains(span, row.time));
    const rowStyle = [styles.row, { height: layout.rowHeight }, isNight && styles.night];
    const label = hourLabel(row.time, day.zone, clock24);
    timeCells.push(
      <View key={rowIndex} style={[rowStyle, layout.padding]}>
        <Text numeric weight={isNow ? "bold" : "regular"} style={layout.timeCell}>
          {label}
        </Text>
        {isNow && <View style={styles.nowMarker} />}
      </View>,
    );
    valueRows.push(
      <View
        key={rowIndex}
        accessible
        role="listitem"
        aria-label={describeRow(columns, row, label, isNow)}
        style={[rowStyle, styles.cells]}
      >
        {columns.map(({ title, cell }, columnIndex) => (
          <HourlyCell key={title} title={title} cell={cell(row)} layout={layout} at={columnIndex} />
        ))}
      </View>,
    );
  });

  return (
    <Card flush part="body" style={styles.table}>
      <View aria-hidden testID="time-column" style={styles.timeColumn}>
        {timeCells}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        tabIndex={0}
        onScroll={handleScroll}
      >
        <View role="list">
          {valueRows.slice(0, INITIAL_ROW_COUNT)}
          <Deferred>{valueRows.slice(INITIAL_ROW_COUNT)}</Deferred>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  table: { flexDirection: "row" },
  timeColumn: { borderRightWidth: 1, borderColor: colours.line },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  cells: { paddingLeft: CELLS_PADDING },
  night: { backgroundColor: colours.night },
  nowMarker: {
    position: "absolute",
    left: 0,
    width: 4,
    height: "100%",
    backgroundColor: colours.now,
  },
}));
