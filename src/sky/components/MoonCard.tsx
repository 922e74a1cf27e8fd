import { useMemo, type ReactElement } from "react";
import { EventList } from "@/sky/components/EventList";
import { HorizonStrip } from "@/sky/components/HorizonStrip";
import { MoonDisc } from "@/sky/components/MoonDisc";
import { moonAzimuth, getMoonDay } from "@/sky/moon";
import { moonPhase } from "@/sky/moonPhase";
import { MOON_EVENT_NAMES } from "@/sky/skyText";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Card } from "@/ui/Card";
import { Headline } from "@/ui/Headline";
import { Fill, Row } from "@/ui/Row";

export function MoonCard(): ReactElement {
  const { station, day } = useOpenStation();
  const moon = useMemo(() => ({ ...getMoonDay(station, day), ...moonPhase(day) }), [station, day]);
  return (
    <Card>
      <Row>
        <Fill>
          <Headline label={`Moon ${moon.illumination_pct}% lit`} value={moon.name} />
        </Fill>
        <MoonDisc angle_deg={moon.angle_deg} lat={station.lat} size={56} />
      </Row>
      <HorizonStrip body="Moon" up={moon.up} tone="quiet" />
      <EventList events={moon.events} names={MOON_EVENT_NAMES} getAzimuth={moonAzimuth} />
    </Card>
  );
}
