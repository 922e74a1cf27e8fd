import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "@/clock";
import { addDays } from "@/dates";
import { useTides } from "@/forecast/hooks/useTides";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Station } from "@/station";
import { placeText } from "@/stations/placeText";
import { getUtcOffsetLabel } from "@/stations/utcOffsetLabel";
import { capitalised } from "@/text";
import { coefficientBand } from "@/tides/coefficient";
import { TidePreviewMessage } from "@/tides/components/TidePreviewMessage";
import { TidePreviewTurns } from "@/tides/components/TidePreviewTurns";
import { describePreview, getTidePreview } from "@/tides/tidePreview";
import { gaugeText, isDistant } from "@/tides/tideText";
import { calendarDay, dateAt } from "@/time";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { TapCover } from "@/ui/TapCover";
import { Text } from "@/ui/Text";
import { GUTTER, TOUCH_TARGET } from "@/ui/theme";
import type { TouchableProps } from "@/ui/Touchable";

const CORNER_INSET = 4;

interface Props extends Omit<TouchableProps, "label" | "style" | "children"> {
  station: Station;
  cornerButton: ReactElement;
}

/** A station with its next high and low and today's coefficient, for Favourites and the map. */
export function TidePreviewCard({
  station,
  cornerButton,
  testID,
  ...touchableProps
}: Props): ReactElement {
  const format = useFormat();
  const now = useNow();
  const { timezone } = station;
  const date = dateAt(now, timezone);
  const today = useMemo(() => calendarDay(date, timezone), [date, timezone]);
  const tides = useTides(station, date, addDays(date, 1));

  const preview = getTidePreview(station, tides, today, now);
  const isReady = preview.status === "ready";
  const coefficient = isReady ? preview.coefficient : null;
  const { gauge } = tides.data ?? station;
  const subtitle = [
    isDistant(gauge) ? gaugeText(gauge, format) : placeText(station),
    isReady && getUtcOffsetLabel(now, timezone),
  ].filter(Boolean);
  const label = [station.name, ...subtitle, ...describePreview(preview, today, format)].join(". ");

  return (
    <Card flush testID={testID}>
      <View aria-hidden style={styles.body}>
        <View>
          <Row spread wrap style={styles.titleRow}>
            <Text variant="title" style={styles.name}>
              {station.name}
            </Text>
            {coefficient !== null && (
              <Badge
                tone="tide"
                text={`${coefficient} ${capitalised(coefficientBand(coefficient))}`}
              />
            )}
          </Row>
          <Text variant="caption" tone="quiet">
            {subtitle.join(" · ")}
          </Text>
        </View>
        {isReady ? (
          <TidePreviewTurns preview={preview} today={today} now={now} />
        ) : (
          <TidePreviewMessage status={preview.status} />
        )}
      </View>
      <TapCover {...touchableProps} label={label} />
      <View style={styles.corner}>{cornerButton}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, paddingVertical: 14, gap: 10 },
  titleRow: { paddingRight: TOUCH_TARGET + CORNER_INSET - GUTTER, marginBottom: 2 },
  name: { flexShrink: 1 },
  corner: { position: "absolute", top: CORNER_INSET, right: CORNER_INSET },
});
