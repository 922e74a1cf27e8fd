import type { ReactElement } from "react";
import { PressureGraph } from "@/barometer/components/PressureGraph";
import { TREND_HOURS, type PressureHour } from "@/barometer/pressure";
import { formatPressureChange, TREND_ICONS } from "@/barometer/pressureColumns";
import type { Forecast } from "@/forecast/hours";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Timeline } from "@/sky/hooks/useTimeline";
import { capitalised } from "@/text";
import { Card } from "@/ui/Card";
import { Headline } from "@/ui/Headline";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface Props {
  forecast: Forecast;
  hour: PressureHour;
  timeline: Timeline;
}

export function PressureCard({ forecast, hour, timeline }: Props): ReactElement {
  const unit = useFormat().pressure;
  const { trend } = hour;
  const trendArrow = trend && (
    <Row gap={2} testID="pressure-trend">
      <Icon name={TREND_ICONS[trend.direction]} tone="action" size={24} />
      <Text variant="title" tone="action">
        {capitalised(trend.direction)}
      </Text>
    </Row>
  );
  const change = trend && formatPressureChange(trend.change_hpa, unit);

  return (
    <Card>
      <Headline
        label={`Pressure ${timeline.focusLabel}`}
        value={unit.text(hour.pressure_hpa)}
        accessory={trendArrow}
        detail={change ? `${change} ${unit.symbol} in ${TREND_HOURS} h` : undefined}
      />
      <PressureGraph forecast={forecast} timeline={timeline} />
    </Card>
  );
}
