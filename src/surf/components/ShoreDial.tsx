import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";
import { compassPoint } from "@/geometry";
import { trainTone } from "@/surf/seaText";
import type { SurfHour } from "@/surf/surfHour";
import { windTone } from "@/surf/windText";
import { ChartText } from "@/ui/charts/ChartText";
import { useTheme } from "@/ui/useTheme";

// Each shape is drawn for north, round the origin, and then turned to its bearing.
const LAND = "M-50 0A50 50 0 0 0 50 0Z";
const SHORELINE = "M-50 0H50";
const TICKS = "M50 0h-5M-50 0h5M0 50v-5";
const CRESTS = "M-15 -39Q0 -35 15 -39M-19 -31Q0 -26 19 -31";
const SWELL_ARROW = "M-3.5 -45h7v24h7.5L0 -4L-11 -21h7.5Z";
const WIND_SHAFT = "M0 -44V-20";
const WIND_HEAD = "M-6 -21h12L0 -9Z";

interface Props {
  hour: SurfHour;
  seaward: number | null;
  size: number;
}

/** The shore from above with north at the top: a solid arrow for the swell, dashed for the wind. */
export function ShoreDial({ hour: { sea, wind }, seaward, size }: Props): ReactElement {
  const { colours } = useTheme();
  const train = sea?.train;
  const windColour = colours[windTone(wind)];
  const summary =
    seaward === null
      ? "The angle of this shore is unknown"
      : `This shore faces ${compassPoint(seaward)}`;

  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={seaward === null ? colours.quiet : colours.swell} opacity={0.13} />
        {seaward !== null && (
          <G transform={`rotate(${seaward})`}>
            <Path d={LAND} fill={colours.land} />
            <Path d={SHORELINE} stroke={colours.card} strokeWidth={2} />
          </G>
        )}
        <Path d={TICKS} stroke={colours.quiet} opacity={0.6} />
        <ChartText x={0} y={-50 + 1300 / size} size={1200 / size} weight="semibold">
          N
        </ChartText>
        {train && (
          <G transform={`rotate(${train.dir_deg})`}>
            <Path
              d={CRESTS}
              fill="none"
              stroke={colours[trainTone(train)]}
              strokeWidth={1.5}
              strokeLinecap="round"
              opacity={0.45}
            />
            <Path d={SWELL_ARROW} fill={colours[trainTone(train)]} />
          </G>
        )}
        {wind.from_deg !== null && (
          <G transform={`rotate(${wind.from_deg})`}>
            <Path d={WIND_SHAFT} stroke={colours.card} strokeWidth={4.5} strokeLinecap="round" />
            <Path d={WIND_HEAD} fill={windColour} stroke={colours.card} strokeLinejoin="round" />
            <Path d={WIND_SHAFT} stroke={windColour} strokeWidth={2.5} strokeDasharray="4.5 2" />
          </G>
        )}
      </Svg>
    </View>
  );
}
