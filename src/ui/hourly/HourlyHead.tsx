import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/ui/Card";
import type { TableShape } from "@/ui/hourly/columns";
import { useTableLayout } from "@/ui/hourly/useTableLayout";
import { Text } from "@/ui/Text";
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
    <Card flush part="head" title={HOURLY_TITLE} aside={aside} style={styles.card}>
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
  titles: { flexDirection: "row", paddingBottom: 6 },
}));
