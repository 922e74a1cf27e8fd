// The layers of ShoreDial. Each is drawn for a bearing of 0° and memoised, so that a drag changes
// the transform of its view and redraws no SVG.
import { memo, type ReactElement, type ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

const CRESTS_PATH = [-39, -26, -13, 0, 13, 26, 39]
  .map((y) => {
    const halfChord = Math.sqrt(50 ** 2 - y ** 2);
    return `M${-halfChord} ${y}H${halfChord}`;
  })
  .join("");
const WIND_SHAFT_PATH = "M0 -44V-20";

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      {children}
    </Svg>
  );
}

export const Land = memo(function Land(): ReactElement {
  const { colours } = useTheme();
  return (
    <Layer>
      <Path d="M-50 0A50 50 0 0 0 50 0Z" fill={colours.land} />
      <Path d="M-50 0H50" stroke={colours.card} strokeWidth={2} />
    </Layer>
  );
});

export const Crests = memo(function Crests({ tone }: { tone: Tone }): ReactElement {
  const { colours } = useTheme();
  return (
    <Layer>
      <Path d={CRESTS_PATH} stroke={colours[tone]} strokeWidth={1.5} strokeOpacity={0.18} />
    </Layer>
  );
});

export const SwellArrow = memo(function SwellArrow({ tone }: { tone: Tone }): ReactElement {
  const { colours } = useTheme();
  return (
    <Layer>
      <Path d="M-3.5 -45h7v24h7.5L0 -4L-11 -21h7.5Z" fill={colours[tone]} />
    </Layer>
  );
});

export const WindArrow = memo(function WindArrow({ tone }: { tone: Tone }): ReactElement {
  const { colours } = useTheme();
  return (
    <Layer>
      <Path d={WIND_SHAFT_PATH} stroke={colours.card} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M-7 -21h14L0 -8Z"
        fill={colours[tone]}
        stroke={colours.card}
        strokeLinejoin="round"
      />
      <Path d={WIND_SHAFT_PATH} stroke={colours[tone]} strokeWidth={3} strokeDasharray="4.5 2" />
    </Layer>
  );
});
