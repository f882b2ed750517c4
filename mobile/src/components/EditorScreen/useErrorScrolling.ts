import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../../theme/tokens';

export interface ErrorScrolling {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that holds all of the scrolled content. */
  contentRef: RefObject<View | null>;
  /** The value of `InvalidFieldsContext`. */
  invalidFields: Set<View>;
}

/** Scrolls to the topmost invalid field each time `failedSaveCount` changes. */
export function useErrorScrolling(failedSaveCount: number): ErrorScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content) {
      return;
    }
    let minTop = Infinity;
    for (const field of invalidFields) {
      field.measureLayout(content, (_left, top) => {
        minTop = Math.min(minTop, top);
        scrollRef.current?.scrollTo({ y: Math.max(0, minTop - spacing.xl), animated: false });
      });
    }
  }, [failedSaveCount, invalidFields]);

  return { scrollRef, contentRef, invalidFields };
}
