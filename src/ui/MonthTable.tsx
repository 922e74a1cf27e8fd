import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { dayOfMonth, longDate, shortWeekday } from "@/dateText";
import { Card } from "@/ui/Card";
import { Deferred } from "@/ui/Deferred";
import { Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";
import { themedSheet } from "@/ui/useTheme";

const ROWS_IN_FIRST_VIEW = 11;

/** A section's sticky head: the month's stepper over the column titles. */
export function MonthTableHead({
  stepper,
  children,
}: {
  stepper: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useSheet();
  const { narrow, stacked } = useColumn();
  return (
    <Card flush part="head">
      {stepper}
      {!stacked && (
        <View aria-hidden style={[styles.row, narrow && styles.tight, styles.titles]}>
          <Text variant="caption" tone="quiet" style={styles.date}>
            Day
          </Text>
          {children}
        </View>
      )}
    </Card>
  );
}

interface BodyProps {
  dates: readonly string[];
  /** Return a keyed component that works out its own day, so that hidden rows cost nothing yet. */
  renderRow(date: string): ReactElement;
}

export function MonthTableBody({ dates, renderRow }: BodyProps): ReactElement {
  return (
    <Card flush part="body" role="list">
      {dates.slice(0, ROWS_IN_FIRST_VIEW).map(renderRow)}
      <Deferred>{dates.slice(ROWS_IN_FIRST_VIEW).map(renderRow)}</Deferred>
    </Card>
  );
}

interface RowProps {
  date: string;
  today: string;
  /** The cells as one sentence, for a screen reader. */
  sentence: string;
  /** At large text sizes these stack under the date, with no column titles. */
  children: ReactNode;
}

export function MonthTableRow({ date, today, sentence, children }: RowProps): ReactElement {
  const styles = useSheet();
  const { narrow, stacked } = useColumn();
  const isToday = date === today;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${isToday ? "Today, " : ""}${longDate(date)}: ${sentence}`}
      style={[styles.row, stacked ? styles.stacked : narrow && styles.tight]}
    >
      {isToday && <View style={styles.todayMark} />}
      <Text variant="heading" style={!stacked && styles.date}>
        {dayOfMonth(date)}
        <Text variant="caption" tone="quiet">
          {`${stacked ? " " : "\n"}${shortWeekday(date)}`}
        </Text>
      </Text>
      {children}
    </View>
  );
}

const useSheet = themedSheet(({ colours, textScale }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 10,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  tight: { columnGap: 5, paddingHorizontal: 9 },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  titles: { paddingTop: 0 },
  date: { width: 30 * textScale },
  todayMark: {
    position: "absolute",
    left: 0,
    top: 0,
    bottom: 0,
    width: 4,
    backgroundColor: colours.now,
  },
}));
