import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner';
import { useActiveServer, useServices } from '../shared/context/services-context';
import { StatusBanner } from '../shared/status/status-banner';

/** Says what the download queue is waiting for. Where the queue needs the app open, it also keeps the display on. */
export function DownloadBanner() {
  const { t } = useTranslation();
  const { backgroundTaskRunner, logError, systemUi } = useServices().adapters;
  const activity = useStore(useActiveServer().downloads.store, (state) => state.activity);
  const isForegroundRequired = activity === 'downloading' && !backgroundTaskRunner.canRunIndefinitely;
  const shouldStayAwake = useIsFocused() && isForegroundRequired;

  useEffect(() => {
    if (shouldStayAwake) {
      systemUi.setDisplayKeptAwake(true).catch(logError);
      return () => {
        systemUi.setDisplayKeptAwake(false).catch(logError);
      };
    }
  }, [logError, shouldStayAwake, systemUi]);

  if (activity === 'waitingForWifi' || activity === 'waitingForServer') {
    return <Banner icon={activity === 'waitingForWifi' ? Wifi : CloudOff} message={t(`downloads.${activity}`)} />;
  }
  return isForegroundRequired ? (
    <Banner icon={Smartphone} message={t('downloads.keepOpen')} />
  ) : (
    <StatusBanner itemType={null} />
  );
}
