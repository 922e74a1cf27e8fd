import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/ui/Card";
import type { Column, TableShape } from "@/ui/hourly/columns";
import { useTableLayout, type TableLayout } from "@/ui/hourly/useTableLayout";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER, TOUCH_TARGET } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

export const HOURLY_TITLE = "Hour by hour";

interface Props<Row> extends TableShape<Row> {
  aside?: ReactNode;
}

interface ColumnTitlesProps<Row> {
  columns: readonly Column<Row>[];
  layout: TableLayout;
}

export function ColumnTitles<Row>({ columns, layout }: ColumnTitlesProps<Row>): ReactElement[] {
  return columns.map(({ title, unit }, index) => (
    <Text key={title} variant="caption" tone="quiet" style={layout.cells[index]}>
      {unit ? `${title}\n${unit}` : title}
    </Text>
  ));
}

/** The sticky head of an `HourlyTable`: each column's title over its unit. */
export function HourlyHead<Row>({ aside, ...shape }: Props<Row>): ReactElement {
  const styles = useSheet();
  const layout = useTableLayout(shape);
  return (
    <Card flush part="head" style={styles.card}>
      <Row spread wrap style={[layout.padding, styles.heading]}>
        <Text variant="heading" role="heading" aria-level={2}>
          {HOURLY_TITLE}
        </Text>
        {aside}
      </Row>
      {!layout.wrapped && (
        <View aria-hidden style={[styles.titles, layout.padding]}>
          <Text variant="caption" tone="quiet" style={layout.timeCell}>
            Time
          </Text>
          <ColumnTitles columns={shape.columns} layout={layout} />
        </View>
      )}
    </Card>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  card: { borderBottomWidth: 1, borderColor: colours.line },
  heading: { minHeight: TOUCH_TARGET, paddingVertical: 6, paddingRight: GUTTER },
  titles: { flexDirection: "row", paddingBottom: 6 },
}));
