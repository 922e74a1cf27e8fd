import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { DASH } from "@/text";
import { Card } from "@/ui/Card";
import { rowAt } from "@/ui/hourly/lines";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";

interface ReadingProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

function Reading({ icon, tone, label, value }: ReadingProps): ReactElement {
  const { stacked } = useColumn();
  return (
    <Row accessible style={{ width: stacked ? "100%" : "50%" }}>
      <Icon name={icon} tone={tone} size={24} />
      <Fill>
        <Text variant="caption" tone="quiet">
          {label}
        </Text>
        <Text variant="title">{value}</Text>
      </Fill>
    </Row>
  );
}

export function WaterAndLightCard({ view }: { view: SurfView }): ReactElement {
  const { day, isToday, focusTime } = view;
  const { firstLight, lastLight, daylight } = day.sun;
  const { temperature, time } = useFormat();
  const { water_c, air_c } = rowAt(day.hours, focusTime);
  const timeSuffix = isToday ? " now" : ", midday";
  const isLightAllNight = firstLight === null && lastLight === null && daylight.length > 0;
  const formatTwilight = (eventTime: number | null): string => {
    if (eventTime !== null) return time(eventTime, day.zone);
    return isLightAllNight ? "No night" : DASH;
  };

  return (
    <Card title="Water and light">
      <Row wrap gap={0} style={styles.grid}>
        <Reading
          icon="coolant-temperature"
          tone="swell"
          label={`Water${timeSuffix}`}
          value={temperature.text(water_c)}
        />
        <Reading
          icon="thermometer"
          tone="swell"
          label={`Air${timeSuffix}`}
          value={temperature.text(air_c)}
        />
        <Reading
          icon="weather-sunset-up"
          tone="caution"
          label="First light"
          value={formatTwilight(firstLight)}
        />
        <Reading
          icon="weather-sunset-down"
          tone="caution"
          label="Last light"
          value={formatTwilight(lastLight)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { rowGap: 12 } });
