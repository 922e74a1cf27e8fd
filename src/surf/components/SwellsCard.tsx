import type { ReactElement } from "react";
import { TrainList } from "@/surf/components/TrainList";
import { useDisplayedHour } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { Card } from "@/ui/Card";

export function SwellsCard({ view }: { view: SurfView }): ReactElement {
  const { hour, timeLabel } = useDisplayedHour(view, "debouncedTime");
  return (
    <Card title={`Swells ${timeLabel}`}>
      <TrainList hour={hour} />
    </Card>
  );
}
