import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart, type BarChartRenderBarProps } from "react-native-chart-kit/v2";
import { G, Rect } from "react-native-svg";
import { ChartFrame } from "@/ui/charts/ChartFrame";
import { ChartText } from "@/ui/charts/ChartText";
import { TimeMarker } from "@/ui/charts/TimeAxis";
import type { Tone } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

export interface Bar {
  /** Above zero, or null for no bar. */
  value: number | null;
  opacity: number;
  label?: string;
  night?: boolean;
  /** Where "now" falls across this bar, from 0 to 1. */
  now?: number;
}

interface Props {
  bars: readonly Bar[];
  max: number;
  tone: Tone;
  height: number;
  summary: string;
}

const SEE_THROUGH = { background: "transparent", plotBackground: "transparent" };
// chart-kit pads the plot for its labels even while they are hidden.
const formatEmptyLabel = (): string => "";
/** Equalises chart-kit's padding, which is larger on the right. */
const LEFT_INSET = 4;

export function Bars({ bars, max, tone, height, summary }: Props): ReactElement {
  const { colours } = useTheme();

  // chart-kit has no bands or vertical lines, so each bar draws its share from its own box.
  const drawBar = ({ bar: box }: BarChartRenderBarProps): ReactElement => {
    const { opacity, label, night, now } = bars[box.dataIndex];
    const { x, width, baselineY } = box;
    const plotHeight = (box.height * max) / box.value;
    const top = baselineY - plotHeight;
    const edge = box.dataIndex === 0 ? 0 : box.dataIndex === bars.length - 1 ? 2 : 1;
    return (
      <G>
        {night && (
          <Rect
            x={x - width * 0.2}
            y={top}
            width={width * 1.4}
            height={plotHeight}
            fill={colours.night}
          />
        )}
        <Rect
          x={x}
          y={box.y}
          width={width}
          height={box.height}
          rx={2.5}
          fill={colours[tone]}
          opacity={opacity}
        />
        {now !== undefined && <TimeMarker x={x + now * width} top={top} bottom={baselineY} />}
        {label !== undefined && (
          <ChartText
            x={x + (edge * width) / 2}
            y={baselineY + 18}
            anchor={(["start", "middle", "end"] as const)[edge]}
          >
            {label}
          </ChartText>
        )}
      </G>
    );
  };

  return (
    <ChartFrame bleed height={height} summary={summary}>
      {(width) => (
        <View style={{ paddingLeft: LEFT_INSET }}>
          <BarChart
            data={bars.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            yKey="value"
            width={width - LEFT_INSET}
            height={height + 12}
            yDomain={[0, max]}
            barWidthRatio={0.88}
            theme={SEE_THROUGH}
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            formatYLabel={formatEmptyLabel}
            renderBar={drawBar}
            accessibilityLabel={summary}
          />
        </View>
      )}
    </ChartFrame>
  );
}
