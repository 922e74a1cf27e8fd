import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { sunDay } from "@/sky/sun";
import type { Station } from "@/station";
import { DASH, numberText } from "@/text";
import { coefficientBand, dayCoefficient } from "@/tides/coefficient";
import { turnsIn } from "@/tides/curve";
import { turnName } from "@/tides/tideText";
import type { TideTurn } from "@/tidesSchema";
import { calendarDay, contains } from "@/time";
import { Icon } from "@/ui/Icon";
import { MonthTableRow } from "@/ui/MonthTable";
import { Strong, Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";
import { themedSheet } from "@/ui/useTheme";

interface Props {
  station: Station;
  tides: Tides;
  date: string;
  today: string;
}

export function TideMonthRow({ station, tides, date, today }: Props): ReactElement {
  const styles = useColumnSheet();
  const format = useFormat();
  const { narrow, stacked } = useColumn();
  const day = calendarDay(date, station.timezone);
  const turns = turnsIn(tides.turns, day);
  const coefficient = dayCoefficient(tides.turns, day, tides.meanSpringRange_m);
  const band = coefficient === null ? null : coefficientBand(coefficient);

  const { daylight } = sunDay(station, day);
  const isDaylightLow = (turn: TideTurn): boolean =>
    turn.type === "LOW" && daylight.some((span) => contains(span, turn.time));

  const spoken = turns.map(
    (turn) =>
      `${turnName(turn)} ${format.time(turn.time, day.zone)}, ${format.tideHeight.text(turn.height_m)}${isDaylightLow(turn) ? ", in daylight" : ""}`,
  );
  if (band) spoken.push(`Coefficient ${coefficient}, ${band}`);

  const line = (turn: TideTurn, at: number): ReactElement => (
    <Text key={at} numeric tone="quiet" variant={narrow || !format.clock24 ? "caption" : "body"}>
      {stacked && `${turnName(turn)} `}
      <Strong>{format.time(turn.time, day.zone)}</Strong>{" "}
      {format.tideHeight[stacked ? "text" : "number"](turn.height_m)}{" "}
      {isDaylightLow(turn) && <Icon name="white-balance-sunny" tone="fish" size={14} />}
    </Text>
  );
  const column = (type: TideTurn["type"]): ReactElement => {
    const lines = turns.filter((turn) => turn.type === type).map(line);
    return (
      <View key={type} style={styles[type]}>
        {lines.length > 0 ? lines : <Text tone="quiet">{DASH}</Text>}
      </View>
    );
  };

  return (
    <MonthTableRow date={date} today={today} sentence={spoken.join(". ")}>
      {stacked ? turns.map(line) : [column("HIGH"), column("LOW")]}
      <Text
        numeric
        weight={band === "very strong" ? "bold" : "regular"}
        tone={band?.endsWith("strong") ? "tide" : "quiet"}
        style={!stacked && styles.coefficient}
      >
        {stacked && "Coefficient "}
        {numberText(coefficient)}
      </Text>
    </MonthTableRow>
  );
}

export const useColumnSheet = themedSheet(({ textScale }) => ({
  HIGH: { flex: 5 },
  LOW: { flex: 6 },
  coefficient: { width: 31 * textScale, textAlign: "right" },
}));
