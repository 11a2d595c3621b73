import type { CarBridge, CarEvent } from '../car-bridge';
import { requireLocalModule } from './require-local-module';

export function createCarBridge(): CarBridge {
  const { nativeModule, subscribe } = requireLocalModule<CarBridge, CarEvent>('CarBridge');
  return {
    subscribe,
    resolveBrowseRequest: (requestId, nodes) => nativeModule.resolveBrowseRequest(requestId, nodes),
    invalidateNodes: (nodeIds) => nativeModule.invalidateNodes(nodeIds),
    showError: (message) => nativeModule.showError(message),
  };
}
