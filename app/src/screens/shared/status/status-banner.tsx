import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ItemType } from '../../../media-server/server-item';
import { Banner } from '../../../ui/banner';
import { useAppNavigation } from '../../routes';
import { useActiveServer } from '../context/services-context';
import { useIsSynced } from './use-is-synced';

/**
 * Says why a screen shows less than the server has: the app is offline, or the first sync of `itemType` is incomplete.
 * `itemType` is `null` for a screen whose content is known to be complete.
 */
export function StatusBanner({ itemType }: { itemType: ItemType | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serverId, connection, getServer } = useActiveServer().session;
  const status = useStore(connection.store, (state) => state.status);
  const isDifferentServer = useStore(connection.store, (state) => state.lastError?.reason === 'differentServer');
  const isSynced = useIsSynced(itemType ?? 'track');
  const signInAction = { label: t('servers.signIn'), onPress: () => navigation.navigate('SignIn', { serverId }) };

  if (status === 'online') {
    return itemType !== null && !isSynced && <SyncBanner />;
  }
  if (status === 'authFailed') {
    return (
      <Banner
        icon={KeyRound}
        message={t('servers.authFailedBanner', { name: getServer().name })}
        action={signInAction}
      />
    );
  }
  if (isDifferentServer) {
    return <Banner icon={TriangleAlert} message={t('connectionError.differentServer')} action={signInAction} />;
  }
  return <Banner icon={CloudOff} message={t('servers.offlineBanner')} />;
}

function SyncBanner() {
  const { t } = useTranslation();
  const { sync } = useActiveServer();
  const { activity, progress } = useStore(sync.store);

  if (activity === 'waitingForUnmeteredNetwork') {
    return (
      <Banner
        icon={Wifi}
        message={t('library.syncWaiting')}
        action={{ label: t('library.syncNow'), onPress: sync.allowMeteredSync }}
      />
    );
  }
  if (activity === 'failed') {
    const action = { label: t('common.retry'), onPress: () => void sync.refreshLibrary() };
    return <Banner icon={TriangleAlert} message={t('library.syncFailed')} action={action} />;
  }
  if (!progress?.totalCount) {
    return <Banner icon={RefreshCw} message={t('library.syncStarting')} />;
  }
  const { itemType, syncedCount, totalCount } = progress;
  const message = t(`library.${itemType}SyncProgress`, { syncedCount, totalCount });
  return <Banner icon={RefreshCw} message={message} progressFraction={syncedCount / totalCount} />;
}
