import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { Deferred } from "@/ui/Deferred";
import { usePublishedIndex, type Section } from "@/ui/sections/sectionIndex";
import { useSectionLayout } from "@/ui/sections/useSectionLayout";
import { CARD_GAP, GUTTER } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

interface Props {
  /** Banners and switches above the sections. */
  top?: ReactNode;
  sections: readonly Section[];
  onRefresh?(): Promise<unknown>;
}

/** The page of a station tab. */
export function SectionedScroll({ top, sections, onRefresh }: Props): ReactElement {
  const styles = useSheet();
  const scroller = useRef<ScrollView>(null);
  const layout = useSectionLayout(sections.map(({ title }) => title));
  const [refreshing, setRefreshing] = useState(false);

  usePublishedIndex(
    sections.map(({ title }, at) => ({
      title,
      jump: () => scroller.current?.scrollTo({ y: layout.offsetOf(at) }),
    })),
  );

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  };

  // Only a ScrollView's own children can stick, so the parts form one flat list.
  const parts = [
    <View key="top" style={styles.top} onLayout={(event) => layout.onPartLayout("top", event)}>
      {top}
      <View />
    </View>,
  ];
  const stickyParts: number[] = [];
  sections.forEach(({ title, stickyHead, content }, at) => {
    const inView = at >= layout.firstInView && at <= layout.lastInView;
    const part = (kind: "head" | "content", children: ReactNode): ReactElement => (
      <View
        key={`${kind} ${title}`}
        onLayout={(event) => layout.onPartLayout(`${kind} ${title}`, event)}
      >
        <View style={styles[kind]}>
          <Deferred urgent={inView}>{children}</Deferred>
        </View>
      </View>
    );
    if (stickyHead && at >= layout.firstInView) stickyParts.push(parts.length);
    if (stickyHead) parts.push(part("head", stickyHead));
    parts.push(part("content", content));
  });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={styles.page}
      stickyHeaderIndices={stickyParts}
      scrollEventThrottle={32}
      onScroll={layout.onScroll}
      onLayout={layout.onViewportLayout}
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
    >
      {parts}
    </ScrollView>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  page: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  // With its empty last child, this leaves a gap below only when something is shown.
  top: { gap: CARD_GAP },
  head: { backgroundColor: colours.page },
  content: { paddingBottom: CARD_GAP },
}));
