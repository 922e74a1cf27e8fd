import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { TextInput } from "react-native";
import { placeText } from "@/stations/placeText";
import { searchStations } from "@/stations/search";
import { stationPath } from "@/stations/stationPath";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Page } from "@/ui/Page";

export function HomeScreen(): ReactElement {
  const [query, setQuery] = useState("");
  return (
    <Page root title="Foreshore">
      <TextInput
        aria-label="Search stations"
        placeholder="Place or country"
        value={query}
        onChangeText={setQuery}
      />
      <Card flush>
        {searchStations(query).map((station) => (
          <ListRow
            key={station.id}
            title={station.name}
            detail={placeText(station)}
            onPress={() => router.push(stationPath(station.id))}
          />
        ))}
      </Card>
    </Page>
  );
}
