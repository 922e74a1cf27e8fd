import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { LANES, type HeightAxis } from "@/surf/chartLayout";
import { ChartText } from "@/ui/charts/ChartText";

const WIDTH = 38;
const PADDING_RIGHT = 5;
const CENTRE_TO_BASELINE = 4;

interface Props {
  axis: HeightAxis;
  hasTide: boolean;
}

/** The day chart's left margin: the height scale, then a label for each other lane. */
export const LaneLabels = memo(function LaneLabels({ axis, hasTide }: Props): ReactElement {
  const format = useFormat();
  const { period, wind, tide } = LANES;
  const labels = [
    ...axis.grid,
    { label: "sec", y: period.middle },
    { label: format.speed.symbol, y: (wind.top + wind.bottom) / 2 },
  ];
  if (hasTide) labels.push({ label: "Tide", y: (tide.top + tide.bottom) / 2 });

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={hasTide ? tide.bottom : wind.bottom}>
        {labels.map(({ label, y }) => (
          <ChartText key={label} x={WIDTH - PADDING_RIGHT} y={y + CENTRE_TO_BASELINE} anchor="end">
            {label}
          </ChartText>
        ))}
      </Svg>
    </View>
  );
});
