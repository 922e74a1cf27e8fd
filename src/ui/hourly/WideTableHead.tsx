import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Card } from "@/ui/Card";
import { Legend } from "@/ui/charts/Legend";
import type { TableShape } from "@/ui/hourly/columns";
import { ColumnTitles, HOURLY_TITLE } from "@/ui/hourly/HourlyHead";
import { CELLS_PADDING, useWideLayout } from "@/ui/hourly/useWideLayout";
import { Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";
import { themedSheet } from "@/ui/useTheme";

interface Props<Row> extends TableShape<Row> {
  /** The horizontal offset of the `WideTable` below. */
  scrollX: SharedValue<number>;
}

export function WideTableHead<Row>({ scrollX, ...shape }: Props<Row>): ReactElement {
  const styles = useSheet();
  const layout = useWideLayout(shape);
  const { stacked } = useColumn();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const hint = <Legend icon="arrow-left-right" tone="quiet" text="Swipe for more" />;

  return (
    <Card flush part="head" title={HOURLY_TITLE} aside={!stacked && hint}>
      <View aria-hidden style={[styles.row, layout.padding]}>
        <Text variant="caption" tone="quiet" style={layout.timeCell}>
          Time
        </Text>
        <View testID="scrolling-titles" style={styles.viewport}>
          <Animated.View style={[styles.titles, { width: layout.contentWidth }, offsetStyle]}>
            <ColumnTitles columns={shape.columns} layout={layout} />
          </Animated.View>
        </View>
      </View>
    </Card>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  row: { flexDirection: "row", paddingBottom: 6, borderBottomWidth: 1, borderColor: colours.line },
  viewport: { flex: 1, overflow: "hidden" },
  titles: { flexDirection: "row", paddingLeft: CELLS_PADDING },
}));
