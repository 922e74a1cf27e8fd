import type { ReactElement } from "react";
import type { FavouriteAction } from "@/home/favouriteActions";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";

/** A closed menu keeps its content, which stays visible during the closing animation. */
export interface MenuState {
  isOpen: boolean;
  title: string;
  actions: readonly FavouriteAction[];
}

interface Props extends MenuState {
  onClose(): void;
}

export function FavouriteMenu({ isOpen, title, actions, onClose }: Props): ReactElement {
  function handlePress(action: FavouriteAction): void {
    // Ignores the second tap of a double tap.
    if (!isOpen) return;
    action.run();
    onClose();
  }

  return (
    <Sheet title={title} open={isOpen} onClose={onClose}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          icon={action.icon}
          trailing={null}
          onPress={() => handlePress(action)}
        />
      ))}
    </Sheet>
  );
}
