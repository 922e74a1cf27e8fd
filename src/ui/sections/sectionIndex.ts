import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";

/** A tab declares these once. Both its page and its index sheet are built from them. */
export interface Section {
  /** Unique within the tab. */
  title: string;
  content: ReactNode;
  /** Stays at the top while the content scrolls under it. */
  stickyHead?: ReactNode;
}

export interface IndexEntry {
  title: string;
  jump(): void;
}

let focusedIndex: readonly IndexEntry[] = [];

/** The sections of the tab that is on screen. */
export function readSectionIndex(): readonly IndexEntry[] {
  return focusedIndex;
}

export function usePublishedIndex(entries: readonly IndexEntry[]): void {
  useFocusEffect(
    useCallback(() => {
      focusedIndex = entries;
      return () => {
        if (focusedIndex === entries) focusedIndex = [];
      };
    }, [entries]),
  );
}
