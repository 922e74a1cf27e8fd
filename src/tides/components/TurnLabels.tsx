import { Fragment, type ReactElement } from "react";
import { Circle } from "react-native-svg";
import { useFormat } from "@/settings/hooks/useFormat";
import { spreadLabels } from "@/tides/spreadLabels";
import type { TideTurn } from "@/tidesSchema";
import { ChartText } from "@/ui/charts/ChartText";
import type { Scale } from "@/ui/charts/scale";
import { useTheme } from "@/ui/useTheme";

/** The room that a label needs above a high or below a low. */
export const LABEL_HEIGHT = 42;
const MOST_TURNS_BESIDE_CURVE = 4;

interface Props {
  turns: readonly TideTurn[];
  zone: string;
  x: Scale;
  y: Scale;
  width: number;
  height: number;
}

export function TurnLabels({ turns, zone, x, y, width, height }: Props): ReactElement[] {
  const { colours } = useTheme();
  const format = useFormat();
  // On a day of double tides the labels keep to the top and bottom edges, clear of each other.
  const crowded = turns.length > MOST_TURNS_BESIDE_CURVE;

  const labelTop = ({ type, height_m }: TideTurn): number => {
    if (type === "HIGH") return crowded ? 0 : y(height_m) - LABEL_HEIGHT;
    return (crowded ? height - LABEL_HEIGHT : y(height_m)) + 3;
  };

  return (["HIGH", "LOW"] as const).flatMap((type) => {
    const ofType = turns.filter((turn) => turn.type === type);
    const centres = spreadLabels(
      ofType.map((turn) => x(turn.time)),
      format.clock24 ? 56 : 64,
      width,
    );
    return ofType.map((turn, at) => (
      <Fragment key={type + at}>
        <Circle cx={x(turn.time)} cy={y(turn.height_m)} r={4} fill={colours.tide} />
        <ChartText x={centres[at]} y={labelTop(turn) + 17} tone="text" weight="semibold" size={14}>
          {format.time(turn.time, zone)}
        </ChartText>
        <ChartText x={centres[at]} y={labelTop(turn) + 33} size={13}>
          {format.tideHeight.text(turn.height_m)}
        </ChartText>
      </Fragment>
    ));
  });
}
