import { getCreditTracksQuery } from '../../features/library/detail-queries';
import type { BrowseScreenProps } from '../routes';
import { ItemList } from '../shared/item-list';
import { useIsDownloadedOnly } from '../shared/services-context';
import { NotDownloadedState, StatusBanner } from '../shared/status-banner';
import { useListItems } from '../shared/use-list-items';

/** Every track of an artist or a genre. */
export function CreditTracksScreen({ route }: BrowseScreenProps<'CreditTracks'>) {
  const list = useListItems(getCreditTracksQuery(route.params, useIsDownloadedOnly()));
  return (
    <>
      <StatusBanner itemType="track" />
      <ItemList list={list} layout="list" onPressTrack={list.playFromTrack} emptyState={<NotDownloadedState />} />
    </>
  );
}
