import { useMemo, type ReactElement } from "react";
import { useFormat } from "@/settings/hooks/useFormat";
import { HourDetail } from "@/surf/components/HourDetail";
import { useDisplayedHour } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { surfColumns, surfMarkers } from "@/surf/surfColumns";
import type { SurfHour } from "@/surf/surfHour";
import { isWindSeaOnly, type SurfDay } from "@/surf/surfWeek";
import { Badge } from "@/ui/Badge";
import type { TableShape } from "@/ui/hourly/columns";
import { HourlyHead } from "@/ui/hourly/HourlyHead";
import { HourlyTable } from "@/ui/hourly/HourlyTable";

const renderDetail = (hour: SurfHour): ReactElement => <HourDetail hour={hour} />;

function useShape(day: SurfDay): TableShape<SurfHour> {
  const format = useFormat();
  const windSeaOnly = isWindSeaOnly(day);
  const columns = useMemo(() => surfColumns(format, windSeaOnly), [format, windSeaOnly]);
  return { columns, day, clock24: format.clock24 };
}

export function SurfTableHead({ view: { day } }: { view: SurfView }): ReactElement {
  const aside = isWindSeaOnly(day) && <Badge text="Wind sea only" tone="quiet" />;
  return <HourlyHead {...useShape(day)} aside={aside} />;
}

export function SurfTable({ view }: { view: SurfView }): ReactElement {
  const { day, tides, isToday, now } = view;
  const format = useFormat();
  const { hour, isSelected } = useDisplayedHour(view, "debouncedTime");
  const markers = useMemo(() => surfMarkers(day, tides, format), [day, tides, format]);
  return (
    <HourlyTable
      {...useShape(day)}
      rows={day.hours}
      night={day.sun.night}
      now={isToday ? now : null}
      chosen={isSelected ? hour.time : null}
      markers={markers}
      renderDetail={renderDetail}
    />
  );
}
