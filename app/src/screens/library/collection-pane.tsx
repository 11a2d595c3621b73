import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ListQuery, PAGE_SIZE } from '../../features/library/list-queries';
import { getServerQueries } from '../../features/library/server-queries';
import { ITEM_TYPES } from '../../media-server/server-item';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState, LoadingState } from '../../ui/state-view';
import { useAppNavigation } from '../routes';
import { useRequireOnline } from '../shared/actions/use-require-online';
import { TYPE_ICONS } from '../shared/items/artwork';
import { NewPlaylistRow } from '../shared/items/new-playlist-row';
import { ItemList } from '../shared/lists/item-list';
import { useListItems } from '../shared/lists/use-list-items';
import { useLibraryScope } from '../shared/queries/use-library-scope';
import { useServerContent } from '../shared/queries/use-server-content';
import { NotDownloadedState } from '../shared/status/not-downloaded-state';
import { StatusBanner } from '../shared/status/status-banner';
import { useIsSynced } from '../shared/status/use-is-synced';
import { CollectionToolbar } from './collection-toolbar';
import { hasActiveFilter } from './has-active-filter';
import { LetterIndex } from './letter-index';
import { useCollectionView } from './use-collection-view';

/** A list with fewer items shows no letter index. */
const MIN_INDEXED_ITEM_COUNT = 20;

export function CollectionPane() {
  const { t } = useTranslation();
  const { type, view, updatePreferences } = useCollectionView();
  const { sort, isDescending, isFavoritesOnly } = view;
  const query = { ...useLibraryScope(), type, sort, isDescending, isFavoritesOnly, genreName: view.genre?.name };
  return (
    <View style={styles.pane}>
      <SegmentedControl
        segments={ITEM_TYPES.map((value) => ({ value, label: t(`library.${value}Plural`) }))}
        selectedValue={type}
        onChange={(selectedType) => updatePreferences({ selectedType })}
      />
      <StatusBanner itemType={type} />
      <Collection key={JSON.stringify(query)} query={query} />
    </View>
  );
}

function Collection({ query }: { query: ListQuery }) {
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const { view } = useCollectionView();
  // `count` makes a second jump to the same letter scroll again.
  const [jump, setJump] = useState<{ letter: string | null; count: number }>({ letter: null, count: 0 });
  const list = useListItems(query, jump.letter, jump.count);
  const jumpToLetter = (letter: string | null) => setJump(({ count }) => ({ letter, count: count + 1 }));
  // The top of the list can be outside the window of loaded pages.
  useScrollToTop(useRef({ scrollToTop: () => jumpToLetter(null) }));
  const hasLetterIndex =
    (query.sort === 'name' || query.sort === 'artist') &&
    (jump.letter !== null || list.items.length >= MIN_INDEXED_ITEM_COUNT);

  const lastPageIndex = Math.floor(Math.max(list.offset + list.items.length, 0) / PAGE_SIZE);
  const queries = [...new Set([0, lastPageIndex])].flatMap((pageIndex) =>
    getServerQueries(query.type, {
      libraryId: query.libraryId ?? undefined,
      sort: query.sort,
      isDescending: query.isDescending,
      genreId: view.genre?.id,
      isFavorite: query.isFavoritesOnly || undefined,
      startIndex: pageIndex * PAGE_SIZE,
      limit: PAGE_SIZE,
    }),
  );
  useServerContent(query.type, { type: 'queries', queries });

  return (
    <>
      <CollectionToolbar query={query} hasFirstPage={list.status !== 'pending'} onPlayAll={list.playAll} />
      <View style={styles.listRow}>
        <ItemList
          key={jump.count}
          list={list}
          layout={view.layout}
          onPressTrack={list.playFromTrack}
          header={
            query.type === 'playlist' ? (
              <NewPlaylistRow
                onPress={() => requireOnline(() => navigation.navigate('NewPlaylist', { trackRowIds: [] }))}
              />
            ) : undefined
          }
          emptyState={<EmptyCollection query={query} />}
        />
        {hasLetterIndex && (
          <LetterIndex letter={jump.letter} isDescending={query.isDescending} onSelect={jumpToLetter} />
        )}
      </View>
    </>
  );
}

function EmptyCollection({ query }: { query: ListQuery }) {
  const { t } = useTranslation();
  const { updateView, updatePreferences } = useCollectionView();
  const isSynced = useIsSynced(query.type);
  const icon = TYPE_ICONS[query.type];

  function clearFilters(): void {
    updateView({ genre: null, isFavoritesOnly: false });
    updatePreferences({ libraryId: null });
  }

  if (!isSynced && !query.isDownloadedOnly) {
    return <LoadingState />;
  }
  if (hasActiveFilter(query)) {
    const action = { label: t('library.clearFilters'), onPress: clearFilters };
    return (
      <EmptyState icon={icon} title={t('library.noMatchTitle')} message={t('library.noMatchMessage')} action={action} />
    );
  }
  return query.isDownloadedOnly ? (
    <NotDownloadedState />
  ) : (
    <EmptyState icon={icon} title={t('library.emptyTitle')} message={t('library.emptyMessage')} />
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  listRow: { flex: 1, flexDirection: 'row' },
});
