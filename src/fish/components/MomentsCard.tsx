import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOnline } from "@/connectivity";
import { MomentRow } from "@/fish/components/MomentRow";
import { type FishDay, getSortedPeriods } from "@/fish/fishDay";
import type { Loaded } from "@/forecast/loaded";
import type { Tides } from "@/forecast/tideMonths";
import { useFormat } from "@/settings/hooks/useFormat";
import { isAlmostTideless } from "@/tides/coefficient";
import { gaugeText, isDistant } from "@/tides/tideText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

interface Props {
  fish: FishDay;
  tides: Loaded<Tides>;
}

/** The periods need no connection, so missing tides get only a banner. */
function MissingTidesBanner({ tides }: Pick<Props, "tides">): ReactElement | null {
  const isOnline = useOnline();
  if (tides.data !== null) return null;
  if (tides.state === "error") {
    return (
      <Banner icon="alert-circle-outline" tone="warning" text="Could not load the tides">
        <Button
          kind="plain"
          label="Retry"
          disabled={tides.fetching}
          onPress={() => tides.refresh()}
        />
      </Banner>
    );
  }
  if (isOnline || tides.state !== "stale") return null;
  return (
    <Banner icon="cloud-off-outline" tone="quiet" text="Connect to see the tide at each moment" />
  );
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
