import { useTranslation } from 'react-i18next';
import { SORTS_BY_TYPE } from '../../features/library/view-preferences';
import { OptionRow } from '../../ui/list-row';
import { Sheet, SheetLabel } from '../../ui/sheet';
import { useCollectionView } from './use-collection-view';

export function LibrarySortSheet() {
  const { t } = useTranslation();
  const { type, view, updateView } = useCollectionView();
  return (
    <Sheet header={t('library.sort')}>
      {SORTS_BY_TYPE[type].map((sort) => (
        <OptionRow
          key={sort}
          title={t(`library.${sort}Sort`)}
          isSelected={sort === view.sort}
          onPress={() => updateView({ sort, isDescending: sort === 'dateAdded' || sort === 'year' })}
        />
      ))}
      <SheetLabel text={t('library.order')} />
      <OptionRow
        title={t('library.ascending')}
        isSelected={!view.isDescending}
        onPress={() => updateView({ isDescending: false })}
      />
      <OptionRow
        title={t('library.descending')}
        isSelected={view.isDescending}
        onPress={() => updateView({ isDescending: true })}
      />
    </Sheet>
  );
}
