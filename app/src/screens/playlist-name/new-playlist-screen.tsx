import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../ui/toast';
import type { RootScreenProps } from '../routes';
import { useActiveServer } from '../shared/context/services-context';
import { PlaylistNameForm } from './playlist-name-form';

export function NewPlaylistScreen({ route }: RootScreenProps<'NewPlaylist'>) {
  const { t } = useTranslation();
  const { playlists } = useActiveServer();
  const showToast = useShowToast();

  async function createPlaylist(name: string): Promise<void> {
    await playlists.createPlaylist(name, route.params.trackRowIds);
    showToast({ message: t('playlists.created', { name: name.trim() }) });
  }

  return (
    <PlaylistNameForm
      initialName=""
      hint={t('playlists.privateHint')}
      submitLabel={t('playlists.create')}
      onSubmit={createPlaylist}
    />
  );
}
