import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import type { CarouselSetting } from '../../features/library/home-queries';
import { AppText } from '../../ui/app-text';
import { DragHandle, DragList, useMoveActions } from '../../ui/drag-list';
import { SwitchRow } from '../../ui/list-row';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, usePalette } from '../../ui/theme';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';

export function HomeCustomizerScreen() {
  const { t } = useTranslation();
  const { views } = useActiveServer().library;
  const carousels = useStore(views.store, (state) => state.carousels);
  const runAction = useRunAction();
  const saveCarousels = (settings: CarouselSetting[]) => runAction(views.updateValues({ carousels: settings }));

  return (
    <DragList
      data={carousels}
      keyExtractor={(carousel) => carousel.key}
      onReorder={({ from, to }) => saveCarousels(reorderItems(carousels, from, to))}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <CarouselRow carousel={item} index={index} carousels={carousels} onChange={saveCarousels} />
      )}
      ListFooterComponent={
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {t('library.customizeHint')}
        </AppText>
      }
    />
  );
}

interface CarouselRowProps {
  carousel: CarouselSetting;
  index: number;
  carousels: CarouselSetting[];
  onChange: (carousels: CarouselSetting[]) => void;
}

function CarouselRow({ carousel, index, carousels, onChange }: CarouselRowProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { backgroundColor: usePalette().surface }]}>
      <SwitchRow
        title={t(`library.${carousel.key}`)}
        isOn={carousel.isEnabled}
        onChange={(isEnabled) =>
          onChange(carousels.map((setting) => (setting === carousel ? { ...setting, isEnabled } : setting)))
        }
        screenReaderActions={useMoveActions(index, carousels.length, (targetIndex) =>
          onChange(reorderItems(carousels, index, targetIndex)),
        )}
        style={styles.toggle}
      />
      <DragHandle />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.lg },
  row: { flexDirection: 'row', marginBottom: SPACING.sm, borderRadius: RADIUS.md, overflow: 'hidden' },
  toggle: { flex: 1, paddingRight: SPACING.xs },
  hint: { paddingHorizontal: SPACING.lg },
});
