import type { ReactElement } from "react";
import { View } from "react-native";
import type { Hour } from "@/forecast/hours";
import { useFormat } from "@/settings/hooks/useFormat";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { WindHeadline } from "@/wind/components/WindHeadline";

interface Props {
  hour: Hour;
  focusLabel: string;
}

export function MarineCard({ hour, focusLabel }: Props): ReactElement {
  const format = useFormat();
  const readings = [
    { label: "Waves", value: format.height.text(hour.waveSig_m) },
    { label: "Visibility", value: format.fineDistance.text(hour.vis_km) },
    { label: "Water", value: format.temperature.text(hour.waterTemp_c) },
  ];
  return (
    <Card>
      <WindHeadline hour={hour} surface="sea" focusLabel={focusLabel} />
      <Row wrap gap={28}>
        {readings.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="caption" tone="quiet">
              {label}
            </Text>
            <Text variant="title">{value}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}
