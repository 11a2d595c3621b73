import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** Returns the width of the view that receives `onLayout`, or the window's until it is measured. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  // A hidden screen measures 0, and keeps its last width so that its scroll position survives.
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width || width) };
}
