import type { FakeMedia } from './fake-media';
import type { FakeRendererSettings } from './fake-renderer-settings';
import { UpnpFault } from './upnp-fault';

/** The time from Play to audible playback. A seek during it is ignored or refused. */
const PREROLL_MS = 300;
/** How long before a handover gmediarender reports the next URI. */
const EARLY_URI_CHANGE_MS = 1200;

export interface FakeTransportState {
  transportState: 'NO_MEDIA_PRESENT' | 'STOPPED' | 'TRANSITIONING' | 'PLAYING' | 'PAUSED_PLAYBACK';
  media: FakeMedia | null;
  nextMedia: FakeMedia | null;
  /** The title of the track that would be audible, or `null` during silence. */
  playingTitle: string | null;
  /** The URI that GetPositionInfo returns. */
  reportedUri: string;
  positionMs: number;
}

export interface FakeTransport {
  getState: () => FakeTransportState;
  setMedia: (media: FakeMedia) => void;
  setNextMedia: (media: FakeMedia | null) => void;
  startPlayback: () => void;
  pausePlayback: () => void;
  stopPlayback: () => void;
  seekToPosition: (positionMs: number) => void;
}

/** The AVTransport state machine. It has no timers: each call first applies the time that has passed. */
export function createFakeTransport(settings: FakeRendererSettings): FakeTransport {
  const isRygel = settings.profile === 'rygel';
  let mode: 'STOPPED' | 'PLAYING' | 'PAUSED_PLAYBACK' = 'STOPPED';
  let media: FakeMedia | null = null;
  let nextMedia: FakeMedia | null = null;
  /** Negative during the preroll. */
  let positionMs = 0;
  let updatedAtMs = settings.clock.getNowMs();

  function getDurationMs(): number {
    return settings.trackDurationMs - (media?.offsetMs ?? 0);
  }

  function applyElapsedTime(): void {
    const nowMs = settings.clock.getNowMs();
    if (mode === 'PLAYING' && media?.isReadable) {
      positionMs += nowMs - updatedAtMs;
    }
    updatedAtMs = nowMs;
    if (mode === 'PLAYING' && positionMs >= getDurationMs() && nextMedia) {
      positionMs = nextMedia.isReadable ? positionMs - getDurationMs() : -PREROLL_MS;
      media = nextMedia;
      nextMedia = null;
    }
    if (mode === 'PLAYING' && positionMs >= getDurationMs()) {
      mode = 'STOPPED';
      positionMs = isRygel ? 0 : getDurationMs();
      media = isRygel ? media : null;
    }
  }

  function getTransportState(): FakeTransportState['transportState'] {
    if (isRygel && !media) {
      return 'NO_MEDIA_PRESENT';
    }
    return isRygel && mode === 'PLAYING' && positionMs < 0 ? 'TRANSITIONING' : mode;
  }

  function getReportedUri(): string {
    const isFinishing = mode !== 'STOPPED' && positionMs >= getDurationMs() - EARLY_URI_CHANGE_MS;
    const reportedMedia = !isRygel && isFinishing && nextMedia ? nextMedia : media;
    return reportedMedia?.uri ?? '';
  }

  function createTransitionFault(): UpnpFault {
    return new UpnpFault(isRygel ? 701 : 501, `Transition not available in state ${getTransportState()}`);
  }

  return {
    getState() {
      applyElapsedTime();
      return {
        transportState: getTransportState(),
        media,
        nextMedia,
        playingTitle: media && mode === 'PLAYING' && positionMs >= 0 ? media.title : null,
        reportedUri: getReportedUri(),
        positionMs: Math.max(positionMs, 0),
      };
    },
    setMedia(newMedia) {
      applyElapsedTime();
      media = newMedia;
      positionMs = -PREROLL_MS;
    },
    setNextMedia(newMedia) {
      applyElapsedTime();
      nextMedia = newMedia;
    },
    startPlayback() {
      applyElapsedTime();
      if (!media || (isRygel && mode === 'PLAYING')) {
        throw createTransitionFault();
      }
      positionMs = mode === 'STOPPED' ? -PREROLL_MS : positionMs;
      mode = 'PLAYING';
    },
    pausePlayback() {
      applyElapsedTime();
      if (mode === 'STOPPED') {
        throw createTransitionFault();
      }
      mode = 'PAUSED_PLAYBACK';
    },
    stopPlayback() {
      applyElapsedTime();
      mode = 'STOPPED';
      positionMs = 0;
    },
    seekToPosition(targetMs) {
      applyElapsedTime();
      if (mode !== 'STOPPED' && positionMs >= 0) {
        positionMs = targetMs;
      } else if (isRygel) {
        throw new UpnpFault(711, 'Illegal seek target');
      }
    },
  };
}
