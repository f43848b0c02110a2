import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a scroll view that goes back to its top for each new `recordId`. */
export function useScrollReset(recordId: string): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [recordId]);

  return scrollRef;
}
