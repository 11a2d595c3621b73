import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/state-view';

export function NoResultsState({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('search.noResultsTitle')} message={t('search.noResultsMessage', { text })} />
  );
}
