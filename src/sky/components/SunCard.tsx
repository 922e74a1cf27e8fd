import type { ReactElement } from "react";
import { EventList } from "@/sky/components/EventList";
import { HorizonStrip } from "@/sky/components/HorizonStrip";
import { useSunDay } from "@/sky/hooks/useSunDay";
import { formatDayLength, SUN_EVENT_NAMES } from "@/sky/skyText";
import { sunAzimuth } from "@/sky/sun";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Card } from "@/ui/Card";
import { Headline } from "@/ui/Headline";

export function SunCard(): ReactElement {
  const { station, day } = useOpenStation();
  const sun = useSunDay(station, day);
  return (
    <Card>
      <Headline label="Day length" value={formatDayLength(sun)} />
      <HorizonStrip body="Sun" up={sun.daylight} tone="fish" />
      <EventList events={sun.events} names={SUN_EVENT_NAMES} getAzimuth={sunAzimuth} />
    </Card>
  );
}
