import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MomentRow } from "@/fish/components/MomentRow";
import { type FishDay, getSortedPeriods } from "@/fish/fishDay";
import type { Loaded } from "@/forecast/loaded";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { isAlmostTideless } from "@/tides/coefficient";
import { MissingTidesBanner } from "@/tides/components/MissingTidesBanner";
import { gaugeText, isDistant } from "@/tides/tideText";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

interface Props {
  fish: FishDay;
  tides: Loaded<Tides>;
}

export function MomentsCard({ fish, tides }: Props): ReactElement {
  const format = useFormat();
  const significantTides =
    tides.data && !isAlmostTideless(tides.data.meanSpringRange_m) ? tides.data : null;
  const gaugeNote = significantTides && isDistant(significantTides.gauge) && (
    <Text variant="caption" tone="quiet">
      {gaugeText(significantTides.gauge, format)}
    </Text>
  );
  return (
    <Card title="Best moments">
      <View role="list" style={styles.list}>
        {getSortedPeriods(fish).map((period, index) => (
          <MomentRow key={index} period={period} turns={significantTides?.turns ?? []} />
        ))}
      </View>
      {gaugeNote}
      <MissingTidesBanner tides={tides} />
    </Card>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
