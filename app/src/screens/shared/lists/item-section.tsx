import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '../../../database/library-item';
import { Button } from '../../../ui/button';
import { SectionHeading } from '../../../ui/section-heading';
import { useItemNavigation } from '../actions/use-item-navigation';
import { usePlayFromTrack } from '../actions/use-play-from-track';
import { ItemRow } from '../items/item-row';

interface ItemSectionProps {
  title: string;
  items: LibraryItem[];
  onSeeAll?: () => void;
  /** Runs before the pressed item opens or plays. */
  onSelect?: () => void;
}

/** A heading and a few rows. */
export function ItemSection({ title, items, onSeeAll, onSelect }: ItemSectionProps) {
  const { t } = useTranslation();
  const { openItem } = useItemNavigation();
  const getPressHandler = usePlayFromTrack(items);

  function selectItem(item: LibraryItem): void {
    onSelect?.();
    const playTrack = getPressHandler(item);
    if (playTrack) {
      playTrack();
    } else {
      openItem(item);
    }
  }

  return (
    <>
      <SectionHeading title={title}>
        {onSeeAll && (
          <Button
            variant="text"
            label={t('common.seeAll')}
            aria-label={t('common.seeAllOf', { title })}
            onPress={onSeeAll}
          />
        )}
      </SectionHeading>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} onPress={() => selectItem(item)} />
      ))}
    </>
  );
}
