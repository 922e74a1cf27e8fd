import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { Station } from "@/station";
import { navigateToStation } from "@/stations/navigateToStation";
import { TidePreviewCard } from "@/tides/components/TidePreviewCard";
import { IconButton } from "@/ui/IconButton";
import { GUTTER } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

/** Keeps the map provider's logo and legal link visible. */
const ATTRIBUTION_HEIGHT = 36;

interface Props {
  station: Station;
  onClose(): void;
}

/** The selected pin's card. It scrolls when large text makes it taller than the map. */
export function PinCard({ station, onClose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.overlay}>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
        <TidePreviewCard
          testID="pin-card"
          station={station}
          onPress={() => navigateToStation(station.id)}
          cornerButton={<IconButton icon="close" tone="quiet" label="Close" onPress={onClose} />}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = themedSheet(({ colours }) => ({
  overlay: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    bottom: ATTRIBUTION_HEIGHT,
    maxHeight: "85%",
    borderRadius: GUTTER,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.25)",
  },
  scrollView: { borderRadius: GUTTER },
}));
