import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { LoadBanner } from "@/forecast/components/LoadBanner";
import { NoForecast } from "@/forecast/components/NoForecast";
import { NotLoaded } from "@/forecast/components/NotLoaded";
import { OffshoreNote } from "@/forecast/components/OffshoreNote";
import { SourceBanner } from "@/forecast/components/SourceBanner";
import { SourceNote } from "@/forecast/components/SourceNote";
import { useForecast } from "@/forecast/hooks/useForecast";
import type { Forecast } from "@/forecast/hours";
import { MISSING_VALUE_REASONS, SOURCE_LABELS } from "@/forecast/sources";
import type { Sources } from "@/forecastSchema";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Footnote } from "@/ui/Footnote";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";
import type { Section } from "@/ui/sections/sectionIndex";

const SKELETON_HEIGHTS = [110, 420];

interface Props {
  /** Follows "Could not load": "the wind forecast". */
  subject: string;
  /** True when the tab reads `forecast.sea` rather than the weather at the station. */
  isOffshore?: boolean;
  /** A source that the tab reads in addition to the weather model. */
  secondarySource?: "waves" | "air";
  /** Rendered above the sections. */
  controls?: ReactNode;
  /** Returns an empty array when the selected day has no values for this tab. */
  buildSections(forecast: Forecast): Section[];
}

/** Loads the open station's forecast and adds its load states and source notes to a tab. */
export function ForecastTab(props: Props): ReactElement {
  const { subject, isOffshore, secondarySource, controls, buildSections } = props;
  const loaded = useForecast(useOpenStation().station);

  if (!loaded.data) {
    const status = <NotLoaded loaded={loaded} subject={subject} outline={SKELETON_HEIGHTS} />;
    return <SectionedScroll top={status} sections={[]} onRefresh={loaded.refresh} />;
  }

  const { sources } = loaded.data;
  const sourceKinds: (keyof Sources)[] = secondarySource
    ? ["weather", secondarySource]
    : ["weather"];
  const missingKinds = sourceKinds.filter((kind) => sources[kind].status !== "ok");
  const sections = buildSections(loaded.data);
  const top = (
    <>
      <LoadBanner loaded={loaded} />
      <SourceBanner sources={sourceKinds.map((kind) => sources[kind])} />
      {controls}
      {sections.length === 0 && <NoForecast kind="weather" source={sources.weather} />}
    </>
  );
  const sourceNotes = (
    <View style={{ gap: 6 }}>
      {isOffshore ? (
        <OffshoreNote source={sources.weather} />
      ) : (
        <SourceNote subject={SOURCE_LABELS.weather} source={sources.weather} />
      )}
      {secondarySource && (
        <SourceNote subject={SOURCE_LABELS[secondarySource]} source={sources[secondarySource]} />
      )}
      {missingKinds.map((kind) => (
        <Footnote key={kind}>
          {SOURCE_LABELS[kind]}: {MISSING_VALUE_REASONS[sources[kind].status].toLowerCase()}.
        </Footnote>
      ))}
    </View>
  );
  if (sections.length > 0) sections.push({ title: "Source", content: sourceNotes });

  return <SectionedScroll top={top} sections={sections} onRefresh={loaded.refresh} />;
}
