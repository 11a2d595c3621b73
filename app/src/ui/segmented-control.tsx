import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './app-text';
import { RADIUS, SPACING, usePalette } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

const LARGE_FONT_SCALE = 1.3;

/** Scrolls sideways when the labels do not quite fit, and wraps with large text. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const isWrapped = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  return (
    <ScrollView
      role="tablist"
      horizontal={!isWrapped}
      showsHorizontalScrollIndicator={false}
      style={styles.control}
      contentContainerStyle={[styles.segments, isWrapped && styles.wrapped]}
    >
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.segment}
        >
          <View
            collapsable={false}
            style={[styles.pill, value === selectedValue && [styles.selectedPill, { backgroundColor: palette.text }]]}
          >
            <AppText variant="label" color={value === selectedValue ? 'background' : 'secondaryText'} isCentered>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 0, flexShrink: 0 },
  segments: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, justifyContent: 'center' },
  pill: { borderRadius: RADIUS.full, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm - 1 },
  selectedPill: { paddingHorizontal: SPACING.sm },
});
