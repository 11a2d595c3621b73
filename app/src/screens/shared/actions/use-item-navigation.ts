import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { createContext, use } from 'react';
import { type ItemKey, useAppNavigation } from '../../routes';
import { useServices } from '../context/services-context';

/** Set by the tablet's two-column library, which opens items in its second column. */
export const OpenItemContext = createContext<((item: ItemKey) => void) | null>(null);

export function useItemNavigation() {
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);
  const openInColumn = use(OpenItemContext);
  const { systemUi } = useServices().adapters;

  /** Closes Now Playing and any sheet, and pushes the item on the current tab's stack. */
  function pushItem(item: ItemKey): void {
    const rootState = container?.getRootState();
    const tabState = rootState?.routes[0]?.state;
    if (rootState?.index !== 0) {
      container?.dispatch({ ...StackActions.popToTop(), target: rootState?.key });
    }
    container?.dispatch({
      ...StackActions.push('ItemDetail', item),
      target: tabState?.routes[tabState.index ?? 0]?.state?.key,
    });
  }

  const showDetail = openInColumn ?? pushItem;
  return {
    // Callers pass whole items, of which only the key belongs in the route's parameters.
    openItem: ({ id, type }: ItemKey) => showDetail({ id, type }),
    showItemActions: ({ id }: ItemKey) => {
      systemUi.playHaptic('impact');
      navigation.navigate('ItemActions', { itemId: id });
    },
  };
}
