import type { ReactElement } from "react";
import { useFormat, type Format } from "@/settings/hooks/useFormat";
import type { Station } from "@/station";
import { navigateToStation } from "@/stations/navigateToStation";
import { placeText } from "@/stations/placeText";
import { PREVIEW_MESSAGES } from "@/tides/tidePreview";
import { gaugeText, isDistant } from "@/tides/tideText";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";

function getGaugeNote({ gauge }: Station, format: Format): string | null {
  if (gauge === null) return PREVIEW_MESSAGES.noGauge;
  return isDistant(gauge) ? gaugeText(gauge, format) : null;
}

interface Props {
  station: Station;
  /** The distance from the user, with its unit. */
  distanceText?: string;
}

/** A result of a search or of Near me. */
export function StationRow({ station, distanceText }: Props): ReactElement {
  const format = useFormat();
  const { stacked } = useColumn();
  const details = [placeText(station), getGaugeNote(station, format)].filter(Boolean);
  const detailsWithDistance = distanceText ? [...details, `${distanceText} from you`] : details;
  return (
    <ListRow
      testID="station-row"
      title={station.name}
      detail={(stacked ? detailsWithDistance : details).join("\n")}
      label={[station.name, ...detailsWithDistance].join(", ")}
      trailing={
        distanceText &&
        !stacked && (
          <Text numeric weight="semibold" tone="action">
            {distanceText}
          </Text>
        )
      }
      onPress={() => navigateToStation(station.id)}
    />
  );
}
