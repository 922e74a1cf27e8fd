import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Station } from "@/station";
import { DatePicker } from "@/station-view/components/DatePicker";
import { IndexButton } from "@/station-view/components/IndexButton";
import { StarButton } from "@/station-view/components/StarButton";
import { placeText } from "@/stations/placeText";
import { BackButton } from "@/ui/BackButton";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";

interface Props {
  station: Station;
  withMonths: boolean;
}

/** Takes `station` as a prop, so that a date change re-renders only the date picker. */
export const StationHeader = memo(function StationHeader({
  station,
  withMonths,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const { narrow } = useColumn();
  const datePicker = <DatePicker withMonths={withMonths} />;
  const place = (
    <Text variant="caption" tone="quiet">
      {placeText(station)}
    </Text>
  );

  return (
    <View style={[styles.header, { marginTop: top }]}>
      <Row gap={0}>
        <BackButton />
        <Fill>
          <Text variant="title" role="heading">
            {station.name}
          </Text>
          {!narrow && place}
        </Fill>
        {!narrow && datePicker}
        <StarButton stationId={station.id} />
        <IndexButton />
      </Row>
      {narrow && (
        <Row style={styles.secondLine}>
          <Fill>{place}</Fill>
          {datePicker}
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: 8, paddingRight: 4 },
  secondLine: { paddingLeft: GUTTER + 2, paddingRight: GUTTER - 4 },
});
