import type { Adapters } from '../../../adapters/adapters';
import type { ServerSession } from '../../servers/server-session';
import type { CastError } from '../cast-error';
import type { Renderer } from '../upnp/renderer-capabilities';

/** The dependencies that the modules of one `RendererOutput` share. */
export interface RendererContext {
  session: ServerSession;
  adapters: Pick<Adapters, 'appStateMonitor' | 'clock' | 'fetch' | 'generateId' | 'logError'>;
  renderer: Renderer;
  /** Receives a failure that skipping the track would not solve. */
  onFailure: (error: CastError) => void;
}
