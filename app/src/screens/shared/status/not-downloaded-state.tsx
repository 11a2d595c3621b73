import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/state-view';

export function NotDownloadedState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t('library.notDownloadedTitle')} message={t('library.notDownloadedMessage')} />
  );
}
