import type { ReactElement } from "react";
import { relativeDay } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import { chooseHour, useShownHour } from "@/surf/hooks/useShownHour";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { capitalised } from "@/text";
import { hourLabel } from "@/ui/hourly/lines";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useColumn } from "@/ui/useColumn";
import { themedSheet } from "@/ui/useTheme";

/** Names the day. With an hour chosen it reads that hour out, since the headline may be off screen. */
export function ChartHeading({ view }: { view: SurfView }): ReactElement {
  const { day, today, isToday, choice } = view;
  const styles = useSheet();
  const format = useFormat();
  const { stacked } = useColumn();
  const { hour, isChosen } = useShownHour(view);
  const { sea } = hour;
  const reading = [
    format.height.text(sea?.height_m ?? null),
    sea?.train && format.period.text(sea.train.period_s),
  ];
  const rest = isToday ? "now" : "midday";

  return (
    <Row spread style={stacked && styles.stacked}>
      <Text variant="heading" role="heading" aria-level={2}>
        {isChosen
          ? hourLabel(hour.time, day.zone, format.clock24)
          : capitalised(relativeDay(day.date, today))}
        <Text variant={stacked ? "caption" : "body"}>
          {isChosen ? `  ${reading.filter(Boolean).join(", ")}` : " "}
        </Text>
      </Text>
      {isChosen ? (
        <Touchable
          label={`Back to ${rest}`}
          style={styles.aside}
          onPress={() => chooseHour(choice, null)}
        >
          <Icon name="restore" tone="action" size={18} />
          <Text weight="semibold" tone="action">
            {capitalised(rest)}
          </Text>
        </Touchable>
      ) : (
        <Row aria-hidden style={styles.aside}>
          <Icon name="gesture-swipe-horizontal" size={18} />
          <Text variant="caption" tone="quiet">
            Drag for any hour
          </Text>
        </Row>
      )}
    </Row>
  );
}

const useSheet = themedSheet(() => ({
  stacked: { flexDirection: "column", alignItems: "flex-start", paddingTop: 12 },
  aside: { flexDirection: "row", alignItems: "center", columnGap: 4, minHeight: TOUCH_TARGET },
}));
