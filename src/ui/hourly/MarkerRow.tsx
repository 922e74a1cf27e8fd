import { memo, type ReactElement } from "react";
import type { Marker } from "@/ui/hourly/lines";
import type { TableLayout } from "@/ui/hourly/useTableLayout";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { themedSheet } from "@/ui/useTheme";

interface Props extends Marker {
  layout: TableLayout;
  isNight: boolean;
}

export const MarkerRow = memo(function MarkerRow(props: Props): ReactElement {
  const { icon, tone, text, layout, isNight } = props;
  const styles = useSheet();
  return (
    <Row accessible role="listitem" style={[styles.row, isNight && styles.night, layout.padding]}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="caption" tone="quiet" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
});

const useSheet = themedSheet(({ colours }) => ({
  row: { paddingVertical: 4, borderBottomWidth: 1, borderColor: colours.line },
  night: { backgroundColor: colours.night },
  text: { flex: 1 },
}));
