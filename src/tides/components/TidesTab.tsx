import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { addDays, firstDateOf, lastDateOf } from "@/dates";
import { LoadBanner } from "@/forecast/components/LoadBanner";
import { NotLoaded } from "@/forecast/components/NotLoaded";
import { useTides } from "@/forecast/hooks/useTides";
import type { Tides } from "@/forecast/tideMonths";
import { DayMonthSwitch } from "@/stations/components/DayMonthSwitch";
import { useOpenStation, type OpenStation } from "@/stations/hooks/useOpenStation";
import { isAlmostTideless } from "@/tides/coefficient";
import { CoefficientCard, GRAPH_DAYS } from "@/tides/components/CoefficientCard";
import { FishingTimesCard } from "@/tides/components/FishingTimesCard";
import { GaugeNote } from "@/tides/components/GaugeNote";
import { NextTideCard } from "@/tides/components/NextTideCard";
import { TideMonthHead, TideMonthTable } from "@/tides/components/TideMonthTable";
import { NO_GAUGE_MESSAGE } from "@/tides/tideText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Footnote } from "@/ui/Footnote";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";
import type { Section } from "@/ui/sections/sectionIndex";
import { StateCard } from "@/ui/StateCard";

function daySections(tides: Tides, open: OpenStation): Section[] {
  const { day, today } = open;
  const curve = (
    <View style={{ gap: 8 }}>
      <NextTideCard tides={tides} open={open} />
      <GaugeNote tides={tides} />
    </View>
  );
  const sections = [{ title: "Tide curve", content: curve }];
  if (isAlmostTideless(tides.meanSpringRange_m)) return sections;
  return [
    ...sections,
    { title: "Coefficient", content: <CoefficientCard tides={tides} day={day} today={today} /> },
    { title: "For fishing", content: <FishingTimesCard tides={tides} day={day} today={today} /> },
  ];
}

function sourceSection(tides: Tides, withGauge: boolean): Section {
  const content = (
    <>
      {withGauge && <GaugeNote tides={tides} />}
      <Footnote>Predictions leave out wind and air pressure. Not for navigation.</Footnote>
      <Footnote>{tides.attribution}</Footnote>
    </>
  );
  return { title: "Source", content };
}

function NoGauge(): ReactElement {
  return (
    <StateCard
      icon="waves"
      title={NO_GAUGE_MESSAGE}
      text="No gauge is close enough to give tides that you could rely on. The other tabs still work for this place."
    >
      <Button icon="magnify" label="Find another station" onPress={() => router.dismissTo("/")} />
    </StateCard>
  );
}

export function TidesTab(): ReactElement {
  const open = useOpenStation();
  const { station, today, day, month } = open;
  const range = useTides(
    station,
    month ? firstDateOf(month) : today,
    month ? lastDateOf(month) : addDays(today, GRAPH_DAYS - 1),
  );
  if (!station.gauge) return <SectionedScroll top={<NoGauge />} sections={[]} />;

  // The saved months can end before the chosen day.
  const loaded =
    !month && range.data && range.data.lastDate < day.date ? { ...range, data: null } : range;
  const tides = loaded.data;
  const notLoaded = (
    <NotLoaded loaded={loaded} subject="the tides" outline={month ? [520] : [350, 210]} />
  );

  const sections = tides && !month ? daySections(tides, open) : [];
  if (month) {
    sections.push({
      title: "Month table",
      stickyHead: <TideMonthHead month={month} gauge={tides?.gauge ?? station.gauge} />,
      content: tides ? (
        <TideMonthTable station={station} tides={tides} month={month} today={today} />
      ) : (
        <Card flush part="body">
          {notLoaded}
        </Card>
      ),
    });
  }
  if (tides) sections.push(sourceSection(tides, month !== null));

  const top = (
    <>
      <LoadBanner loaded={loaded} />
      <DayMonthSwitch />
      {!month && notLoaded}
    </>
  );
  return <SectionedScroll top={top} sections={sections} onRefresh={loaded.refresh} />;
}
