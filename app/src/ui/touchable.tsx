import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, usePalette } from './theme';

/** What a screen reader offers in place of a swipe, a drag or a long press. */
export interface ScreenReaderAction {
  label: string;
  onActivate: () => void;
}

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Rows highlight their background. Buttons and artwork fade. */
  feedback?: 'highlight' | 'fade';
  screenReaderActions?: ScreenReaderAction[];
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', screenReaderActions, style, ...pressableProps }: TouchableProps) {
  const palette = usePalette();
  const pressedStyle = feedback === 'fade' ? styles.faded : { backgroundColor: palette.pressed };
  return (
    <Pressable
      role="button"
      {...(screenReaderActions && {
        accessibilityActions: screenReaderActions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: (event) =>
          screenReaderActions.find(({ label }) => label === event.nativeEvent.actionName)?.onActivate(),
      })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  faded: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
