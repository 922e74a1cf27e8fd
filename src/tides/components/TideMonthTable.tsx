import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { datesFromTo, firstDateOf, lastDateOf } from "@/dates";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Station } from "@/station";
import { MonthStepper } from "@/stations/components/MonthStepper";
import { TideMonthRow, useColumnSheet } from "@/tides/components/TideMonthRow";
import { gaugeText, isDistant } from "@/tides/tideText";
import type { Gauge } from "@/tidesSchema";
import { Legend } from "@/ui/charts/Legend";
import { MonthTableBody, MonthTableHead } from "@/ui/MonthTable";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";

export function TideMonthHead({
  month,
  gauge,
}: {
  month: string;
  gauge: Gauge | null;
}): ReactElement {
  const format = useFormat();
  const styles = useColumnSheet();
  const stepper = (
    <View style={{ paddingBottom: 8 }}>
      <MonthStepper month={month} />
      <View style={{ alignItems: "center", paddingHorizontal: GUTTER, marginTop: -6 }}>
        {isDistant(gauge) && (
          <Text variant="caption" weight="semibold">
            {gaugeText(gauge, format)}
          </Text>
        )}
        <Legend icon="white-balance-sunny" tone="fish" text="Low tide in daylight" />
      </View>
    </View>
  );
  return (
    <MonthTableHead stepper={stepper}>
      <Text variant="caption" tone="quiet" style={styles.HIGH}>
        High, {format.tideHeight.symbol}
      </Text>
      <Text variant="caption" tone="quiet" style={styles.LOW}>
        Low, {format.tideHeight.symbol}
      </Text>
      <Text variant="caption" tone="quiet" style={styles.coefficient}>
        Coef
      </Text>
    </MonthTableHead>
  );
}

interface Props {
  station: Station;
  tides: Tides;
  month: string;
  today: string;
}

export const TideMonthTable = memo(function TideMonthTable({
  month,
  ...rest
}: Props): ReactElement {
  return (
    <MonthTableBody
      dates={datesFromTo(firstDateOf(month), lastDateOf(month))}
      renderRow={(date) => <TideMonthRow key={date.slice(8)} date={date} {...rest} />}
    />
  );
});
