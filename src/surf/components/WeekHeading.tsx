import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { daysBetween } from "@/dates";
import { relativeDay, weekdayName } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import { isInconclusive } from "@/surf/cleanWindow";
import type { DaySummary } from "@/surf/weekSummary";
import { Legend } from "@/ui/charts/Legend";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";

interface Props {
  summaries: readonly DaySummary[];
  today: string;
}

function getTitle(summaries: readonly DaySummary[], today: string): string {
  const bestDate = summaries.find(({ isBest }) => isBest)?.day.date;
  if (!bestDate) {
    const hasMissingData = summaries.some(({ outlook }) => isInconclusive(outlook));
    return hasMissingData ? "The week" : "No clean day this week";
  }
  const isNextWeek = daysBetween(today, bestDate) === 7;
  return `Best day: ${isNextWeek ? `next ${weekdayName(bestDate)}` : relativeDay(bestDate, today)}`;
}

export const WeekHeading = memo(function WeekHeading({ summaries, today }: Props): ReactElement {
  const { symbol } = useFormat().height;
  const hasBestDay = summaries.some(({ isBest }) => isBest);
  const hasSwell = summaries.some(({ sea }) => sea?.shows === "swell");
  const hasTotal = summaries.some(({ sea }) => sea?.shows === "total");

  return (
    <Row spread wrap style={styles.row}>
      <Text
        variant="caption"
        weight="semibold"
        tone={hasBestDay ? "good" : "text"}
        role="heading"
        aria-level={2}
        style={styles.shrink}
      >
        {getTitle(summaries, today)}
      </Text>
      <Row wrap style={styles.shrink}>
        {hasSwell && <Legend tone="swell" text={hasTotal ? "Swell" : `Swell, ${symbol}`} />}
        {hasTotal && <Legend tone="quiet" icon="circle-outline" text={`Total sea, ${symbol}`} />}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 6 },
  shrink: { flexShrink: 1 },
});
