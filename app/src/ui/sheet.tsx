import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { CloseButton } from './close-button';
import { SPACING, usePalette } from './theme';

interface SheetProps {
  /** A title, or a custom header. */
  header: ReactNode;
  children: ReactNode;
}

/** The content of a `formSheet` route. The native sheet follows a scroll view only if that is its root. */
export function Sheet({ header, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      testID="sheet"
      nestedScrollEnabled
      style={{ backgroundColor: usePalette().elevated }}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    >
      <View style={styles.header}>
        <View style={styles.headerContent}>
          {typeof header === 'string' ? (
            <AppText role="heading" variant="title">
              {header}
            </AppText>
          ) : (
            header
          )}
        </View>
        <CloseButton />
      </View>
      {children}
    </ScrollView>
  );
}

export function SheetLabel({ text }: { text: string }) {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  headerContent: { flex: 1 },
  label: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
