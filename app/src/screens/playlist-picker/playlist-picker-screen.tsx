import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DialogButton } from '../../adapters/system-ui';
import type { LibraryItem } from '../../database/library-item';
import type { DuplicateChoice, DuplicateSummary } from '../../features/playlists/add-tracks';
import { closeIfFocused } from '../../ui/close-if-focused';
import { useShowToast } from '../../ui/toast';
import type { RootScreenProps } from '../routes';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer, useServices } from '../shared/context/services-context';
import { ItemRow } from '../shared/items/item-row';
import { NewPlaylistRow } from '../shared/items/new-playlist-row';
import { PagedList } from '../shared/lists/paged-list';
import { useListItems } from '../shared/lists/use-list-items';

export function PlaylistPickerScreen({ navigation, route }: RootScreenProps<'PlaylistPicker'>) {
  const { t } = useTranslation();
  const { trackRowIds } = route.params;
  const { systemUi } = useServices().adapters;
  const { playlists } = useActiveServer();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const list = useListItems({ type: 'playlist', sort: 'name', isDescending: false, isDownloadedOnly: false });
  const [busyPlaylistId, setBusyPlaylistId] = useState<string | null>(null);

  async function showDuplicatesDialog(name: string, summary: DuplicateSummary): Promise<DuplicateChoice> {
    const { duplicateCount, newCount, canKeepDuplicates } = summary;
    const buttons: DialogButton<DuplicateChoice>[] = [{ value: 'cancel', label: t('common.cancel'), style: 'cancel' }];
    if (canKeepDuplicates) {
      buttons.push({ value: 'addAll', label: t('playlists.addAll'), style: 'default' });
    }
    if (newCount > 0) {
      buttons.push({ value: 'skipDuplicates', label: t('playlists.skipDuplicates'), style: 'default' });
    }
    const message = t('playlists.duplicates', { count: duplicateCount, name });
    return (await systemUi.showDialog({ title: t('playlists.duplicatesTitle'), message, buttons })) ?? 'cancel';
  }

  async function addTracks({ id, name }: LibraryItem): Promise<void> {
    const { addedCount } = await playlists.addTracks(id, trackRowIds, (summary) => showDuplicatesDialog(name, summary));
    if (addedCount > 0) {
      showToast({ message: t('playlists.added', { count: addedCount, name }) });
      closeIfFocused(navigation);
    }
  }

  function selectPlaylist(playlist: LibraryItem): void {
    if (busyPlaylistId === null) {
      setBusyPlaylistId(playlist.id);
      runAction(addTracks(playlist).finally(() => setBusyPlaylistId(null)));
    }
  }

  return (
    <PagedList
      list={list}
      renderItem={(playlist) => (
        <ItemRow
          item={playlist}
          onPress={() => selectPlaylist(playlist)}
          trailing={playlist.id === busyPlaylistId && <ActivityIndicator />}
        />
      )}
      ListHeaderComponent={<NewPlaylistRow onPress={() => navigation.replace('NewPlaylist', { trackRowIds })} />}

      contentContainerStyle={{ paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }}
    />
  );
}
