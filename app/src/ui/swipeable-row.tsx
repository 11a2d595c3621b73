import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from './app-text';
import type { Palette } from './palette';
import { SPACING, usePalette } from './theme';
import { Touchable } from './touchable';

interface SwipeableRowProps {
  actionLabel: string;
  onAction: () => void;
  isEnabled?: boolean;
  backgroundColor?: keyof Palette;
  children: ReactNode;
}

/** A swipe to the left reveals a destructive action. Give the row the same action for screen readers. */
export function SwipeableRow({
  actionLabel,
  onAction,
  isEnabled = true,
  backgroundColor = 'background',
  children,
}: SwipeableRowProps) {
  const palette = usePalette();
  return (
    <Swipeable
      enabled={isEnabled}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: palette[backgroundColor] }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          style={[styles.action, { backgroundColor: palette.danger }]}
          onPress={() => {
            swipeable.close();
            onAction();
          }}
        >
          <Trash size={18} color={palette.onAccent} />
          <AppText variant="small" color="onAccent">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: 2, minWidth: 88, paddingHorizontal: SPACING.md },
});
