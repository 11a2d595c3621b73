import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getDaysLeftToGoOnline } from '../../../features/subscription/offline-grace';
import { Banner } from '../../../ui/banner';
import { useServices } from '../context/services-context';

/** Warns before the cached entitlement expires. The time is read again on each return to the foreground. */
export function GoOnlineBanner() {
  const { t } = useTranslation();
  const services = useServices();
  const { appStateMonitor, clock } = services.adapters;
  const entitlement = useStore(services.entitlement);
  const remainingDayCount = useSyncExternalStore(appStateMonitor.subscribe, () =>
    getDaysLeftToGoOnline(entitlement, clock.getNowMs()),
  );
  return (
    remainingDayCount !== null && (
      <Banner icon={CalendarClock} message={t('subscription.goOnline', { count: remainingDayCount })} />
    )
  );
}
