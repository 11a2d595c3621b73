import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../ui/toast';
import { useActiveServer } from '../context/services-context';

/** Returns a function that starts a playlist edit, or refuses it before the user has chosen or typed anything. */
export function useRequireOnline(): (startEdit: () => void) => void {
  const { t } = useTranslation();
  const { connection } = useActiveServer().session;
  const showToast = useShowToast();

  return (startEdit) => {
    const { status } = connection.store.getState();
    if (status === 'online') {
      startEdit();
    } else {
      showToast({ message: t(status === 'offline' ? 'playlists.offlineError' : 'playlists.signedOutError') });
    }
  };
}
