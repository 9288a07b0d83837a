import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

type FormSection = 'search' | 'coordinates' | 'name';

const SCROLL_MARGIN = 8;

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  measureViewport: (event: LayoutChangeEvent) => void;
  measureSection: (section: FormSection, event: LayoutChangeEvent) => void;
  revealSection: (section: FormSection) => void;
}

/** Keeps the last revealed section in view while the keyboard or a message changes the layout. */
export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layouts, setLayouts] = useState<
    Partial<Record<FormSection, LayoutRectangle>>
  >({});
  // Each request is a new object, so revealing the same section scrolls again.
  const [request, setRequest] = useState<{ section: FormSection }>();
  const layout = request && layouts[request.section];

  useEffect(() => {
    if (layout) {
      const bottom = layout.y + layout.height + SCROLL_MARGIN;
      scrollRef.current?.scrollTo({ y: Math.max(0, bottom - viewportHeight) });
    }
  }, [request, layout, viewportHeight]);

  return {
    scrollRef,
    measureViewport: event =>
      setViewportHeight(event.nativeEvent.layout.height),
    measureSection: (section, { nativeEvent }) =>
      setLayouts(previous => ({ ...previous, [section]: nativeEvent.layout })),
    revealSection: section => setRequest({ section }),
  };
}
