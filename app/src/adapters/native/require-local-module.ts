import { requireNativeModule } from 'expo';
import type { EventSource } from '../../utilities/event-emitter';

interface NativeEventEmitter<Event> {
  addListener: (eventName: 'onEvent', listener: (event: Event) => void) => { remove: () => void };
}

interface LocalModule<Functions, Event> extends EventSource<Event> {
  nativeModule: Omit<Functions, 'subscribe'>;
}

/** Loads the module `name` of app/modules. Each module sends all its events under the name `onEvent`. */
export function requireLocalModule<Functions, Event>(name: string): LocalModule<Functions, Event> {
  const nativeModule = requireNativeModule<Functions & NativeEventEmitter<Event>>(name);
  return {
    nativeModule,
    subscribe(listener) {
      const subscription = nativeModule.addListener('onEvent', listener);
      return () => subscription.remove();
    },
  };
}
