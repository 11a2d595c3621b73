export type Unsubscribe = () => void;

export interface EventSource<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export interface EventEmitter<Event> extends EventSource<Event> {
  emit: (event: Event) => void;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      for (const listener of [...listeners]) {
        listener(event);
      }
    },
  };
}
