import type { ReactElement } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { ScaleDecorator } from "react-native-draggable-flatlist";
import type { MenuState } from "@/home/components/FavouriteMenu";
import { SwipeableRow } from "@/home/components/SwipeableRow";
import {
  getFavouriteActions,
  getFavouriteName,
  removeFavouriteWithUndo,
} from "@/home/favouriteActions";
import { findStation } from "@/stations/catalogue";
import { useFavouriteIds } from "@/stations/hooks/useFavourites";
import { navigateToStation } from "@/stations/navigateToStation";
import { TidePreviewCard } from "@/tides/components/TidePreviewCard";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { CARD_GAP, GUTTER } from "@/ui/theme";

const LONG_PRESS_DELAY_MS = 300;
const DRAG_SCALE = 1.03;

interface Props {
  stationId: string;
  isDragging: boolean;
  onDragStart(): void;
  onOpenMenu(menu: MenuState): void;
}

export function FavouriteCard({
  stationId,
  isDragging,
  onDragStart,
  onOpenMenu,
}: Props): ReactElement {
  const station = findStation(stationId);
  const title = getFavouriteName(stationId);
  const actions = getFavouriteActions(stationId, useFavouriteIds());

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === nativeEvent.actionName)?.run();
  }

  const menuButton = (
    <IconButton
      icon="dots-vertical"
      tone="quiet"
      label={`Move or remove ${title}`}
      onPress={() => onOpenMenu({ isOpen: true, title, actions })}
    />
  );

  return (
    <ScaleDecorator activeScale={DRAG_SCALE}>
      {/* Without `collapsable`, adding the shadow would reparent the native views mid-touch. */}
      <View
        testID={isDragging ? "dragged-card" : undefined}
        collapsable={false}
        style={[styles.card, isDragging && styles.draggedCard]}
      >
        <SwipeableRow enabled={!isDragging} onRemove={() => removeFavouriteWithUndo(stationId)}>
          {station ? (
            <TidePreviewCard
              testID="favourite-card"
              station={station}
              cornerButton={menuButton}
              onPress={() => navigateToStation(stationId)}
              // On Android, a drag that starts from `onPressIn` races the list's native scroll.
              onLongPress={onDragStart}
              delayLongPress={LONG_PRESS_DELAY_MS}
              accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
              onAccessibilityAction={handleAccessibilityAction}
            />
          ) : (
            <Card title={title} aside={<View style={styles.cornerButton}>{menuButton}</View>}>
              <Text variant="caption" tone="quiet">
                This version of Foreshore has no station “{stationId}”. Update the app, or remove
                it.
              </Text>
            </Card>
          )}
        </SwipeableRow>
      </View>
    </ScaleDecorator>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP, borderRadius: GUTTER },
  cornerButton: { marginVertical: -10, marginRight: -12 },
  draggedCard: { boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)" },
});
