import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE, queryFirstItems } from '../../features/library/list-queries';
import { TYPES_WITH_GENRES } from '../../features/library/view-preferences';
import { Button } from '../../ui/button';
import { OptionRow, SwitchRow } from '../../ui/list-row';
import { Sheet, SheetLabel } from '../../ui/sheet';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useLibraryScope, useMusicLibraries } from '../shared/queries/use-library-scope';
import { useCollectionView } from './use-collection-view';

export function LibraryFilterSheet() {
  const { t } = useTranslation();
  const { type, view, updateView, updatePreferences } = useCollectionView();
  const { libraryId } = useLibraryScope();
  const libraries = useMusicLibraries() ?? [];
  return (
    <Sheet header={t('library.filter')}>
      <SwitchRow
        title={t('library.favoritesOnly')}
        isOn={view.isFavoritesOnly}
        onChange={(isFavoritesOnly) => updateView({ isFavoritesOnly })}
      />
      {libraries.length > 1 && type !== 'playlist' && (
        <>
          <SheetLabel text={t('library.musicLibrary')} />
          {[{ id: null, name: t('library.allLibraries') }, ...libraries].map(({ id, name }) => (
            <OptionRow
              key={id}
              title={name}
              isSelected={id === libraryId}
              onPress={() => updatePreferences({ libraryId: id })}
            />
          ))}
        </>
      )}
      {TYPES_WITH_GENRES.includes(type) && <GenreOptions />}
    </Sheet>
  );
}

function GenreOptions() {
  const { t } = useTranslation();
  const { view, updateView } = useCollectionView();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = { ...useLibraryScope(), type: 'genre', sort: 'name', isDescending: false } as const;
  const { data: genres = [] } = useDatabaseQuery(
    ['genres', query, limit],
    (connection) => queryFirstItems(connection, query, limit),
    {
      shouldKeepPrevious: true,
    },
  );
  return (
    <>
      <SheetLabel text={t('library.genre')} />
      <OptionRow
        title={t('library.allGenres')}
        isSelected={view.genre === null}
        onPress={() => updateView({ genre: null })}
      />
      {genres.map(({ id, name }) => (
        <OptionRow
          key={id}
          title={name}
          isSelected={name === view.genre?.name}
          onPress={() => updateView({ genre: { id, name } })}
        />
      ))}
      {genres.length === limit && (
        <Button variant="text" label={t('library.moreGenres')} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
}
