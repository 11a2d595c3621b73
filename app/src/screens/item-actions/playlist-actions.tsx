import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '../../database/library-item';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../routes';
import { useConfirm } from '../shared/actions/use-confirm';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';
import { usePlaylistAccess } from '../shared/queries/use-playlist-access';

export function PlaylistActions({ playlist: { id, name } }: { playlist: LibraryItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { playlists } = useActiveServer();
  const { canRename, canDelete } = usePlaylistAccess(id);
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function deletePlaylist(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('playlists.deleteTitle', { name }),
      message: t('playlists.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      navigation.goBack();
      await playlists.deletePlaylist(id);
    }
  }

  return (
    <>
      {canRename && (
        <ListRow
          icon={Pencil}
          title={t('playlists.rename')}
          onPress={() => navigation.replace('RenamePlaylist', { playlistId: id, name })}
        />
      )}
      {canDelete && (
        <ListRow
          icon={Trash}
          title={t('playlists.deletePlaylist')}
          isDestructive
          onPress={() => runAction(deletePlaylist())}
        />
      )}
    </>
  );
}
