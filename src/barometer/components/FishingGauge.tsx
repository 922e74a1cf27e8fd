import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import type { FishingVerdict, PressureTrend } from "@/barometer/pressure";
import { capitalised, DASH } from "@/text";
import { Card } from "@/ui/Card";
import type { Point } from "@/ui/charts/scale";
import { Headline } from "@/ui/Headline";
import { Fill, Row } from "@/ui/Row";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const WIDTH = 100;
const HEIGHT = 58;
const CENTRE = { x: 50, y: 50 };
const RADIUS = 43;
const SEGMENT_HALF_ANGLE = 28;

/** `angle` is the centre of a segment, in degrees clockwise from the top. */
const SEGMENTS: Record<FishingVerdict, { angle: number; tone: Tone }> = {
  poor: { angle: -60, tone: "warning" },
  fair: { angle: 0, tone: "caution" },
  good: { angle: 60, tone: "good" },
};

function getDialPoint(angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: CENTRE.x + radius * Math.sin(radians), y: CENTRE.y - radius * Math.cos(radians) };
}

function buildArcPath(angle: number): string {
  const start = getDialPoint(angle - SEGMENT_HALF_ANGLE, RADIUS);
  const end = getDialPoint(angle + SEGMENT_HALF_ANGLE, RADIUS);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function FishingGauge({ trend }: { trend: PressureTrend | null }): ReactElement {
  const { colours } = useTheme();
  const needleTip = trend && getDialPoint(SEGMENTS[trend.verdict].angle, RADIUS - 12);
  return (
    <Card testID="fishing-gauge">
      <Row>
        <Fill>
          <Headline
            label="Fishing barometer"
            value={trend ? capitalised(trend.verdict) : DASH}
            detail={trend ? trend.reason : "No pressure trend for this hour"}
          />
        </Fill>
        <View aria-hidden>
          <Svg width={WIDTH} height={HEIGHT}>
            {Object.entries(SEGMENTS).map(([verdict, { angle, tone }]) => (
              <Path
                key={verdict}
                d={buildArcPath(angle)}
                fill="none"
                stroke={colours[tone]}
                strokeWidth={12}
                strokeOpacity={verdict === trend?.verdict ? 1 : 0.25}
              />
            ))}
            {needleTip && (
              <Line
                x1={CENTRE.x}
                y1={CENTRE.y}
                x2={needleTip.x}
                y2={needleTip.y}
                stroke={colours.text}
                strokeWidth={3}
                strokeLinecap="round"
              />
            )}
            <Circle cx={CENTRE.x} cy={CENTRE.y} r={5} fill={colours.text} />
          </Svg>
        </View>
      </Row>
    </Card>
  );
}
