import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { compassPoint } from "@/geometry";
import { clamp } from "@/numbers";
import { useFormat } from "@/settings/hooks/useFormat";
import { SeaFigures } from "@/surf/components/SeaFigures";
import { ShoreDial } from "@/surf/components/ShoreDial";
import { useShownHour } from "@/surf/hooks/useShownHour";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { trainName, trainTone, trendText } from "@/surf/seaText";
import { windTone } from "@/surf/windText";
import { capitalised } from "@/text";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { FlowArrow } from "@/ui/FlowArrow";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

const TREND_ICONS = {
  building: "trending-up",
  steady: "trending-neutral",
  dropping: "trending-down",
} as const;

interface FactProps {
  mark: ReactNode;
  text: string;
  children?: ReactNode;
}

/** Its height does not depend on its words, or the chart below would jump during a drag. */
function Fact({ mark, text, children }: FactProps): ReactElement {
  const { narrow, stacked } = useColumn();
  const minHeight = (stacked ? 44 : 24) * useTheme().textScale;
  return (
    <Row gap={6} style={{ minHeight }}>
      <View style={styles.mark}>{mark}</View>
      <Row wrap style={styles.words}>
        <Text variant={narrow ? "caption" : "body"} style={styles.text}>
          {text}
        </Text>
        {children}
      </Row>
    </Row>
  );
}

export function HeadlineCard({ view }: { view: SurfView }): ReactElement {
  const format = useFormat();
  const { textScale } = useTheme();
  const { width, narrow, stacked } = useColumn();
  const { hour, when } = useShownHour(view);
  const { sea, wind, trend } = hour;
  const train = sea?.train;
  const isTotal = sea?.shows === "total";
  const windFrom = wind.from_deg === null ? "" : ` ${compassPoint(wind.from_deg)}`;
  const dialRoom = width - 4 * GUTTER - (narrow ? 184 : 212) * textScale;

  return (
    <Card testID="surf-headline" style={styles.card}>
      <Text variant={narrow ? "caption" : "body"} tone="quiet">
        {`${isTotal ? "Total open-water sea" : "Open-water swell"}${stacked ? "\n" : " "}${when}`}
      </Text>
      <SeaFigures sea={sea} />
      <Fact
        mark={
          train ? (
            <FlowArrow from={train.dir_deg} tone={trainTone(train)} size={18} />
          ) : (
            <Icon name="minus" size={18} />
          )
        }
        text={
          train
            ? `${trainName(train)} from ${compassPoint(train.dir_deg)}`
            : sea?.shows === "flat"
              ? "Nothing to ride"
              : "No period or direction"
        }
      />
      <Fact
        mark={<Icon name={trend && !isTotal ? TREND_ICONS[trend.change] : "wave"} size={18} />}
        text={trendText(hour, format)}
      />
      <Fact
        mark={<FlowArrow from={wind.from_deg} tone={windTone(wind)} size={18} />}
        text={`${narrow ? "" : "Wind "}${format.speed.text(wind.kph)}${windFrom}`}
      >
        {wind.effect && <Badge text={capitalised(wind.effect)} tone={windTone(wind)} />}
      </Fact>
      <View style={stacked ? styles.dialBelow : styles.dialBeside}>
        <ShoreDial
          hour={hour}
          seaward={view.station.seawardBearing_deg}
          size={stacked ? 120 : clamp(dialRoom, 72, 108)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 12 },
  mark: { width: 18 },
  words: { flex: 1 },
  text: { flexShrink: 1 },
  dialBeside: { position: "absolute", top: 14, bottom: 36, right: 14, justifyContent: "center" },
  dialBelow: { alignItems: "center", marginTop: 8 },
});
