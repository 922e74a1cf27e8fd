import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { firstDateOf, lastDateOf } from "@/dates";
import { dayOfMonth } from "@/dateText";
import { FishMonthRow } from "@/fish/components/FishMonthRow";
import { bestDays, fishDays } from "@/fish/fishDay";
import { useScoreColumnStyle } from "@/fish/hooks/useScoreColumnStyle";
import type { Station } from "@/station";
import { MonthStepper } from "@/stations/components/MonthStepper";
import { Legend } from "@/ui/charts/Legend";
import { MonthTableBody, MonthTableHead } from "@/ui/MonthTable";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";

function renderTitle(title: string): ReactElement {
  return (
    <Text variant="caption" tone="quiet">
      {title}
    </Text>
  );
}

export function FishMonthHead({ month }: { month: string }): ReactElement {
  const scoreColumnStyle = useScoreColumnStyle();
  const stepper = (
    <>
      <MonthStepper month={month} />
      <View style={styles.legend}>
        <Legend icon="star" tone="fish" text="Best days of the month" />
      </View>
    </>
  );
  return (
    <MonthTableHead stepper={stepper}>
      <Row gap={0} style={styles.periods}>
        <Fill>{renderTitle("Major")}</Fill>
        <Fill>{renderTitle("Minor")}</Fill>
      </Row>
      {scoreColumnStyle && <View style={scoreColumnStyle}>{renderTitle("Score")}</View>}
    </MonthTableHead>
  );
}

interface Props {
  station: Station;
  month: string;
  today: string;
}

export const FishMonthTable = memo(function FishMonthTable({
  station,
  month,
  today,
}: Props): ReactElement {
  const days = fishDays(station, firstDateOf(month), lastDateOf(month));
  const topDays = bestDays(days);
  const renderRow = (date: string): ReactElement => {
    const dayIndex = dayOfMonth(date) - 1;
    const fish = days[dayIndex];
    return (
      <FishMonthRow
        key={dayIndex}
        fish={fish}
        isBest={topDays.includes(fish)}
        zone={station.timezone}
        today={today}
      />
    );
  };
  return <MonthTableBody dates={days.map(({ date }) => date)} renderRow={renderRow} />;
});

const styles = StyleSheet.create({
  legend: { alignItems: "center", paddingHorizontal: GUTTER, paddingBottom: 8, marginTop: -6 },
  periods: { flex: 1 },
});
