import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { CurveDot, heightScale, TideLine } from "@/tides/components/TideLine";
import { heightAt, tideCurve } from "@/tides/curve";
import { formatTurn, type ReadyPreview } from "@/tides/tidePreview";
import type { CalendarDay } from "@/time";
import { linearScale } from "@/ui/charts/scale";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

export const TURNS_HEIGHT = 60;
/** Fits "High tomorrow". */
const TURN_WIDTH = 100;
const MIN_SPARKLINE_WIDTH = 90;
const WRAPPED_SPARKLINE_HEIGHT = 44;
/** Keeps the "now" dot from being clipped at the edges. */
const INSET = 7;

interface Props {
  preview: ReadyPreview;
  today: CalendarDay;
  now: number;
}

function Sparkline({ preview: { turns }, today, now }: Props): ReactElement {
  const contentWidth = useColumn().width - 4 * GUTTER;
  const remainingWidth = Math.floor(contentWidth - 2 * TURN_WIDTH * useTheme().textScale);
  const isWrapped = remainingWidth < MIN_SPARKLINE_WIDTH;
  const width = isWrapped ? contentWidth : remainingWidth;
  const height = isWrapped ? WRAPPED_SPARKLINE_HEIGHT : TURNS_HEIGHT;

  const curve = useMemo(() => tideCurve(turns, today), [turns, today]);
  const x = linearScale([today.start, today.end], [INSET, width - INSET]);
  const y = heightScale(curve, INSET, height - INSET);
  const currentHeight = heightAt(turns, now);
  return (
    <Svg aria-hidden width={width} height={height}>
      <TideLine curve={curve} x={x} y={y} />
      {currentHeight !== null && <CurveDot x={x(now)} y={y(currentHeight)} tone="now" />}
    </Svg>
  );
}

/** The next two turns, with today's curve beside them or, in a narrow card, below. */
export function TidePreviewTurns({ preview, today, now }: Props): ReactElement {
  const format = useFormat();
  const { textScale } = useTheme();
  return (
    <Row wrap gap={0} style={{ rowGap: 8 }}>
      {preview.nextTurns.map((turn) => {
        const { title, time, height } = formatTurn(turn, today, format);
        return (
          <View key={turn.time} style={{ minWidth: TURN_WIDTH * textScale }}>
            <Text variant="caption" tone="quiet">
              {title}
            </Text>
            <Text variant="title" weight="bold">
              {time}
            </Text>
            <Text variant="caption" tone="quiet">
              {height}
            </Text>
          </View>
        );
      })}
      <Sparkline preview={preview} today={today} now={now} />
    </Row>
  );
}
