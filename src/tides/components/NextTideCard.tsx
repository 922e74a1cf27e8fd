import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { sunDay } from "@/sky/sun";
import type { OpenStation } from "@/stations/hooks/useOpenStation";
import { isAlmostTideless } from "@/tides/coefficient";
import { TideChart } from "@/tides/components/TideChart";
import { comingTurns, fishingWindow } from "@/tides/curve";
import { useTouchedTime } from "@/tides/hooks/useTouchedTime";
import { isDistant, TIDELESS_MESSAGE, turnName, turnTime } from "@/tides/tideText";
import { waterNowText, waterThenText } from "@/tides/waterText";
import { overlaps } from "@/time";
import { Card } from "@/ui/Card";
import { Legend } from "@/ui/charts/Legend";
import { Scrubber } from "@/ui/charts/Scrubber";
import { Row } from "@/ui/Row";
import { Strong, Text } from "@/ui/Text";

interface Props {
  tides: Tides;
  open: OpenStation;
}

function NextTurns({ tides, open: { day, today, focusTime } }: Props): ReactElement {
  const format = useFormat();
  const [next, following] = comingTurns(tides.turns, focusTime);
  return (
    <>
      <Row wrap gap={6} style={{ alignItems: "baseline", rowGap: 0 }}>
        <Text variant="answer">
          {turnName(next)} {turnTime(next, day, today, format)}
        </Text>
        {isDistant(tides.gauge) && (
          <Text variant="heading" tone="quiet">
            at {tides.gauge.name}
          </Text>
        )}
      </Row>
      {following && (
        <Text tone="quiet">
          Then {turnName(following).toLowerCase()}{" "}
          <Strong>{turnTime(following, day, today, format)}</Strong>
        </Text>
      )}
    </>
  );
}

export function NextTideCard({ tides, open }: Props): ReactElement {
  const { station, day, isToday, focusTime } = open;
  const { turns } = tides;
  const format = useFormat();
  const [touched, touch] = useTouchedTime(day);
  const { night } = useMemo(() => sunDay(station, day), [station, day]);

  const tideless = isAlmostTideless(tides.meanSpringRange_m);
  const fishing = tideless
    ? []
    : turns.map(fishingWindow).filter((window) => overlaps(window, day));
  const markers = [
    ...(isToday ? [{ time: focusTime, tone: "now" as const }] : []),
    ...(touched === null ? [] : [{ time: touched, tone: "text" as const }]),
  ];

  const caption = (): string | null => {
    if (touched !== null)
      return waterThenText(turns, touched, format.time(touched, day.zone), format);
    if (tideless) return "Wind and pressure move the water more";
    return isToday
      ? waterNowText(turns, focusTime, format)
      : waterThenText(turns, focusTime, "midday", format);
  };

  return (
    <Card>
      <View>
        <Text tone="quiet">{touched === null ? caption() : <Strong>{caption()}</Strong>}</Text>
        {tideless ? (
          <Text variant="answer">{TIDELESS_MESSAGE}</Text>
        ) : (
          <NextTurns tides={tides} open={open} />
        )}
      </View>
      <Scrubber onScrub={touch}>
        <TideChart turns={turns} day={day} night={night} fishing={fishing} markers={markers} />
      </Scrubber>
      {fishing.length > 0 && (
        <Legend tone="fish" text="For fishing: an hour either side of each turn" />
      )}
    </Card>
  );
}
