import type { ReactElement } from "react";
import { View } from "react-native";
import { compassPoint } from "@/geometry";
import { useFormat } from "@/settings/hooks/useFormat";
import { TrainList } from "@/surf/components/TrainList";
import type { SurfHour } from "@/surf/surfHour";
import { windTone } from "@/surf/windText";
import { capitalised } from "@/text";
import { Icon } from "@/ui/Icon";
import { Fill, Row } from "@/ui/Row";
import { Strong, Text } from "@/ui/Text";
import { themedSheet } from "@/ui/useTheme";

/** What a row of the table opens to: the hour's swells and its gust. */
export function HourDetail({ hour }: { hour: SurfHour }): ReactElement {
  const styles = useSheet();
  const { speed } = useFormat();
  const { wind } = hour;
  return (
    <View style={styles.panel}>
      <TrainList hour={hour} />
      <Row accessible gap={10}>
        <Icon name="weather-windy" tone={windTone(wind)} />
        <Fill>
          <Text>
            <Strong>Gusts {speed.text(wind.gust_kph)}</Strong>
            {wind.from_deg !== null && ` from ${compassPoint(wind.from_deg)}`}
          </Text>
          {wind.effect && (
            <Text variant="caption" tone="quiet">
              {capitalised(wind.effect)} wind
            </Text>
          )}
        </Fill>
      </Row>
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  panel: {
    gap: 8,
    padding: 10,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
}));
