import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { compassPoint } from "@/geometry";
import { clamp } from "@/numbers";
import { useFormat } from "@/settings/hooks/useFormat";
import { HeadlineRow } from "@/surf/components/HeadlineRow";
import { SeaFigures } from "@/surf/components/SeaFigures";
import { ShoreDial } from "@/surf/components/ShoreDial";
import { useDisplayedHour } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { describeOrigin, describeTrend, trainTone } from "@/surf/seaText";
import { windTone } from "@/surf/windText";
import { capitalised } from "@/text";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

const TREND_ICONS = {
  building: "trending-up",
  steady: "trending-neutral",
  dropping: "trending-down",
} as const;
/** Of the longest row beside the dial, at the default text size. */
const TEXT_WIDTH = { narrow: 194, regular: 220 };
const DIAL_SIZE = { min: 66, max: 100, stacked: 120 };

function HeadlineText({ view }: { view: SurfView }): ReactElement {
  const format = useFormat();
  const { narrow, stacked } = useColumn();
  const { hour, timeLabel } = useDisplayedHour(view);
  const { sea, wind, trend } = hour;
  const isTotal = sea?.shows === "total";
  const subject = isTotal ? "Total open-water sea" : "Open-water swell";
  const windDirection = wind.from_deg === null ? "" : ` ${compassPoint(wind.from_deg)}`;
  const windPrefix = narrow && wind.effect ? "" : "Wind ";

  return (
    <>
      <Text variant={narrow ? "caption" : "body"} tone="quiet">
        {`${subject}${stacked ? "\n" : " "}${timeLabel}`}
      </Text>
      <SeaFigures sea={sea} />
      <HeadlineRow
        icon="minus"
        from={sea?.train?.dir_deg}
        tone={sea?.train ? trainTone(sea.train) : "quiet"}
        text={describeOrigin(sea)}
      />
      <HeadlineRow
        icon={trend && !isTotal ? TREND_ICONS[trend.change] : "wave"}
        text={describeTrend(hour, format)}
      />
      <HeadlineRow
        icon="weather-windy"
        from={wind.from_deg}
        tone={windTone(wind)}
        text={`${windPrefix}${format.speed.text(wind.kph)}${windDirection}`}
        badge={wind.effect && capitalised(wind.effect)}
      />
    </>
  );
}

export function HeadlineCard({ view }: { view: SurfView }): ReactElement {
  const { textScale } = useTheme();
  const { width, narrow, stacked } = useColumn();
  const textWidth = (narrow ? TEXT_WIDTH.narrow : TEXT_WIDTH.regular) * textScale;
  const dialSize = clamp(width - 4 * GUTTER - textWidth, DIAL_SIZE.min, DIAL_SIZE.max);

  return (
    <Card testID="surf-headline" style={styles.card}>
      <View accessible>
        <HeadlineText view={view} />
      </View>
      <View style={stacked ? styles.dialBelow : styles.dialBeside}>
        <ShoreDial view={view} size={stacked ? DIAL_SIZE.stacked : dialSize} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 12 },
  dialBeside: { position: "absolute", top: 6, bottom: 42, right: 14, justifyContent: "center" },
  dialBelow: { alignItems: "center", marginTop: 8 },
});
