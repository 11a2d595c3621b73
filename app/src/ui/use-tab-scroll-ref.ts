import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a scroll view that returns to its top when its tab is pressed again. */
export function useTabScrollRef() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return scrollRef;
}
