import { useWindowDimensions } from 'react-native';

const SIDE_NAVIGATION_MIN_WINDOW_WIDTH = 640;
const QUEUE_PANE_MIN_WINDOW_WIDTH = 740;
const SPLIT_LIBRARY_MIN_WINDOW_WIDTH = 1000;
/** A phone in landscape is as wide as a small tablet, but too short for panes. */
const PANE_MIN_WINDOW_HEIGHT = 520;
const QUEUE_PANE_WIDTH_FRACTION = 0.26;
const MIN_QUEUE_PANE_WIDTH = 290;

export interface WindowLayout {
  /** A phone in landscape. */
  isCompactLandscape: boolean;
  hasSideNavigation: boolean;
  hasQueuePane: boolean;
  /** 0 without a queue pane. */
  queuePaneWidth: number;
  hasSplitLibrary: boolean;
}

/** Follows the window and not the device, so rotation and split screen change it. */
export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const hasQueuePane = width >= QUEUE_PANE_MIN_WINDOW_WIDTH && height >= PANE_MIN_WINDOW_HEIGHT;
  return {
    isCompactLandscape: width > height && height < PANE_MIN_WINDOW_HEIGHT,
    hasSideNavigation: width >= SIDE_NAVIGATION_MIN_WINDOW_WIDTH,
    hasQueuePane,
    queuePaneWidth: hasQueuePane ? Math.max(width * QUEUE_PANE_WIDTH_FRACTION, MIN_QUEUE_PANE_WIDTH) : 0,
    hasSplitLibrary: width >= SPLIT_LIBRARY_MIN_WINDOW_WIDTH && height >= PANE_MIN_WINDOW_HEIGHT,
  };
}
