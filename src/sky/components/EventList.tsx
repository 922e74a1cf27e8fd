import type { ReactElement } from "react";
import { View } from "react-native";
import { compassPoint, type Position, wrapDegrees } from "@/geometry";
import { useFormat } from "@/settings/hooks/useFormat";
import { isRiseOrSet, type SkyEvent } from "@/sky/skyEvent";
import { describeMissingEvents } from "@/sky/skyText";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { themedSheet } from "@/ui/useTheme";

interface Props<Kind extends string> {
  events: readonly SkyEvent<Kind>[];
  names: Record<Kind, string>;
  getAzimuth(position: Position, time: number): number;
}

function formatAzimuth(azimuth: number): string {
  return `${wrapDegrees(Math.round(azimuth))}° ${compassPoint(azimuth)}`;
}

/** One body's events on the selected day, followed by the event kinds that do not occur. */
export function EventList<Kind extends string>({
  events,
  names,
  getAzimuth,
}: Props<Kind>): ReactElement {
  const styles = useSheet();
  const format = useFormat();
  const { station } = useOpenStation();
  const missingEventsText = describeMissingEvents(names, events);

  const renderRow = (event: SkyEvent<Kind>, index: number): ReactElement => {
    const time = format.time(event.time, station.timezone);
    const azimuth = isRiseOrSet(event) ? formatAzimuth(getAzimuth(station, event.time)) : null;
    const label = `${names[event.kind]} ${time}${azimuth ? `, azimuth ${azimuth}` : ""}`;
    return (
      <Row key={index} accessible role="listitem" aria-label={label} style={styles.row}>
        <Row wrap style={styles.name}>
          <Text>{names[event.kind]}</Text>
          {azimuth !== null && <Text tone="quiet">{azimuth}</Text>}
        </Row>
        <Text numeric weight="semibold">
          {time}
        </Text>
      </Row>
    );
  };

  return (
    <View style={styles.rows}>
      <View role="list">{events.map(renderRow)}</View>
      {missingEventsText !== null && (
        <View style={styles.row}>
          <Text tone="quiet">{missingEventsText}</Text>
        </View>
      )}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  rows: { marginBottom: -8 },
  row: { paddingVertical: 8, borderTopWidth: 1, borderColor: colours.line },
  name: { flex: 1 },
}));
