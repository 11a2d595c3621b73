import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, usePalette } from './theme';

interface SliderProps {
  label: string;
  value: number;
  maximumValue: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** How far one screen reader swipe moves the value. */
  screenReaderStep: number;
  onDragStart?: () => void;
  onDrag?: (value: number) => void;
  onCommit: (value: number) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  label,
  value,
  maximumValue,
  valueText,
  screenReaderStep,
  onDragStart,
  onDrag,
  onCommit,
}: SliderProps) {
  const palette = usePalette();

  function adjustValue(actionName: string): void {
    const step = actionName === 'increment' ? screenReaderStep : -screenReaderStep;
    onCommit(Math.min(Math.max(value + step, 0), maximumValue));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={(event) => adjustValue(event.nativeEvent.actionName)}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          value={value}
          maximumValue={maximumValue}
          disabled={maximumValue === 0}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.border}
          thumbTintColor={palette.accent}
          onSlidingStart={onDragStart}
          onValueChange={onDrag}
          onSlidingComplete={onCommit}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE } });
