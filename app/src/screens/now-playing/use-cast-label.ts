import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useActiveServer } from '../shared/context/services-context';

/** Returns "Playing on Kitchen" while casting, and `null` on the phone. */
export function useCastLabel(): string | null {
  const { t } = useTranslation();
  const name = useStore(
    useActiveServer().casting.store,
    ({ targets, activeTargetId }) => targets.find((target) => target.id === activeTargetId)?.name,
  );
  return name === undefined ? null : t('casting.playingOn', { name });
}
