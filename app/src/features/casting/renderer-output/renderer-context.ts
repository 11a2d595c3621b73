import type { Adapters } from '../../../adapters/adapters';
import type { ServerSession } from '../../servers/server-session';
import type { CastError } from '../cast-error';
import type { Renderer } from '../upnp/renderer-capabilities';

/** What the parts of one renderer's output share. */
export interface RendererContext {
  session: ServerSession;
  adapters: Pick<Adapters, 'appStateMonitor' | 'clock' | 'fetch' | 'generateId' | 'logError'>;
  renderer: Renderer;
  /** Receives a failure that skipping the track would not solve. */
  onFailure: (error: CastError) => void;
}
