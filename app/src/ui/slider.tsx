import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../utilities/clamp-number';
import { getAdjustableProps } from './adjustable-props';
import { MIN_TARGET_SIZE, usePalette } from './theme';

interface SliderProps {
  label: string;
  value: number;
  maximumValue: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** How far one screen reader swipe moves the value. */
  screenReaderStep: number;
  onDrag?: (value: number) => void;
  onCommit: (value: number) => void;
}

/** Android's default of 128 steps is too coarse for a long track. */
const STEP_COUNT = 1000;

export function Slider({ label, value, maximumValue, valueText, screenReaderStep, onDrag, onCommit }: SliderProps) {
  const palette = usePalette();
  // During a drag the native slider keeps the value that it started from, or each update would pull the thumb back.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function finishDrag(finalValue: number): void {
    onCommit(finalValue);
    setDragStartValue(null);
  }

  function adjustValue(direction: number): void {
    onCommit(clampNumber(value + direction * screenReaderStep, 0, maximumValue));
  }

  return (
    <View {...getAdjustableProps(label, valueText, adjustValue)}>
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          value={dragStartValue ?? value}
          step={maximumValue / STEP_COUNT}
          maximumValue={maximumValue}
          disabled={maximumValue === 0}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.border}
          thumbTintColor={palette.accent}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={dragStartValue === null ? undefined : onDrag}
          onSlidingComplete={finishDrag}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE } });
