import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { gaugeText, isDistant } from "@/tides/tideText";
import { Footnote } from "@/ui/Footnote";

export function GaugeNote({ tides: { gauge, datum } }: { tides: Tides }): ReactElement {
  const format = useFormat();
  return (
    <View>
      {gauge && (
        <Footnote>
          {gaugeText(gauge, format)}.
          {isDistant(gauge) && " The tide here can turn earlier or later."}
        </Footnote>
      )}
      <Footnote>Heights above {datum}.</Footnote>
    </View>
  );
}
