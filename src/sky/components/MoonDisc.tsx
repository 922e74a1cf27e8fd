import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { useTheme } from "@/ui/useTheme";

interface Props {
  angle_deg: number;
  /** A waxing moon is lit on the right at positive latitudes, and on the left at negative ones. */
  lat: number;
  size: number;
}

/** An SVG path down the bright limb and up the terminator, on a disc of radius 10. */
function buildLitPath({ angle_deg, lat }: Props): string {
  const isLitOnRight = lat >= 0 ? angle_deg < 180 : angle_deg >= 180;
  const terminatorRadius = 10 * Math.cos((angle_deg * Math.PI) / 180);
  const isCrescent = terminatorRadius > 0;
  const limb = `A10 10 0 0 ${isLitOnRight ? 1 : 0} 0 10`;
  const terminator = `A${Math.abs(terminatorRadius).toFixed(2)} 10 0 0 ${isLitOnRight === isCrescent ? 0 : 1} 0 -10`;
  return `M0 -10${limb}${terminator}Z`;
}

export function MoonDisc(props: Props): ReactElement {
  const { colours, dark } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={props.size} height={props.size} viewBox="-11 -11 22 22">
        <Circle r={10 + 16 / props.size} fill={dark ? colours.line : colours.quiet} />
        <Path testID="moon-lit" d={buildLitPath(props)} fill={dark ? colours.text : colours.land} />
      </Svg>
    </View>
  );
}
