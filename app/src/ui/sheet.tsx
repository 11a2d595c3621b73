import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { closeIfFocused } from './close-if-focused';
import { IconButton } from './icon-button';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, usePalette } from './theme';

const MAX_HEIGHT_FRACTION = 0.86;

interface SheetProps {
  /** A title, or a custom header. */
  header: ReactNode;
  children: ReactNode;
}

/** The content of a transparent modal route, so that Android's back button closes it like any screen. */
export function Sheet({ header, children }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const closeSheet = () => closeIfFocused(navigation);

  return (
    <View style={styles.backdrop} onAccessibilityEscape={closeSheet}>
      <Pressable aria-hidden onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        onClose={closeSheet}
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        containerStyle={{ marginHorizontal: Math.max(width - MAX_CONTENT_WIDTH, 0) / 2 }}
        style={[styles.sheet, { backgroundColor: palette.elevated }]}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}>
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
            <IconButton icon={X} label={t('common.close')} color="secondaryText" onPress={closeSheet} />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** Replaces the library's handle, whose screen reader label is not translated. */
function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: usePalette().border }]} />;
}

export function SheetLabel({ text }: { text: string }) {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#00000073' },
  sheet: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  handle: { alignSelf: 'center', width: 36, height: 5, marginVertical: SPACING.sm, borderRadius: RADIUS.full },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  headerContent: { flex: 1 },
  label: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
