import type { ReactElement } from "react";
import { SourceNote } from "@/forecast/components/SourceNote";
import { SOURCE_LABELS } from "@/forecast/sources";
import type { Source } from "@/forecastSchema";
import { compassPoint } from "@/geometry";
import { useFormat } from "@/settings/hooks/useFormat";
import { OFFSHORE_KM } from "@/station";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Footnote } from "@/ui/Footnote";

/** The source note for `forecast.sea`. */
export function OffshoreNote({ source }: { source: Source }): ReactElement {
  const format = useFormat();
  const bearing = useOpenStation().station.seawardBearing_deg;
  const location =
    bearing === null
      ? "the model's nearest point at sea"
      : `open water about ${format.distance.text(OFFSHORE_KM)} ${compassPoint(bearing)} of the station`;
  return (
    <>
      <Footnote>Wind and weather are for {location}.</Footnote>
      {/* `distance_km` describes the land sample point, so it is omitted here. */}
      <SourceNote subject={SOURCE_LABELS.weather} source={{ ...source, distance_km: null }} />
    </>
  );
}
