import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { relativeDay } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import { selectHour, useDisplayedHour, useHasSelection } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { capitalised } from "@/text";
import { hourLabel } from "@/ui/hourly/lines";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useColumn } from "@/ui/useColumn";

/** The day's name, or the selected hour's values, since the headline may be scrolled off screen. */
function ChartTitle({ view }: { view: SurfView }): ReactElement {
  const { day, today } = view;
  const format = useFormat();
  const { stacked } = useColumn();
  const { hour, isSelected } = useDisplayedHour(view);
  const values = [format.height.text(hour.sea?.height_m ?? null)];
  if (hour.sea?.train && !stacked) values.push(format.period.text(hour.sea.train.period_s));

  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {isSelected
        ? `${hourLabel(hour.time, day.zone, format.clock24)} · ${values.join(", ")}`
        : capitalised(relativeDay(day.date, today))}
    </Text>
  );
}

export function ChartHeading({ view }: { view: SurfView }): ReactElement {
  const { stacked } = useColumn();
  const hasSelection = useHasSelection(view.selection);
  const defaultTimeName = view.isToday ? "now" : "midday";

  return (
    <Row spread style={stacked && styles.stacked}>
      <ChartTitle view={view} />
      {hasSelection ? (
        <Touchable
          label={`Back to ${defaultTimeName}`}
          style={styles.accessory}
          onPress={() => selectHour(view.selection, null)}
        >
          <Icon name="restore" tone="action" size={18} />
          <Text weight="semibold" tone="action">
            {capitalised(defaultTimeName)}
          </Text>
        </Touchable>
      ) : (
        <Row aria-hidden style={styles.accessory}>
          <Icon name="gesture-swipe-horizontal" size={18} />
          <Text variant="caption" tone="quiet">
            Drag for any hour
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "flex-start", paddingTop: 12 },
  accessory: { flexDirection: "row", alignItems: "center", columnGap: 4, minHeight: TOUCH_TARGET },
});
