import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PLAYLIST_NAME_LENGTH } from '../../features/playlists/playlist-limits';
import { Button } from '../../ui/button';
import { closeIfFocused } from '../../ui/close-if-focused';
import { ScrollScreen } from '../../ui/scroll-screen';
import { TextField } from '../../ui/text-field';
import { useAppNavigation } from '../routes';
import { getErrorMessage } from '../shared/actions/get-error-message';
import { useDiscardGuard } from '../shared/actions/use-discard-guard';

interface PlaylistNameFormProps {
  initialName: string;
  hint?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
}

/** Stays open until the server has the name, so that a failure does not lose what was typed. */
export function PlaylistNameForm({ initialName, hint, submitLabel, onSubmit }: PlaylistNameFormProps) {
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
