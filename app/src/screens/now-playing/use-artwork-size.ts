import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';
import { clampNumber } from '../../utilities/clamp-number';

/** The height of everything but the artwork in portrait, at the default text size. */
const CONTROLS_HEIGHT = 420;
const HEADER_HEIGHT = 84;
const MIN_ARTWORK_SIZE = 140;

/** Returns the side of the largest square artwork that fits with the controls of Now Playing. */
export function useArtworkSize(): number {
  const insets = useSafeAreaInsets();
  const { isCompactLandscape: isLandscape, queuePaneWidth } = useWindowLayout();
  const { width: windowWidth, height } = useWindowDimensions();
  const width = windowWidth - queuePaneWidth;
  const availableWidth = Math.min((width - insets.left - insets.right) / (isLandscape ? 2 : 1), MAX_CONTENT_WIDTH);
  const availableHeight = height - insets.top - insets.bottom - (isLandscape ? HEADER_HEIGHT : CONTROLS_HEIGHT);
  return clampNumber(availableWidth - 2 * SPACING.xl, MIN_ARTWORK_SIZE, availableHeight);
}
