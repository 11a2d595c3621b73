import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { MIN_TARGET_SIZE, SPACING } from './theme';

/** The title of a carousel or of a group of results. `children` are its buttons. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    alignItems: 'center',
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
