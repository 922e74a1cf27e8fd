import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SourceNote } from "@/forecast/components/SourceNote";
import { compassPoint } from "@/geometry";
import { useFormat } from "@/settings/hooks/useFormat";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { gaugeText } from "@/tides/tideText";
import { Card } from "@/ui/Card";
import { Footnote } from "@/ui/Footnote";
import { ListRow } from "@/ui/ListRow";

export function SurfSource({ view }: { view: SurfView }): ReactElement {
  const { sources, tides } = view;
  const seaward = view.station.seawardBearing_deg;
  const format = useFormat();
  return (
    <View style={styles.notes}>
      <Footnote>
        Heights are open-water heights. Breaking waves can be larger or smaller, depending on the
        sea bed.
      </Footnote>
      <SourceNote subject="Waves" source={sources.waves} />
      <SourceNote subject="Wind" source={sources.weather} />
      <Footnote>
        {seaward === null
          ? "The angle of this shore is unknown, so the wind is not called onshore or offshore."
          : `This shore faces ${compassPoint(seaward)}.`}
        {tides?.gauge && ` ${gaugeText(tides.gauge, format)}.`}
      </Footnote>
      <Card flush style={styles.link}>
        <ListRow
          role="link"
          icon="help-circle-outline"
          title="How to read a surf forecast"
          onPress={() => router.push("/help/surf")}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 6 }, link: { marginTop: 4 } });
