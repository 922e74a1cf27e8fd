import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { addDays, datesFromTo } from "@/dates";
import { shortDate } from "@/dateText";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { capitalised, numberText } from "@/text";
import { coefficientBand, dayCoefficient, dayRange } from "@/tides/coefficient";
import { calendarDay, type CalendarDay } from "@/time";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Bars } from "@/ui/charts/Bars";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export const GRAPH_DAYS = 30;
const LABELLED_DAYS = [0, 10, 20, GRAPH_DAYS - 1];

interface Props {
  tides: Tides;
  day: CalendarDay;
  today: string;
}

export const CoefficientCard = memo(function CoefficientCard({
  tides,
  day,
  today,
}: Props): ReactElement {
  const format = useFormat();
  const coefficientOn = (date: string): number | null =>
    date > tides.lastDate
      ? null
      : dayCoefficient(tides.turns, calendarDay(date, day.zone), tides.meanSpringRange_m);

  const coefficient = coefficientOn(day.date);
  const bars = datesFromTo(today, addDays(today, GRAPH_DAYS - 1)).map((date, at) => ({
    date,
    value: coefficientOn(date),
    opacity: date === day.date ? 1 : 0.38,
    label: LABELLED_DAYS.includes(at) ? shortDate(date) : undefined,
  }));
  const peak = bars.reduce((best, bar) => ((bar.value ?? 0) > (best.value ?? 0) ? bar : best));
  const outlook = `Next ${GRAPH_DAYS} days: highest ${numberText(peak.value)} on ${shortDate(peak.date)}`;

  return (
    <Card style={{ gap: 0 }}>
      <Row spread wrap>
        <View accessible>
          <Text tone="quiet">Coefficient</Text>
          <Row wrap>
            <Text variant="answer" testID="coefficient">
              {numberText(coefficient)}
            </Text>
            {coefficient !== null && (
              <Badge tone="tide" text={capitalised(coefficientBand(coefficient))} />
            )}
          </Row>
        </View>
        <Text tone="quiet">Range {format.tideHeight.text(dayRange(tides.turns, day))}</Text>
      </Row>
      <Bars
        bars={bars}
        max={120}
        tone="tide"
        height={116}
        summary={`Coefficient graph. ${outlook}.`}
      />
      <Text variant="caption" tone="quiet">
        {outlook}
      </Text>
    </Card>
  );
});
