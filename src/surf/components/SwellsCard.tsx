import type { ReactElement } from "react";
import { TrainList } from "@/surf/components/TrainList";
import { useShownHour } from "@/surf/hooks/useShownHour";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { Card } from "@/ui/Card";

export function SwellsCard({ view }: { view: SurfView }): ReactElement {
  const { hour, when } = useShownHour(view);
  return (
    <Card title={`Swells ${when}`}>
      <TrainList hour={hour} />
    </Card>
  );
}
