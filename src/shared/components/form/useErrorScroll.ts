import { createContext, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../../design/tokens';

/** The rows of the enclosing form that show an error. */
export const InvalidRowsContext = createContext<Set<View> | null>(null);

/** Scrolls a form to its topmost invalid row. */
export function useErrorScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidRows] = useState(() => new Set<View>());

  function scrollToFirstError() {
    const content = contentRef.current;
    if (!content) return;
    let minTop = Infinity;
    for (const row of invalidRows) {
      row.measureLayout(content, (_left, top) => {
        minTop = Math.min(minTop, top);
        scrollRef.current?.scrollTo({ y: Math.max(0, minTop - spacing.xxxl) });
      });
    }
  }

  return { scrollRef, contentRef, invalidRows, scrollToFirstError };
}
