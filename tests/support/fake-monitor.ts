import { createEventEmitter, type EventSource } from '../../app/src/utilities/event-emitter';

/** A `NetworkMonitor` or an `AppStateMonitor` whose state the test sets. */
export interface FakeMonitor<State> extends EventSource<State> {
  getState: () => State;
  setState: (state: State) => void;
}

export function createFakeMonitor<State>(initialState: State): FakeMonitor<State> {
  const changes = createEventEmitter<State>();
  let currentState = initialState;
  return {
    subscribe: changes.subscribe,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}
