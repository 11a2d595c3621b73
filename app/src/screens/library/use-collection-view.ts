import { useStore } from 'zustand';
import type { CollectionView, ViewPreferences } from '../../features/library/view-preferences';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';

/** The type that the Library shows, with its layout, sort and filters. */
export function useCollectionView() {
  const { views } = useActiveServer().library;
  const runAction = useRunAction();
  const type = useStore(views.store, (state) => state.selectedType);
  const view = useStore(views.store, (state) => state[type]);
  const updatePreferences = (changes: Partial<ViewPreferences>) => runAction(views.updateValues(changes));
  return {
    type,
    view,
    updatePreferences,
    updateView: (changes: Partial<CollectionView>) => updatePreferences({ [type]: { ...view, ...changes } }),
  };
}
