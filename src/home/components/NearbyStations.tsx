import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { StationRow } from "@/home/components/StationRow";
import { LIST_PROPS } from "@/home/listProps";
import { useFormat, type Format } from "@/settings/hooks/useFormat";
import type { NearbyStation } from "@/stations/nearest";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";

/** Shorter distances show one decimal. */
const MIN_ROUNDED_DISTANCE_KM = 10;

function formatDistance(distanceKm: number, format: Format): string {
  const unit = distanceKm < MIN_ROUNDED_DISTANCE_KM ? format.fineDistance : format.distance;
  return unit.text(distanceKm);
}

interface Props {
  stations: readonly NearbyStation[];
  onClose(): void;
}

export function NearbyStations({ stations, onClose }: Props): ReactElement {
  const format = useFormat();
  return (
    <ScrollView {...LIST_PROPS}>
      <Card
        flush
        title="Nearest stations"
        aside={
          <Button kind="plain" label="Close" onPress={onClose} style={{ marginVertical: -8 }} />
        }
      >
        {stations.map(({ station, distance_km }) => (
          <StationRow
            key={station.id}
            station={station}
            distanceText={formatDistance(distance_km, format)}
          />
        ))}
      </Card>
    </ScrollView>
  );
}
