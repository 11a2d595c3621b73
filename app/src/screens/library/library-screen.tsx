import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/state-view';
import { SPACING, usePalette } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';
import { ItemDetail } from '../item-detail/item-detail';
import type { BrowseScreenProps, DetailKey, ItemKey } from '../routes';
import { OpenItemContext } from '../shared/actions/use-item-navigation';
import { CollectionPane } from './collection-pane';

/** One column on a phone. In a wide window, opened items appear in a second column instead of on the stack. */
export function LibraryScreen({ navigation, route }: BrowseScreenProps<'TabRoot'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hasSplitLibrary } = useWindowLayout();
  const columnItems = route.params?.columnItems ?? [];
  const selectedItem = columnItems.at(-1);
  const setColumnItems = (items: DetailKey[]) => navigation.setParams({ columnItems: items });

  const moveOpenedItems = useEffectEvent((isSplit: boolean) => {
    const detailRoutes = navigation.getState().routes.filter(({ name }) => name === 'ItemDetail');
    if (isSplit && detailRoutes.length > 0) {
      setColumnItems(detailRoutes.map(({ params }) => ({ ...(params as ItemKey), isMoved: true })));
      navigation.popToTop();
    } else if (!isSplit && columnItems.length > 0) {
      setColumnItems([]);
      columnItems.forEach((item) => navigation.push('ItemDetail', { ...item, isMoved: true }));
    }
  });
  useEffect(() => moveOpenedItems(hasSplitLibrary), [hasSplitLibrary]);

  return (
    <View style={styles.columns}>
      <OpenItemContext value={hasSplitLibrary ? (item) => setColumnItems([item]) : null}>
        <CollectionPane />
      </OpenItemContext>
      {hasSplitLibrary && (
        <View style={[styles.detailColumn, { borderColor: palette.border }]}>
          {columnItems.length > 1 && (
            <Button
              variant="text"
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => setColumnItems(columnItems.slice(0, -1))}
              style={styles.back}
            />
          )}
          <OpenItemContext value={(item) => setColumnItems([...columnItems, item])}>
            {selectedItem ? (
              <ItemDetail key={selectedItem.id} itemKey={selectedItem} />
            ) : (
              <EmptyState icon={Disc3} title={t('library.selectTitle')} message={t('library.selectMessage')} />
            )}
          </OpenItemContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  detailColumn: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  back: { alignSelf: 'flex-start', paddingHorizontal: SPACING.md },
});
