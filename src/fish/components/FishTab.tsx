import type { ReactElement } from "react";
import { View } from "react-native";
import { addDays } from "@/dates";
import { ActivityCard } from "@/fish/components/ActivityCard";
import { FishMonthHead, FishMonthTable } from "@/fish/components/FishMonthTable";
import { MomentsCard } from "@/fish/components/MomentsCard";
import { PhaseCard } from "@/fish/components/PhaseCard";
import { useFishDay } from "@/fish/hooks/useFishDay";
import { LoadBanner } from "@/forecast/components/LoadBanner";
import { useTides } from "@/forecast/hooks/useTides";
import { DayMonthSwitch } from "@/stations/components/DayMonthSwitch";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Footnote } from "@/ui/Footnote";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";
import type { Section } from "@/ui/sections/sectionIndex";

function SolunarDisclaimer({ children }: { children: ReactElement }): ReactElement {
  return (
    <View style={{ gap: 8 }}>
      {children}
      <Footnote>
        Solunar periods are an anglers’ tradition, not a measurement. They follow the sun and moon
        alone.
      </Footnote>
    </View>
  );
}

export function FishTab(): ReactElement {
  const { station, today, day, month } = useOpenStation();
  const fish = useFishDay(station, day.date);
  // The last period can extend into the next day.
  const tides = useTides(station, day.date, addDays(day.date, 1));

  const sections: Section[] = month
    ? [
        {
          title: "Month table",
          stickyHead: <FishMonthHead month={month} />,
          content: (
            <SolunarDisclaimer>
              <FishMonthTable station={station} month={month} today={today} />
            </SolunarDisclaimer>
          ),
        },
      ]
    : [
        { title: "Fish activity", content: <ActivityCard fish={fish} /> },
        { title: "Best moments", content: <MomentsCard fish={fish} tides={tides} /> },
        {
          title: "Moon phase",
          content: (
            <SolunarDisclaimer>
              <PhaseCard phase={fish.phase} lat={station.lat} />
            </SolunarDisclaimer>
          ),
        },
      ];
  const top = (
    <>
      <LoadBanner loaded={tides} />
      <DayMonthSwitch />
    </>
  );
  return <SectionedScroll top={top} sections={sections} onRefresh={tides.refresh} />;
}
