import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import { createEventEmitter, type EventSource } from '../../utilities/event-emitter';
import type { PlaybackService } from '../playback/playback-service';
import type { ServerSession } from '../servers/server-session';
import { CastError } from './cast-error';
import { connectRenderer } from './connect-renderer';
import { createRendererDiscovery, type DiscoveryState } from './renderer-discovery';
import { createRendererOutput, type RendererOutput } from './renderer-output/renderer-output';
import { resolveRendererStreams } from './renderer-output/renderer-streams';
import type { Renderer } from './upnp/renderer-capabilities';
import { createVolumeControl, type VolumeControl } from './volume-control';

export interface CastState extends DiscoveryState {
  /** `null` is the phone. The active target is always in `targets`. */
  activeTargetId: string | null;
  connectingTargetId: string | null;
  /** From 0 to 100. `null` on the phone, and for a renderer without volume control. */
  volume: number | null;
}

export interface CastService {
  store: StoreApi<CastState>;
  /**
   * Emits a failure that follows a successful `selectTarget`. Except after `seekUnsupported`, the track is then back
   * on the phone. A renderer that drops or is taken over is the playback notice `outputLost` instead.
   */
  failures: EventSource<CastError>;
  /** Searches for renderers until the returned function is called. */
  startDiscovery: () => () => void;
  /**
   * Moves playback to a renderer, or to the phone for `null`. A refusal rejects with `CastError` and changes nothing.
   * A call that a later one supersedes resolves without effect.
   */
  selectTarget: (targetId: string | null) => Promise<void>;
  /** Updates `store` at once. Values that arrive during a request are coalesced. */
  setVolume: (volume: number) => void;
  /** Resolves when the renderer has been stopped. Call it after `playback.dispose`. */
  dispose: () => Promise<void>;
}

export interface CastServiceOptions {
  session: ServerSession;
  adapters: Adapters;
  playback: PlaybackService;
}

export function createCastService({ session, adapters, playback }: CastServiceOptions): CastService {
  const store = createStore<CastState>(() => ({
    targets: [],
    discoveryStatus: 'idle',
    activeTargetId: null,
    connectingTargetId: null,
    volume: null,
  }));
  const failures = createEventEmitter<CastError>();
  const discovery = createRendererDiscovery({
    adapters,
    updateState: store.setState,
    getActiveTargetId: () => store.getState().activeTargetId,
  });
  let activeCast: { output: RendererOutput; volumeControl: VolumeControl } | null = null;
  let selectionController = new AbortController();
  let pendingRelease: Promise<unknown> = Promise.resolve();

  function releaseActiveCast(): void {
    if (activeCast) {
      activeCast.volumeControl.dispose();
      pendingRelease = activeCast.output.dispose();
      activeCast = null;
      store.setState({ activeTargetId: null, volume: null });
    }
  }

  function handleFailure(error: CastError): void {
    if (error.reason !== 'seekUnsupported') {
      playback.setOutput(null);
    }
    failures.emit(error);
  }

  async function prepareRenderer(targetId: string): Promise<Renderer> {
    const description = discovery.getDescription(targetId);
    if (!description) {
      throw new CastError('rendererUnreachable', `No renderer has targetId ${targetId}`);
    }
    const renderer = await connectRenderer(adapters.fetch, description);
    const { currentTrack } = playback.store.getState();
    if (currentTrack) {
      // This rejects for a track that cannot be cast, while the current output still plays it.
      await resolveRendererStreams(session, renderer, currentTrack, adapters.generateId);
    }
    // The previous cast's Stop must not reach the same renderer after the new Play.
    await pendingRelease;
    return renderer;
  }

  async function activateRenderer(targetId: string, renderer: Renderer): Promise<void> {
    const output = createRendererOutput({ session, adapters, renderer, onFailure: handleFailure });
    const volumeControl = createVolumeControl(renderer, (volume) => store.setState({ volume }));
    playback.setOutput(output);
    releaseActiveCast();
    activeCast = { output, volumeControl };
    store.setState({ activeTargetId: targetId, connectingTargetId: null });
    await volumeControl.refreshVolume();
  }

  async function selectTarget(targetId: string | null): Promise<void> {
    selectionController.abort();
    selectionController = new AbortController();
    const { signal } = selectionController;
    if (targetId === null) {
      playback.setOutput(null);
    }
    if (targetId === null || targetId === store.getState().activeTargetId) {
      store.setState({ connectingTargetId: null });
      return;
    }
    store.setState({ connectingTargetId: targetId });
    try {
      const renderer = await prepareRenderer(targetId);
      signal.throwIfAborted();
      await activateRenderer(targetId, renderer);
    } catch (error) {
      if (!signal.aborted) {
        store.setState({ connectingTargetId: null });
        throw error;
      }
    }
  }

  const unsubscribeFromPlayback = playback.store.subscribe(({ isOutputRemote }) => {
    if (!isOutputRemote) {
      releaseActiveCast();
    }
  });

  return {
    store,
    failures,
    selectTarget,
    startDiscovery() {
      // The renderer's own controls can have changed the volume since the picker was last open.
      activeCast?.volumeControl.refreshVolume().catch(adapters.logError);
      return discovery.startDiscovery();
    },
    setVolume(volume) {
      activeCast?.volumeControl.setVolume(volume).catch(adapters.logError);
    },
    async dispose() {
      selectionController.abort();
      unsubscribeFromPlayback();
      discovery.dispose();
      releaseActiveCast();
      await pendingRelease;
    },
  };
}
