import { useCallback, useState, type ReactElement } from "react";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from "react-native-draggable-flatlist";
import { EmptyFavourites } from "@/home/components/EmptyFavourites";
import { FavouriteCard } from "@/home/components/FavouriteCard";
import { FavouriteListHeader } from "@/home/components/FavouriteListHeader";
import { FavouriteMenu, type MenuState } from "@/home/components/FavouriteMenu";
import { LIST_PROPS } from "@/home/listProps";
import { services } from "@/services";
import { moveFavourite, useFavouriteIds } from "@/stations/hooks/useFavourites";
import { Footnote } from "@/ui/Footnote";

const RENDER_BATCH_SIZE = 5;
/** In points. Scrolling and swiping start within 10, so the list's pan gesture blocks neither. */
const DRAG_ACTIVATION_DISTANCE = 14;
const DROP_SPRING = { stiffness: 500 };

export function FavouriteList({ onSearchPress }: { onSearchPress(): void }): ReactElement {
  const favouriteIds = useFavouriteIds();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const { hapticTick } = services();

  const renderItem = useCallback<RenderItem<string>>(
    ({ item, drag, isActive }) => (
      <FavouriteCard
        stationId={item}
        isDragging={isActive}
        onDragStart={drag}
        onOpenMenu={setMenu}
      />
    ),
    [],
  );

  function handleDragEnd({ from, to }: DragEndParams<string>): void {
    if (from !== to) moveFavourite(favouriteIds[from], to);
  }

  return (
    <>
      <DraggableFlatList
        {...LIST_PROPS}
        testID="favourite-list"
        containerStyle={{ flex: 1 }}
        data={[...favouriteIds]}
        keyExtractor={(stationId) => stationId}
        renderItem={renderItem}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_SPRING}
        onDragBegin={hapticTick}
        onPlaceholderIndexChange={hapticTick}
        onDragEnd={handleDragEnd}
        ListHeaderComponent={FavouriteListHeader}
        ListEmptyComponent={<EmptyFavourites onSearchPress={onSearchPress} />}
        ListFooterComponent={
          favouriteIds.length > 1 ? (
            <Footnote>Hold a card to drag it. Swipe left to remove it.</Footnote>
          ) : null
        }
      />
      {menu && <FavouriteMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}
