import { useWindowDimensions } from 'react-native';

const SIDE_NAVIGATION_MIN_WIDTH = 640;
const QUEUE_PANE_MIN_WIDTH = 740;
const SPLIT_LIBRARY_MIN_WIDTH = 1000;
/** A phone in landscape is as wide as a small tablet, but too low for panes. */
const PANE_MIN_HEIGHT = 520;

export interface WindowLayout {
  hasSideNavigation: boolean;
  hasQueuePane: boolean;
  hasSplitLibrary: boolean;
}

/** Follows the window and not the device, so rotation and split screen change it. */
export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    hasSideNavigation: width >= SIDE_NAVIGATION_MIN_WIDTH,
    hasQueuePane: width >= QUEUE_PANE_MIN_WIDTH && height >= PANE_MIN_HEIGHT,
    hasSplitLibrary: width >= SPLIT_LIBRARY_MIN_WIDTH && height >= PANE_MIN_HEIGHT,
  };
}
