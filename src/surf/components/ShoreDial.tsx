import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { compassPoint, turnBetween } from "@/geometry";
import { Crests, Land, SwellArrow, WindArrow } from "@/surf/components/DialLayers";
import { useDisplayedHour } from "@/surf/hooks/useHourSelection";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { trainTone } from "@/surf/seaText";
import { windTone } from "@/surf/windText";
import { Text } from "@/ui/Text";
import { tint } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const OVERLAP_ANGLE_DEG = 40;
const MAX_WIND_OFFSET = 0.19;

/** The sideways shift, as a fraction of the dial, that keeps the wind arrow off the swell arrow. */
function getWindOffset(wind_deg: number, swell_deg: number): number {
  const turn = turnBetween(swell_deg, wind_deg);
  const overlap = Math.max(0, 1 - (turn / OVERLAP_ANGLE_DEG) ** 2);
  return (turn < 0 ? -MAX_WIND_OFFSET : MAX_WIND_OFFSET) * overlap;
}

interface RotationProps {
  bearing: number;
  offset?: number;
  testID?: string;
  children: ReactNode;
}

function Rotation({ bearing, offset = 0, ...rest }: RotationProps): ReactElement {
  const transform = [{ rotate: `${bearing}deg` }, { translateX: offset }];
  return <View {...rest} style={[StyleSheet.absoluteFill, { transform }]} />;
}

interface Props {
  view: SurfView;
  size: number;
}

/** The shore from above with north at the top: a solid arrow for the swell, dashed for the wind. */
export function ShoreDial({ view, size }: Props): ReactElement {
  const { colours } = useTheme();
  const { sea, wind } = useDisplayedHour(view).hour;
  const seaward = view.station.seawardBearing_deg;
  const train = sea?.train;
  const backgroundColor = tint(seaward === null ? colours.quiet : colours.swell);
  const summary =
    seaward === null
      ? "The angle of this shore is unknown"
      : `This shore faces ${compassPoint(seaward)}`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.dial}>
      <Text variant="axis" weight="semibold" tone="quiet">
        N
      </Text>
      <View
        style={[
          styles.face,
          { width: size, height: size, borderRadius: size / 2, backgroundColor },
        ]}
      >
        {train && (
          <Rotation bearing={train.dir_deg}>
            <Crests tone={trainTone(train)} />
          </Rotation>
        )}
        {seaward !== null && (
          <Rotation testID="dial-land" bearing={seaward}>
            <Land />
          </Rotation>
        )}
        {train && (
          <Rotation testID="dial-swell" bearing={train.dir_deg}>
            <SwellArrow tone={trainTone(train)} />
          </Rotation>
        )}
        {wind.from_deg !== null && (
          <Rotation
            bearing={wind.from_deg}
            offset={train ? size * getWindOffset(wind.from_deg, train.dir_deg) : 0}
          >
            <WindArrow tone={windTone(wind)} />
          </Rotation>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: "center" }, face: { overflow: "hidden" } });
