import { useState, type ReactElement } from "react";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { readSectionIndex, type IndexEntry } from "@/ui/sections/sectionIndex";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";

export function IndexButton(): ReactElement {
  const [open, setOpen] = useState(false);
  const [entries, setEntries] = useState<readonly IndexEntry[]>([]);

  const show = (): void => {
    setEntries(readSectionIndex());
    setOpen(true);
  };
  const choose = (entry: IndexEntry): void => {
    setOpen(false);
    entry.jump();
  };

  return (
    <>
      <IconButton icon="format-list-bulleted" label="Index" onPress={show} />
      <Sheet title="On this page" open={open} onClose={() => setOpen(false)}>
        {entries.map((entry) => (
          <ListRow key={entry.title} title={entry.title} onPress={() => choose(entry)} />
        ))}
        {entries.length === 0 && (
          <Text tone="quiet" style={{ padding: GUTTER }}>
            This page has no sections to jump to.
          </Text>
        )}
      </Sheet>
    </>
  );
}
