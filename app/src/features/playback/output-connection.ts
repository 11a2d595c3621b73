import type { LibraryItem } from '../../database/library-item';
import { createListen, type Listen } from './listen';
import { createNextTrackPreloader } from './next-track-preloader';
import type { PlaybackContext } from './playback-context';
import type {
  OutputEvent,
  OutputState,
  OutputTrack,
  OutputTrackEvent,
  PlaybackOutput,
  SkipReason,
} from './playback-output';

/** Runs the current listen on the selected output, and copies that output's events to the stores. */
export interface OutputConnection {
  /** True while the output holds the current listen's track. */
  isLoaded: () => boolean;
  /** Plays `track` from the stored position. It continues the current listen, or begins one if there is none. */
  playTrack: (track: LibraryItem) => void;
  /** Begins the listen of the preloaded track that the output has moved on to. */
  acceptTransition: (nextTrack: OutputTrack) => void;
  /** Audio continues until `playTrack` or `unloadTracks`, but its events are ignored. */
  endListen: () => void;
  /** Empties the output and keeps the listen. */
  unloadTracks: () => void;
  setPlayWhenReady: (playWhenReady: boolean) => void;
  seekToPosition: (positionMs: number) => void;
  getOutput: () => PlaybackOutput;
  /** Empties the previous output and keeps the listen. */
  selectOutput: (output: PlaybackOutput) => void;
}

export interface OutputHandlers {
  /** `nextTrack` is the preloaded track if the output already plays it. */
  onTrackEnded: (nextTrack: OutputTrack | null) => void;
  onTrackFailed: (reason: SkipReason) => void;
  onOutputLost: () => void;
}

export function createOutputConnection(
  context: PlaybackContext,
  initialOutput: PlaybackOutput,
  handlers: OutputHandlers,
): OutputConnection {
  const { adapters, progressStore, store, updateState } = context;
  const preloader = createNextTrackPreloader(context);
  let output = initialOutput;
  let unsubscribeFromOutput = output.subscribe(handleOutputEvent);
  /** `null` while the output does not hold the current listen's track. */
  let outputState: OutputState | null = null;
  let listen: Listen | null = null;

  function beginListen(outputTrack: OutputTrack): Listen {
    const startPositionMs = progressStore.getState().positionMs;
    return createListen({ ...outputTrack, startPositionMs, clock: adapters.clock, emitEvent: context.emitListenEvent });
  }

  function updateStatus(playWhenReady: boolean): void {
    if (!playWhenReady) {
      updateState({ status: 'paused' });
      listen?.recordPause();
    } else if (outputState === 'ready') {
      updateState({ status: 'playing' });
      listen?.recordPlaying();
    } else {
      updateState({ status: outputState ?? 'buffering' });
    }
  }

  function handleOutputEvent(event: OutputEvent): void {
    if (event.type === 'lost') {
      handlers.onOutputLost();
    } else if (event.type === 'interruption') {
      // Headphones can be unplugged between two tracks, while nothing is loaded.
      if (outputState !== null || store.getState().playWhenReady) {
        updateStatus(event.playWhenReady);
      }
    } else if (outputState !== null && event.listenId === listen?.listenId) {
      handleTrackEvent(event, listen);
    }
  }

  function handleTrackEvent(event: OutputTrackEvent, currentListen: Listen): void {
    switch (event.type) {
      case 'state':
        outputState = event.state;
        updateStatus(store.getState().playWhenReady);
        break;
      case 'stream':
        updateState({ stream: event.stream });
        if (event.stream) {
          currentListen.recordStream(event.stream);
        }
        break;
      case 'progress':
        progressStore.setState({
          positionMs: event.positionMs,
          bufferedPositionMs: event.bufferedPositionMs,
          durationMs: event.durationMs ?? currentListen.track.durationMs,
        });
        currentListen.recordProgress(event.positionMs);
        break;
      case 'catchUp':
        currentListen.recordCatchUp(event.positionMs);
        break;
      case 'ended': {
        const preloadedTrack = preloader.getPreloadedTrack();
        currentListen.recordProgress(event.positionMs);
        handlers.onTrackEnded(preloadedTrack?.listenId === event.nextListenId ? preloadedTrack : null);
        break;
      }
      case 'failed':
        handlers.onTrackFailed(event.reason);
    }
  }

  function setLoaded(isLoaded: boolean): void {
    outputState = isLoaded ? 'buffering' : null;
    preloader.setOutput(isLoaded ? output : null);
  }

  function unloadTracks(): void {
    setLoaded(false);
    // The store changes first, so that the media session takes over the notification before the engine drops it.
    updateState({ stream: null });
    output.unloadTracks();
  }

  context.addDisposer(() => unsubscribeFromOutput());

  return {
    isLoaded: () => outputState !== null,
    playTrack(track) {
      listen ??= beginListen({ listenId: adapters.generateId(), track });
      setLoaded(true);
      output.loadTrack({ listenId: listen.listenId, track }, progressStore.getState().positionMs, true);
    },
    acceptTransition(nextTrack) {
      listen = beginListen(nextTrack);
      setLoaded(true);
    },
    endListen() {
      listen?.recordStop();
      listen = null;
      setLoaded(false);
    },
    unloadTracks,
    setPlayWhenReady(playWhenReady) {
      output.setPlayWhenReady(playWhenReady);
      updateStatus(playWhenReady);
    },
    seekToPosition(positionMs) {
      progressStore.setState({ positionMs });
      listen?.recordSeek(positionMs);
      if (outputState !== null) {
        output.seekToPosition(positionMs);
      }
    },
    getOutput: () => output,
    selectOutput(newOutput) {
      unloadTracks();
      unsubscribeFromOutput();
      output = newOutput;
      unsubscribeFromOutput = output.subscribe(handleOutputEvent);
    },
  };
}
