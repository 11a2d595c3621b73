import { getCreditTracksQuery } from '../../features/library/detail-queries';
import type { BrowseScreenProps } from '../routes';
import { ItemList } from '../shared/lists/item-list';
import { useListItems } from '../shared/lists/use-list-items';
import { NotDownloadedState } from '../shared/status/not-downloaded-state';
import { StatusBanner } from '../shared/status/status-banner';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';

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
