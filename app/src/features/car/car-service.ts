import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import { CAR_ROOT_NODE_ID, type CarEvent, type CarNode } from '../../adapters/car-bridge';
import type { Entitlement } from '../../adapters/entitlement-service';
import type { Unsubscribe } from '../../utilities/event-emitter';
import { isServerFailure } from '../connectivity/is-server-failure';
import type { SyncService } from '../sync/sync-service';
import { createMessageNode, getTabNodes, loadListNodes, queryHomeNodes, querySearchNodes } from './browse-tree';
import type { CarContext } from './car-lists';
import { type CarSelection, loadRouteSelection, loadSpokenSelection, playSelection } from './car-playback';
import { parseNodeId } from './car-route';

type CarServer = Pick<CarContext, 'session' | 'library' | 'playback'> & { sync: SyncService };

interface CarServiceOptions<Server> {
  adapters: Pick<Adapters, 'carBridge' | 'getRandom' | 'logError'>;
  activeServerStore: StoreApi<{ activeServer: Server | null }>;
  entitlement: StoreApi<Entitlement>;
  i18n: I18n;
}

/** Answers Android Auto and CarPlay for as long as the app runs. Every request gets rows or a message. */
export function startCarService<Server extends CarServer>({
  adapters,
  activeServerStore,
  entitlement,
  i18n,
}: CarServiceOptions<Server>): void {
  const { carBridge, getRandom, logError } = adapters;
  const { t } = i18n;
  let isConnected = false;
  let randomSeed = getRandom();
  let selectionController = new AbortController();
  let serverSubscriptions: Unsubscribe[] = [];

  /** Returns the result of `work`, or the message that says why there is none. */
  async function runWithServer<Result>(work: (context: CarContext) => Promise<Result>): Promise<Result | string> {
    const { activeServer } = activeServerStore.getState();
    if (!entitlement.getState().active) {
      return t('playback.notEntitledRefusal');
    }
    if (!activeServer) {
      return t('car.noServer');
    }
    try {
      return await work({ ...activeServer, t, randomSeed });
    } catch (error) {
      if (isServerFailure(error)) {
        return t('common.serverUnreachable');
      }
      logError(error);
      return t('common.errorMessage');
    }
  }

  async function answerRequest(
    requestId: string,
    loadNodes: (context: CarContext) => Promise<CarNode[]>,
  ): Promise<void> {
    const result = await runWithServer(async (context) => {
      const nodes = await loadNodes(context);
      return nodes.length > 0 ? nodes : t(`car.${context.session.connection.store.getState().status}Empty`);
    });
    await carBridge.resolveBrowseRequest(requestId, typeof result === 'string' ? [createMessageNode(result)] : result);
  }

  function loadChildNodes(context: CarContext, nodeId: string, maxNodeCount: number): Promise<CarNode[]> {
    const route = parseNodeId(nodeId);
    // Home is the first tab, so it carries the sign-in message. The other tabs still offer the downloads.
    if (route?.action === 'home' && context.session.connection.store.getState().status !== 'authFailed') {
      return queryHomeNodes(context);
    }
    return route?.action === 'browse'
      ? loadListNodes(context, route.list, route.range, maxNodeCount)
      : Promise.resolve([]);
  }

  /** A selection can wait for the server, and is dropped when the driver makes another meanwhile. */
  async function startPlayback(loadSelection: (context: CarContext) => Promise<CarSelection>): Promise<void> {
    selectionController.abort();
    selectionController = new AbortController();
    const { signal } = selectionController;
    const errorMessage = await runWithServer(async (context) => {
      const selection = await loadSelection(context);
      return signal.aborted ? null : playSelection(context, selection);
    });
    if (errorMessage !== null && !signal.aborted) {
      await carBridge.showError(errorMessage);
    }
  }

  async function handleEvent(event: CarEvent): Promise<void> {
    switch (event.type) {
      case 'connection':
        isConnected = event.isConnected;
        if (!isConnected) {
          randomSeed = getRandom();
        }
        return;
      case 'browse':
        return event.nodeId === CAR_ROOT_NODE_ID
          ? carBridge.resolveBrowseRequest(event.requestId, getTabNodes(t))
          : answerRequest(event.requestId, (context) => loadChildNodes(context, event.nodeId, event.maxNodeCount));
      case 'search':
        return answerRequest(event.requestId, (context) => querySearchNodes(context, event.query, event.maxNodeCount));
      case 'select':
        return startPlayback((context) => loadRouteSelection(context, parseNodeId(event.nodeId)));
      case 'playFromSearch':
        return startPlayback((context) => loadSpokenSelection(context, event.query));
    }
  }

  function refreshTabs(): void {
    if (isConnected) {
      carBridge.invalidateNodes(getTabNodes(t).map((node) => node.id)).catch(logError);
    }
  }

  function refreshOnChange<State>(store: StoreApi<State>, key: keyof State): Unsubscribe {
    return store.subscribe((state, previousState) => {
      if (state[key] !== previousState[key]) {
        refreshTabs();
      }
    });
  }

  function subscribeToActiveServer(): void {
    const { activeServer } = activeServerStore.getState();
    serverSubscriptions.forEach((unsubscribe) => unsubscribe());
    serverSubscriptions = activeServer
      ? [
          refreshOnChange(activeServer.session.connection.store, 'status'),
          refreshOnChange(activeServer.library.views.store, 'carousels'),
          refreshOnChange(activeServer.sync.store, 'lastSyncedAtMs'),
        ]
      : [];
    refreshTabs();
  }

  subscribeToActiveServer();
  activeServerStore.subscribe(subscribeToActiveServer);
  refreshOnChange(entitlement, 'active');
  carBridge.subscribe((event) => {
    handleEvent(event).catch(logError);
  });
}
