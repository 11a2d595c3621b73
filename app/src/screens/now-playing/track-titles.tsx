import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LibraryItem } from '../../database/library-item';
import { getItemArtist, getItemTitle } from '../../features/library/item-text';
import { AppText } from '../../ui/app-text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useItemNavigation } from '../shared/actions/use-item-navigation';
import { FavoriteButton } from '../shared/items/favorite-button';

export function TrackTitles({ track }: { track: LibraryItem }) {
  const { t } = useTranslation();
  const { openItem, showItemActions } = useItemNavigation();

  function handlePress(): void {
    if (track.albumId === null) {
      showItemActions(track);
    } else {
      openItem({ id: track.albumId, type: 'album' });
    }
  }

  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={handlePress} onLongPress={() => showItemActions(track)} style={styles.titles}>
        <AppText variant="title" numberOfLines={3}>
          {getItemTitle(t, track)}
        </AppText>
        <AppText color="secondaryText" numberOfLines={1}>
          {getItemArtist(t, track)}
        </AppText>
        {track.albumName !== null && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {track.albumName}
          </AppText>
        )}
      </Touchable>
      <FavoriteButton item={track} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.sm },
  titles: { flex: 1, gap: 2 },
});
