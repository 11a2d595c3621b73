import { useStore } from 'zustand';
import type { ItemType } from '../../../media-server/server-item';
import { useActiveServer } from '../context/services-context';

/** Returns whether the first sync has stored every item of `type`. */
export function useIsSynced(type: ItemType): boolean {
  return useStore(useActiveServer().sync.store, (state) => state.completeTypes.includes(type));
}
