import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PLAYLIST_NAME_LENGTH } from '../../features/playlists/playlist-limits';
import { Button } from '../../ui/button';
import { closeIfFocused } from '../../ui/close-if-focused';
import { ScrollScreen } from '../../ui/scroll-screen';
import { TextField } from '../../ui/text-field';
import { useShowToast } from '../../ui/toast';
import { type RootScreenProps, useAppNavigation } from '../routes';
import { getErrorMessage } from '../shared/error-message';
import { useActiveServer } from '../shared/services-context';
import { useDiscardGuard } from '../shared/use-discard-guard';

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

interface PlaylistNameFormProps {
  initialName: string;
  hint?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
}

/** Stays open until the server has the name, so that a failure does not lose what was typed. */
function PlaylistNameForm({ initialName, hint, submitLabel, onSubmit }: PlaylistNameFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const allowLeaving = useDiscardGuard(name !== initialName && !isSubmitting);

  async function submitName(): Promise<void> {
    if (isSubmitting) {
      return;
    }
    setError(null);
    setIsSubmitting(true);
    try {
      await onSubmit(name);
      allowLeaving();
      closeIfFocused(navigation);
    } catch (failure) {
      setError(getErrorMessage(t, failure) ?? t('common.actionFailed'));
      setIsSubmitting(false);
    }
  }

  return (
    <ScrollScreen>
      <TextField
        autoFocus
        label={t('playlists.name')}
        hint={hint}
        error={error}
        value={name}
        onChangeText={setName}
        readOnly={isSubmitting}
        maxLength={MAX_PLAYLIST_NAME_LENGTH}
        autoCapitalize="sentences"
        enterKeyHint="done"
        onSubmitEditing={() => void submitName()}
      />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={() => void submitName()} />
    </ScrollScreen>
  );
}
