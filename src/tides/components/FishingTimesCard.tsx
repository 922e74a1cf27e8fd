import type { ReactElement } from "react";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { fishingWindow } from "@/tides/curve";
import { atGauge, turnName, turnTime } from "@/tides/tideText";
import { overlaps, type CalendarDay } from "@/time";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface Props {
  tides: Tides;
  day: CalendarDay;
  today: string;
}

export function FishingTimesCard({ tides, day, today }: Props): ReactElement {
  const format = useFormat();
  const turns = tides.turns.filter((turn) => overlaps(fishingWindow(turn), day));
  return (
    <Card title={`For fishing${atGauge(tides.gauge)}`}>
      {turns.map((turn, at) => (
        <Row key={at} accessible spread wrap>
          <Text weight="semibold" tone="fish">
            {format.span(fishingWindow(turn), day.zone)}
          </Text>
          <Text tone="quiet">
            {turnName(turn)} {turnTime(turn, day, today, format)}
          </Text>
        </Row>
      ))}
      {turns.length === 0 && <Text tone="quiet">The tide does not turn on this day.</Text>}
    </Card>
  );
}
