import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { StationRow } from "@/home/components/StationRow";
import { LIST_PROPS } from "@/home/listProps";
import { searchStations } from "@/stations/search";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Deferred } from "@/ui/Deferred";
import { Footnote } from "@/ui/Footnote";
import { StateCard } from "@/ui/StateCard";
import { CARD_GAP } from "@/ui/theme";

const MAX_RESULTS = 50;
const INITIAL_ROW_COUNT = 12;

export function SearchResults({ query }: { query: string }): ReactElement {
  const stations = searchStations(query, MAX_RESULTS + 1);
  const rows = stations.map((station) => <StationRow key={station.id} station={station} />);

  return (
    <ScrollView {...LIST_PROPS}>
      {stations.length === 0 ? (
        <StateCard
          icon="magnify"
          title="No station found"
          text="Check the spelling, or try a nearby harbour, a region or a country."
        >
          <Button icon="map-outline" label="Map" onPress={() => router.navigate("/map")} />
        </StateCard>
      ) : (
        <View style={{ gap: CARD_GAP }}>
          <Card flush>
            {rows.slice(0, INITIAL_ROW_COUNT)}
            <Deferred>{rows.slice(INITIAL_ROW_COUNT, MAX_RESULTS)}</Deferred>
          </Card>
          {stations.length > MAX_RESULTS && (
            <Footnote>These are the first {MAX_RESULTS}. Type more to narrow the search.</Footnote>
          )}
        </View>
      )}
    </ScrollView>
  );
}
