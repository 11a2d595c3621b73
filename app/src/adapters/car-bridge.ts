import type { EventSource } from '../utilities/event-emitter';
import type { HttpResource } from './fetch';

export const CAR_ROOT_NODE_ID = 'root';

export interface CarNode {
  id: string;
  /** A `message` row can be neither opened nor played. */
  kind: 'browsable' | 'playable' | 'message';
  title: string;
  subtitle: string | null;
  /** An HTTP or `file://` image. */
  artwork: HttpResource | null;
  /** A platform icon, for nodes without artwork. */
  icon: 'home' | 'playlists' | 'albums' | 'downloads' | 'shuffle' | null;
}

export type CarEvent =
  | { type: 'connection'; isConnected: boolean }
  /** The children of `CAR_ROOT_NODE_ID` are the tabs. The car shows at most `maxNodeCount` rows. */
  | { type: 'browse'; requestId: string; nodeId: string; maxNodeCount: number }
  | { type: 'search'; requestId: string; query: string; maxNodeCount: number }
  | { type: 'select'; nodeId: string }
  /** A spoken "play X". An empty `query` asks for any music. */
  | { type: 'playFromSearch'; query: string };

/** Android Auto and CarPlay. Events that precede the first `subscribe` are delivered to it. */
export interface CarBridge extends EventSource<CarEvent> {
  /** Answers a `browse` or `search` event. */
  resolveBrowseRequest: (requestId: string, nodes: CarNode[]) => Promise<void>;
  /** Makes the car request the children of these nodes again. */
  invalidateNodes: (nodeIds: string[]) => Promise<void>;
  /** Tells the driver why a selection did not play. */
  showError: (message: string) => Promise<void>;
}
