import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/ui/Card";
import type { TableShape } from "@/ui/hourly/columns";
import { useTableLayout } from "@/ui/hourly/useTableLayout";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER, TOUCH_TARGET } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

export const HOURLY_TITLE = "Hour by hour";

interface Props<Row> extends TableShape<Row> {
  aside?: ReactNode;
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
          {shape.columns.map(({ title, unit }, at) => (
            <Text key={title} variant="caption" tone="quiet" style={layout.cells[at]}>
              {unit ? `${title}\n${unit}` : title}
            </Text>
          ))}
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
