import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../ui/toast';
import { useActiveServer } from '../context/services-context';

/** The props of pull-to-refresh, which syncs the library. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { t } = useTranslation();
  const { sync } = useActiveServer();
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLibrary(): Promise<void> {
    setIsRefreshing(true);
    await sync.refreshLibrary();
    setIsRefreshing(false);
    if (sync.store.getState().activity === 'failed') {
      showToast({ message: t('library.refreshFailed') });
    }
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshLibrary() };
}
