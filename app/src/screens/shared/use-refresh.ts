import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../ui/toast';
import { useActiveServer } from './services-context';

/** The props of pull-to-refresh, which syncs the library. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { t } = useTranslation();
  const { sync } = useActiveServer();
  const showToast = useShowToast();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshLibrary(): Promise<void> {
    setRefreshing(true);
    await sync.refreshLibrary();
    setRefreshing(false);
    if (sync.store.getState().activity === 'failed') {
      showToast({ message: t('library.refreshFailed') });
    }
  }

  return { refreshing, onRefresh: () => void refreshLibrary() };
}
