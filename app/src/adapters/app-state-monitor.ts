import type { EventSource } from '../utilities/event-emitter';

export type AppState = 'foreground' | 'background';

export interface AppStateMonitor extends EventSource<AppState> {
  getState: () => AppState;
}
