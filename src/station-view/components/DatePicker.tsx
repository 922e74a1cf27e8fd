import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { dayOfMonth, shortMonth, shortWeekday } from "@/dateText";
import { DateChoices } from "@/station-view/components/DateChoices";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { getUtcOffsetLabel } from "@/stations/utcOffsetLabel";
import { Icon } from "@/ui/Icon";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

export function DatePicker({ withMonths }: { withMonths: boolean }): ReactElement {
  const styles = useSheet();
  const { day, isToday, focusTime, month } = useOpenStation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  const shownMonth = withMonths ? month : null;
  const dayText = isToday ? "Today" : `${shortWeekday(day.date)} ${dayOfMonth(day.date)}`;
  const shownTime = shownMonth ? Date.parse(`${shownMonth}-15`) : focusTime;
  const offsetLabel = getUtcOffsetLabel(shownTime, day.zone);
  const shown = shownMonth ? shortMonth(shownMonth) : dayText;

  return (
    <>
      <Touchable
        label={[shown, offsetLabel, "choose a date"].filter(Boolean).join(", ")}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        <View>
          <Text weight="semibold" tone="action">
            {shown}
          </Text>
          {offsetLabel && (
            <Text variant="axis" tone="quiet" style={styles.zone}>
              {offsetLabel}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" tone="action" size={18} />
      </Touchable>
      <Sheet title="Choose a date" open={open} onClose={close}>
        <DateChoices withMonths={withMonths} onChosen={close} />
      </Sheet>
    </>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: 22,
    backgroundColor: colours.card,
  },
  zone: { marginTop: -3 },
}));
