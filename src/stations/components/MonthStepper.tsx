import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { addMonths, monthOf } from "@/dates";
import { longMonth } from "@/dateText";
import { MONTHS_AHEAD, useOpenStation } from "@/stations/hooks/useOpenStation";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export function MonthStepper({ month }: { month: string }): ReactElement {
  const { today, chooseMonth } = useOpenStation();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={month <= monthOf(today)}
        onPress={() => chooseMonth(addMonths(month, -1))}
      />
      <Text variant="heading" role="heading" aria-level={2} style={styles.month}>
        {longMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={month >= addMonths(monthOf(today), MONTHS_AHEAD)}
        onPress={() => chooseMonth(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ month: { flex: 1, textAlign: "center" } });
