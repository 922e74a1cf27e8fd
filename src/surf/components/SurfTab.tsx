import type { ReactElement } from "react";
import { addDays } from "@/dates";
import { LoadBanner } from "@/forecast/components/LoadBanner";
import { NoForecast } from "@/forecast/components/NoForecast";
import { NotLoaded } from "@/forecast/components/NotLoaded";
import { SourceBanner } from "@/forecast/components/SourceBanner";
import { useForecast } from "@/forecast/hooks/useForecast";
import { useTides } from "@/forecast/hooks/useTides";
import { FORECAST_DAYS } from "@/forecastSchema";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { DayChartCard } from "@/surf/components/DayChartCard";
import { HeadlineCard } from "@/surf/components/HeadlineCard";
import { SurfSource } from "@/surf/components/SurfSource";
import { SurfTable, SurfTableHead } from "@/surf/components/SurfTable";
import { SwellsCard } from "@/surf/components/SwellsCard";
import { WaterAndLightCard } from "@/surf/components/WaterAndLightCard";
import { WeekCard } from "@/surf/components/WeekCard";
import { WindowCard } from "@/surf/components/WindowCard";
import { useSurfView, type SurfView } from "@/surf/hooks/useSurfView";
import { hasWaves } from "@/surf/surfWeek";
import { MissingTidesBanner } from "@/tides/components/MissingTidesBanner";
import { HOURLY_TITLE } from "@/ui/hourly/HourlyHead";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";
import type { Section } from "@/ui/sections/sectionIndex";

const OUTLINE = [166, 64, 150, 270];

function sectionsOf(view: SurfView): Section[] {
  const waves = hasWaves(view.day);
  const wind = view.day.hours.some((hour) => hour.wind.kph !== null);
  const sections: (Section | false)[] = [
    {
      title: "Swell and wind",
      content: waves ? (
        <HeadlineCard view={view} />
      ) : (
        <NoForecast kind="waves" source={view.sources.waves} />
      ),
    },
    waves && { title: "Cleanest window", content: <WindowCard view={view} /> },
    view.week.some(hasWaves) && { title: "The week", content: <WeekCard view={view} /> },
    waves && { title: "Day chart", content: <DayChartCard view={view} /> },
    waves && { title: "Swells", content: <SwellsCard view={view} /> },
    (waves || wind) && {
      title: HOURLY_TITLE,
      stickyHead: <SurfTableHead view={view} />,
      content: <SurfTable view={view} />,
    },
    { title: "Water and light", content: <WaterAndLightCard view={view} /> },
    { title: "Source", content: <SurfSource view={view} /> },
  ];
  return sections.filter((section) => section !== false);
}

export function SurfTab(): ReactElement {
  const open = useOpenStation();
  const forecast = useForecast(open.station);
  const tides = useTides(open.station, open.today, addDays(open.today, FORECAST_DAYS));
  const view = useSurfView(open, forecast.data, tides.data);

  const refresh = async (): Promise<void> => {
    await Promise.all([forecast.refresh(), tides.refresh()]);
  };
  // One outage fails both requests, so Retry repeats both.
  const loaded = { ...forecast, refresh };

  const top = (
    <>
      <LoadBanner loaded={loaded} />
      {view && <SourceBanner sources={[view.sources.waves, view.sources.weather]} />}
      {view && forecast.state !== "error" && <MissingTidesBanner tides={tides} />}
      <NotLoaded loaded={loaded} subject="the surf forecast" outline={OUTLINE} />
    </>
  );
  return <SectionedScroll top={top} sections={view ? sectionsOf(view) : []} onRefresh={refresh} />;
}
