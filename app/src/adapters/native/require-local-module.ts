import { requireNativeModule } from 'expo';
import type { EventSource } from '../../utilities/event-emitter';

interface NativeEventEmitter<Event> {
  addListener: (eventName: string, listener: (event: Event) => void) => { remove: () => void };
}

export interface LocalModule<Functions, Event> extends EventSource<Event> {
  nativeModule: Omit<Functions, 'subscribe'>;
}

/**
 * Loads the module `name` of app/modules, which sends all its events as `on<name>Event`. Modules cannot share an event
 * name, because Expo on iOS delivers an event to every module that declares it.
 */
export function requireLocalModule<Functions, Event>(name: string): LocalModule<Functions, Event> {
  const nativeModule = requireNativeModule<Functions & NativeEventEmitter<Event>>(name);
  return {
    nativeModule,
    subscribe(listener) {
      const subscription = nativeModule.addListener(`on${name}Event`, listener);
      return () => subscription.remove();
    },
  };
}
