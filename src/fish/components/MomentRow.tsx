import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { relativeDay } from "@/dateText";
import { describeCause, describeTide } from "@/fish/fishText";
import type { SolunarPeriod } from "@/fish/solunar";
import { useFormat } from "@/settings/hooks/useFormat";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { capitalised } from "@/text";
import { turnTime } from "@/tides/tideText";
import type { TideTurn } from "@/tidesSchema";
import { contains, dateAt } from "@/time";
import { Badge } from "@/ui/Badge";
import { Legend } from "@/ui/charts/Legend";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface Props {
  period: SolunarPeriod;
  turns: readonly TideTurn[];
}

export function MomentRow({ period, turns }: Props): ReactElement {
  const format = useFormat();
  const { station, today, day, isToday, focusTime } = useOpenStation();
  const formatDay = (time: number): string => relativeDay(dateAt(time, day.zone), today);

  const strength = capitalised(period.strength);
  const times = format.span(period, day.zone);
  const isNow = isToday && contains(period, focusTime);
  const cause = useMemo(() => describeCause(period, station), [period, station]);
  const notes = [cause];
  if (period.start < day.start) notes.push(`from ${formatDay(period.start)}`);
  if (period.end > day.end) notes.push(`into ${formatDay(period.end)}`);
  const tide = describeTide(period, turns, (turn) => turnTime(turn, day, today, format));
  const labelParts = [`${strength} period ${times}`, isNow && "Now", notes.join(", "), tide];

  return (
    <View accessible role="listitem" aria-label={labelParts.filter(Boolean).join(". ")}>
      <Row wrap>
        <Text variant="title" style={styles.times}>
          {times}
        </Text>
        {isNow && <Legend tone="now" text="Now" />}
        <Badge text={strength} tone={period.strength === "major" ? "fish" : "quiet"} />
      </Row>
      <Row wrap gap={10}>
        <Text variant="caption" tone="quiet" style={styles.note}>
          {notes.join(", ")}
        </Text>
        {tide !== null && (
          <Text variant="caption" tone="tide" style={styles.note}>
            {tide}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
});
