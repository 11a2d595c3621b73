import { createContext, use, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DetailKey } from '../routes';

/** The last scroll offset of each item that a tab has shown, by item id. */
export const DetailOffsetsContext = createContext<Map<string, number> | null>(null);

interface ScrollableList {
  scrollToOffset: (options: { offset: number; animated: boolean }) => void;
}

export interface DetailScroll {
  onScroll: (offset: number) => void;
  /** The props of a list that return it to its offset after it has moved between the stack and the second column. */
  restoreProps: {
    ref: (list: ScrollableList | null) => void;
    onContentSizeChange: (width: number, height: number) => void;
    onTouchStart: () => void;
  };
}

export function useDetailScroll({ id, isMoved }: DetailKey, onScroll?: (offset: number) => void): DetailScroll {
  const offsets = use(DetailOffsetsContext);
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<ScrollableList>(null);
  const pendingOffset = useRef(isMoved ? offsets?.get(id) : undefined);

  return {
    onScroll(offset) {
      offsets?.set(id, offset);
      onScroll?.(offset);
    },
    restoreProps: {
      ref(list) {
        listRef.current = list;
      },
      onTouchStart() {
        pendingOffset.current = undefined;
      },
      // A virtualized list grows as it is scrolled, so reaching the offset can take several steps.
      onContentSizeChange(_width, height) {
        const offset = pendingOffset.current;
        if (offset !== undefined) {
          listRef.current?.scrollToOffset({ offset, animated: false });
          pendingOffset.current = height > offset + windowHeight ? undefined : offset;
        }
      },
    },
  };
}
