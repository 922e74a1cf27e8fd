import type { ReactElement } from "react";
import { EclipsesCard } from "@/sky/components/EclipsesCard";
import { MoonCard } from "@/sky/components/MoonCard";
import { SunCard } from "@/sky/components/SunCard";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";

export function SkyTab(): ReactElement {
  const { station, today } = useOpenStation();
  return (
    <SectionedScroll
      sections={[
        { title: "Sun", content: <SunCard /> },
        { title: "Moon", content: <MoonCard /> },
        { title: "Eclipses", content: <EclipsesCard station={station} today={today} /> },
      ]}
    />
  );
}
