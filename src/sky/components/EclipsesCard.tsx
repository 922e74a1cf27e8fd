import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { longDate } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import { nextEclipses, type VisibleEclipse } from "@/sky/eclipses";
import type { Station } from "@/station";
import { capitalised } from "@/text";
import { dateAt, timeAt } from "@/time";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const ECLIPSE_COUNT = 6;
const ICONS = {
  solar: { name: "white-balance-sunny", tone: "fish" },
  lunar: { name: "moon-waning-crescent", tone: "quiet" },
} as const;

function EclipseRow({ eclipse, zone }: { eclipse: VisibleEclipse; zone: string }): ReactElement {
  const format = useFormat();
  const { kind, stage, start, peak, covered_pct } = eclipse;
  const date = dateAt(start, zone);
  const title = `${capitalised(stage)} ${kind} eclipse`;
  const dateText = `${longDate(date)} ${date.slice(0, 4)}`;
  const peakText = covered_pct === null ? "deepest" : `${covered_pct}% covered`;
  const timesText = `${format.span(eclipse, zone)}, ${peakText} at ${format.time(peak, zone)}`;
  return (
    <Row accessible role="listitem" aria-label={`${title}, ${dateText}, ${timesText}`} gap={12}>
      <Icon {...ICONS[kind]} size={24} />
      <Fill>
        <Text variant="heading">{title}</Text>
        <Text>{dateText}</Text>
        <Text variant="caption" tone="quiet">
          {timesText}
        </Text>
      </Fill>
    </Row>
  );
}

interface Props {
  station: Station;
  today: string;
}

export const EclipsesCard = memo(function EclipsesCard({ station, today }: Props): ReactElement {
  const eclipses = nextEclipses(station, timeAt(today, 0, station.timezone), ECLIPSE_COUNT);
  return (
    <Card title="Next eclipses visible here">
      {eclipses.length > 0 ? (
        <View role="list" style={styles.list}>
          {eclipses.map((eclipse) => (
            <EclipseRow key={eclipse.start} eclipse={eclipse} zone={station.timezone} />
          ))}
        </View>
      ) : (
        <Text tone="quiet">This version lists no more. Update the app for later years.</Text>
      )}
      <Text variant="caption" tone="quiet">
        A penumbral eclipse only dims the moon a little. Never look at the sun without eclipse
        glasses.
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ list: { gap: 14, paddingVertical: 4 } });
