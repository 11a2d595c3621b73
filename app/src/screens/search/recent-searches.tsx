import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { EmptyState } from '../../ui/state-view';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';

export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  const { views } = useActiveServer().library;
  const recentSearches = useStore(views.store, (state) => state.recentSearches);
  const runAction = useRunAction();

  if (recentSearches.length === 0) {
    return <EmptyState icon={Search} title={t('search.promptTitle')} message={t('search.promptMessage')} />;
  }
  return (
    <>
      <SectionHeading title={t('search.recent')}>
        <Button
          variant="text"
          label={t('common.clear')}
          onPress={() => runAction(views.updateValues({ recentSearches: [] }))}
        />
      </SectionHeading>
      {recentSearches.map((text) => (
        <ListRow key={text} icon={Clock} title={text} onPress={() => onSelect(text)} />
      ))}
    </>
  );
}
