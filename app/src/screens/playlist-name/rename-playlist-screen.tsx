import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../routes';
import { useActiveServer } from '../shared/context/services-context';
import { PlaylistNameForm } from './playlist-name-form';

export function RenamePlaylistScreen({ route }: RootScreenProps<'RenamePlaylist'>) {
  const { t } = useTranslation();
  const { playlists } = useActiveServer();
  const { playlistId, name } = route.params;
  return (
    <PlaylistNameForm
      initialName={name}
      submitLabel={t('common.save')}
      onSubmit={(newName) => playlists.renamePlaylist(playlistId, newName)}
    />
  );
}
