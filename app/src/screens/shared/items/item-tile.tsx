import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LibraryItem } from '../../../database/library-item';
import { getItemArtist, getItemTitle } from '../../../features/library/item-text';
import { AppText } from '../../../ui/app-text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useItemNavigation } from '../actions/use-item-navigation';
import { Artwork } from './artwork';
import { getItemLabel, ItemMarks } from './item-marks';

interface ItemTileProps {
  item: LibraryItem;
  width: number;
  /** Defaults to opening the item. */
  onPress?: () => void;
}

export function ItemTile({ item, width, onPress }: ItemTileProps) {
  const { t } = useTranslation();
  const { openItem, showItemActions } = useItemNavigation();
  const subtitle = getItemArtist(t, item);
  const showActions = () => showItemActions(item);
  return (
    <Touchable
      aria-label={getItemLabel(t, item, subtitle)}
      screenReaderActions={[{ label: t('common.moreActions'), onActivate: showActions }]}
      onPress={onPress ?? (() => openItem(item))}
      onLongPress={showActions}
      style={{ width }}
    >
      <Artwork item={item} size={width} />
      <View style={[styles.titleRow, item.type === 'artist' && styles.centered]}>
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {getItemTitle(t, item)}
        </AppText>
        <ItemMarks item={item} />
      </View>
      {subtitle !== null && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  centered: { justifyContent: 'center' },
  title: { flexShrink: 1 },
});
