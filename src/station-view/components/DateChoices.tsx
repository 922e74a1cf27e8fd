import type { ReactElement } from "react";
import { View } from "react-native";
import { addDays, addMonths, datesFromTo, monthOf } from "@/dates";
import { shortDate, shortMonth, shortWeekday } from "@/dateText";
import { FORECAST_DAYS } from "@/forecastSchema";
import { MONTHS_AHEAD, useOpenStation } from "@/stations/hooks/useOpenStation";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useColumn } from "@/ui/useColumn";
import { themedSheet } from "@/ui/useTheme";

interface ChoiceProps {
  lines: [string, string];
  chosen: boolean;
  onPress(): void;
}

function Choice({ lines, chosen, onPress }: ChoiceProps): ReactElement {
  const styles = useSheet();
  const width = useColumn().stacked ? "50%" : "25%";
  return (
    <Touchable
      label={lines.join(" ")}
      onPress={onPress}
      role="radio"
      aria-checked={chosen}
      style={[styles.choice, { width }, chosen && styles.chosen]}
    >
      <Text variant="heading" tone={chosen ? "onAction" : "text"}>
        {lines[0]}
      </Text>
      <Text variant="caption" tone={chosen ? "onAction" : "quiet"}>
        {lines[1]}
      </Text>
    </Touchable>
  );
}

export function DateChoices({
  withMonths,
  onChosen,
}: {
  withMonths: boolean;
  onChosen(): void;
}): ReactElement {
  const styles = useSheet();
  const { today, day, month: openMonth, chooseDate, chooseMonth } = useOpenStation();
  const months = Array.from({ length: MONTHS_AHEAD + 1 }, (_, ahead) =>
    addMonths(monthOf(today), ahead),
  );
  const pick = (choose: (value: string) => void, value: string) => (): void => {
    choose(value);
    onChosen();
  };

  return (
    <>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {datesFromTo(today, addDays(today, FORECAST_DAYS)).map((date) => (
          <Choice
            key={date}
            lines={[date === today ? "Today" : shortWeekday(date), shortDate(date)]}
            chosen={date === day.date && !(withMonths && openMonth)}
            onPress={pick(chooseDate, date)}
          />
        ))}
      </View>
      {withMonths && (
        <View role="radiogroup" aria-label="Month table" style={styles.grid}>
          <Text variant="heading" style={styles.subtitle}>
            Month table
          </Text>
          {months.map((month) => (
            <Choice
              key={month}
              lines={[shortMonth(month), month.slice(0, 4)]}
              chosen={month === openMonth}
              onPress={pick(chooseMonth, month)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: GUTTER - 3 },
  subtitle: { width: "100%", paddingHorizontal: 3, paddingTop: GUTTER, paddingBottom: 6 },
  choice: {
    alignItems: "center",
    paddingVertical: 7,
    borderRadius: 15,
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.page,
  },
  chosen: { backgroundColor: colours.action },
}));
