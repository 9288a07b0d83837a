import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

type FormSection = 'search' | 'coordinates' | 'name';
type LayoutName = FormSection | 'viewport';

const SCROLL_MARGIN = 8;

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  recordLayout: (name: LayoutName, event: LayoutChangeEvent) => void;
  revealSection: (section: FormSection) => void;
}

/**
 * Keeps the last revealed section in view while the keyboard or a message changes the layout. The
 * layouts are in a ref, because state would render the form again for each layout event.
 */
export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const layouts = useRef<Partial<Record<LayoutName, LayoutRectangle>>>({});
  const revealedSection = useRef<FormSection>(null);

  function revealSection(section: FormSection): void {
    revealedSection.current = section;
    const { viewport, [section]: layout } = layouts.current;
    if (viewport && layout) {
      const bottom = layout.y + layout.height + SCROLL_MARGIN;
      scrollRef.current?.scrollTo({ y: Math.max(0, bottom - viewport.height) });
    }
  }

  function recordLayout(name: LayoutName, event: LayoutChangeEvent): void {
    layouts.current[name] = event.nativeEvent.layout;
    if (revealedSection.current) {
      revealSection(revealedSection.current);
    }
  }

  return { scrollRef, recordLayout, revealSection };
}
