import type { ReactElement } from "react";
import { View } from "react-native";
import { DismissibleBanner } from "@/home/components/DismissibleBanner";
import { changeSettings, useSettings } from "@/settings/hooks/useSettings";
import { findStation } from "@/stations/catalogue";
import { navigateToStation } from "@/stations/navigateToStation";
import { Icon } from "@/ui/Icon";
import { Strong, Text } from "@/ui/Text";
import { CARD_GAP } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

/** The "Not for navigation" notice and the "Last viewed" shortcut. */
export function FavouriteListHeader(): ReactElement | null {
  const styles = useStyles();
  const { noticeDismissed, lastStationId } = useSettings();
  const lastStation = lastStationId === null ? undefined : findStation(lastStationId);
  if (noticeDismissed && !lastStation) return null;

  return (
    <View style={styles.header}>
      {!noticeDismissed && (
        <DismissibleBanner
          icon="alert-outline"
          tone="caution"
          text="Not for navigation. Tides are predictions, and the weather can change them."
          dismissLabel="Dismiss notice"
          onDismiss={() => changeSettings({ noticeDismissed: true })}
        />
      )}
      {lastStation && (
        <Touchable
          label={`Last viewed ${lastStation.name}`}
          onPress={() => navigateToStation(lastStation.id)}
          style={styles.shortcut}
        >
          <Icon name="history" size={20} />
          <Text tone="quiet" style={styles.shortcutText}>
            Last viewed <Strong>{lastStation.name}</Strong>
          </Text>
          <Icon name="chevron-right" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedSheet(({ colours }) => ({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  shortcut: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 12,
    paddingRight: 14,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: colours.card,
  },
  shortcutText: { flex: 1 },
}));
