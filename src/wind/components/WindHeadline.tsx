import type { ReactElement } from "react";
import type { SeaHour } from "@/forecast/hours";
import { compassPoint } from "@/geometry";
import { useFormat } from "@/settings/hooks/useFormat";
import { FlowArrow } from "@/ui/FlowArrow";
import { Headline } from "@/ui/Headline";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { getWindCondition, type Surface } from "@/wind/conditions";

const SURFACE_LABELS: Record<Surface, string> = { land: "on land", sea: "at sea" };

interface Props {
  hour: SeaHour;
  surface: Surface;
  focusLabel: string;
}

export function WindHeadline({ hour, surface, focusLabel }: Props): ReactElement {
  const { speed } = useFormat();
  const condition = getWindCondition(hour.wind_kph, surface);
  const sentences = [
    condition && `Force ${condition.force}, ${condition.name.toLowerCase()}.`,
    hour.gust_kph !== null && `Gusts ${speed.text(hour.gust_kph)}.`,
  ];
  const direction = hour.wind_deg !== null && (
    <Row gap={4}>
      <FlowArrow from={hour.wind_deg} tone="action" size={20} />
      <Text variant="title">from {compassPoint(hour.wind_deg)}</Text>
    </Row>
  );

  return (
    <Headline
      label={`Wind ${SURFACE_LABELS[surface]} ${focusLabel}`}
      value={speed.text(hour.wind_kph)}
      accessory={direction}
      detail={sentences.filter(Boolean).join(" ")}
    />
  );
}
