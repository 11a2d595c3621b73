import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { RADIUS, SPACING, usePalette } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** Scrolls sideways when long labels or large text do not fit. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.control}
      contentContainerStyle={styles.segments}
    >
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.segment}
        >
          <View collapsable={false} style={[styles.pill, value === selectedValue && { backgroundColor: palette.text }]}>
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
  segment: { flexGrow: 1, justifyContent: 'center' },
  pill: { borderRadius: RADIUS.full, paddingHorizontal: SPACING.sm + 2, paddingVertical: SPACING.sm - 1 },
});
