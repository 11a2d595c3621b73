import { AppState as NativeAppState } from 'react-native';
import { createEventEmitter } from '../../utilities/event-emitter';
import type { AppState, AppStateMonitor } from '../app-state-monitor';

export function createAppStateMonitor(): AppStateMonitor {
  const changes = createEventEmitter<AppState>();
  let state = parseAppState(NativeAppState.currentState);

  NativeAppState.addEventListener('change', (status) => {
    const nextState = parseAppState(status);
    if (nextState !== state) {
      state = nextState;
      changes.emit(state);
    }
  });

  return { subscribe: changes.subscribe, getState: () => state };
}

/** iOS reports `inactive` while a system prompt or the app switcher covers a visible app. */
function parseAppState(status: string | null | undefined): AppState {
  return status === 'active' || status === 'inactive' ? 'foreground' : 'background';
}
