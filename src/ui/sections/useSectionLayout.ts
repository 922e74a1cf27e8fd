import { useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

type Part = "top" | `head ${string}` | `content ${string}`;

interface SectionLayout {
  firstInView: number;
  lastInView: number;
  offsetOf(section: number): number;
  onPartLayout(part: Part, event: LayoutChangeEvent): void;
  onViewportLayout(event: LayoutChangeEvent): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

const IN_VIEW_BEFORE_LAYOUT = 2;

/** Where each section lies. It adds up heights, since a browser reports resizes but not moves. */
export function useSectionLayout(titles: readonly string[]): SectionLayout {
  const heights = useRef(new Map<Part, number>());
  const viewport = useRef({ top: 0, height: 0 });
  const [firstInView, setFirstInView] = useState(0);
  const [lastInView, setLastInView] = useState(IN_VIEW_BEFORE_LAYOUT - 1);

  const heightOf = (part: Part): number => heights.current.get(part) ?? 0;

  const offsetOf = (section: number): number =>
    titles
      .slice(0, section)
      .reduce(
        (sum, title) => sum + heightOf(`head ${title}`) + heightOf(`content ${title}`),
        heightOf("top"),
      );

  const findInView = (): void => {
    const { top, height } = viewport.current;
    // A hidden tab has no size.
    if (height === 0) return;
    const passed = titles.filter((title, at) => offsetOf(at + 1) - heightOf(`head ${title}`) < top);
    setFirstInView(passed.length);
    setLastInView(titles.filter((_, at) => offsetOf(at) < top + height).length - 1);
  };

  return {
    firstInView,
    lastInView,
    offsetOf,
    onPartLayout(part, { nativeEvent }) {
      heights.current.set(part, nativeEvent.layout.height);
      findInView();
    },
    onViewportLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      findInView();
    },
    onScroll({ nativeEvent }) {
      viewport.current.top = nativeEvent.contentOffset.y;
      findInView();
    },
  };
}
