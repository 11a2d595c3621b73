import { randomUUID } from 'node:crypto';
import type { CarBridge, CarEvent, CarNode } from '../../app/src/adapters/car-bridge';
import { createEventEmitter } from '../../app/src/utilities/event-emitter';

const DEFAULT_MAX_NODE_COUNT = 100;

/** The car's side of `CarBridge`. */
export interface FakeCarBridge extends CarBridge {
  emit: (event: CarEvent) => void;
  browseNode: (nodeId: string, maxNodeCount?: number) => Promise<CarNode[]>;
  searchNodes: (query: string) => Promise<CarNode[]>;
  invalidatedNodeIds: string[];
  errorMessages: string[];
}

export function createFakeCarBridge(): FakeCarBridge {
  const events = createEventEmitter<CarEvent>();
  const pendingRequests = new Map<string, (nodes: CarNode[]) => void>();
  const invalidatedNodeIds: string[] = [];
  const errorMessages: string[] = [];
  const queuedEvents: CarEvent[] = [];
  let hasSubscriber = false;

  function emit(event: CarEvent): void {
    if (hasSubscriber) {
      events.emit(event);
    } else {
      queuedEvents.push(event);
    }
  }

  function sendRequest(createEvent: (requestId: string) => CarEvent): Promise<CarNode[]> {
    return new Promise((resolve) => {
      const requestId = randomUUID();
      pendingRequests.set(requestId, resolve);
      emit(createEvent(requestId));
    });
  }

  return {
    emit,
    invalidatedNodeIds,
    errorMessages,
    browseNode: (nodeId, maxNodeCount = DEFAULT_MAX_NODE_COUNT) =>
      sendRequest((requestId) => ({ type: 'browse', requestId, nodeId, maxNodeCount })),
    searchNodes: (query) =>
      sendRequest((requestId) => ({ type: 'search', requestId, query, maxNodeCount: DEFAULT_MAX_NODE_COUNT })),
    subscribe(listener) {
      hasSubscriber = true;
      queuedEvents.splice(0).forEach(listener);
      return events.subscribe(listener);
    },
    resolveBrowseRequest(requestId, nodes) {
      pendingRequests.get(requestId)?.(nodes);
      pendingRequests.delete(requestId);
      return Promise.resolve();
    },
    invalidateNodes(nodeIds) {
      invalidatedNodeIds.push(...nodeIds);
      return Promise.resolve();
    },
    showError(message) {
      errorMessages.push(message);
      return Promise.resolve();
    },
  };
}
