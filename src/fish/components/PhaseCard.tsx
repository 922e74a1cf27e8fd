import type { ReactElement } from "react";
import { MoonDisc } from "@/sky/components/MoonDisc";
import type { MoonPhase } from "@/sky/moonPhase";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export function PhaseCard({ phase, lat }: { phase: MoonPhase; lat: number }): ReactElement {
  return (
    <Card accessible>
      <Row gap={12}>
        <MoonDisc angle_deg={phase.angle_deg} lat={lat} size={28} />
        <Row spread wrap style={{ flex: 1 }}>
          <Text variant="heading" style={{ flexShrink: 1 }}>
            {phase.name}
          </Text>
          <Text tone="quiet">{phase.illumination_pct}% lit</Text>
        </Row>
      </Row>
    </Card>
  );
}
