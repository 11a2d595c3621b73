import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { RADIUS, SPACING, usePalette } from './theme';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with separators. */
export function Section({ title, footer, children }: SectionProps) {
  const palette = usePalette();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.note}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View style={[styles.separator, { backgroundColor: palette.border }]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.lg },
  card: { borderRadius: RADIUS.md, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SPACING.lg },
});
