import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from './theme';

/** A decoration for text that states the same progress. `fraction` is in [0, 1]. */
export function ProgressBar({ fraction, height = 4 }: { fraction: number; height?: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.border }]}>
      <View style={{ height, width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: palette.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: RADIUS.full, overflow: 'hidden' } });
