import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type TextInput } from "react-native";
import { FavouriteList } from "@/home/components/FavouriteList";
import { LocationNotice } from "@/home/components/LocationNotice";
import { NearbyStations } from "@/home/components/NearbyStations";
import { SearchBar } from "@/home/components/SearchBar";
import { SearchResults } from "@/home/components/SearchResults";
import { useNearMe } from "@/home/hooks/useNearMe";
import { onStarred } from "@/stations/hooks/useFavourites";
import { Page } from "@/ui/Page";
import { CARD_GAP, GUTTER } from "@/ui/theme";
import { useAndroidBack } from "@/ui/useAndroidBack";

export function HomeScreen(): ReactElement {
  // The map's Search link sends a new `focusKey`, which remounts the field with `autoFocus`.
  // Unlike `focus()`, that waits until the native view is attached to the window.
  const { focusKey } = useLocalSearchParams<{ focusKey?: string }>();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const { nearMe, startNearMe, resetNearMe } = useNearMe();
  const isSearching = query.trim() !== "";

  const showFavourites = useCallback(() => {
    setQuery("");
    resetNearMe();
  }, [resetNearMe]);
  // Results persist while the user tries one station after another, until one is starred.
  useEffect(() => onStarred(showFavourites), [showFavourites]);
  useAndroidBack(isSearching || nearMe.status === "found", showFavourites);

  function handleChangeQuery(text: string): void {
    setQuery(text);
    resetNearMe();
  }

  function handleNearMePress(): void {
    Keyboard.dismiss();
    startNearMe();
  }

  function renderList(): ReactElement {
    if (isSearching) return <SearchResults key={query} query={query} />;
    if (nearMe.status === "found") {
      return <NearbyStations stations={nearMe.stations} onClose={resetNearMe} />;
    }
    return <FavouriteList onSearchPress={() => inputRef.current?.focus()} />;
  }

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Page root bare title="Foreshore">
        <View style={styles.controls}>
          <SearchBar
            key={focusKey}
            inputRef={inputRef}
            autoFocus={focusKey !== undefined}
            query={query}
            onChangeQuery={handleChangeQuery}
            isLocating={nearMe.status === "locating"}
            onNearMePress={handleNearMePress}
          />
          {nearMe.status !== "idle" && nearMe.status !== "found" && (
            <LocationNotice status={nearMe.status} onDismiss={resetNearMe} />
          )}
        </View>
        {renderList()}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP, gap: CARD_GAP },
});
