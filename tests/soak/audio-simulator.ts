import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { EngineTrack } from '../../app/src/adapters/audio-engine';
import type { FakeEngineFailure } from '../support/fake-audio-engine';
import { checkAudioFile } from './final-audit';
import type { AudibleTrack } from './listen-model';
import type { PrivacyAudit } from './privacy-audit';
import type { SoakContext } from './soak-context';
import { type FaultSchedule, NETWORK_FAULT_NAMES } from './soak-faults';
import { TRACK_DURATION_MS } from './soak-network';

/** How long a stream plays on after its source has failed. */
const BUFFER_DURATION_MS = 20_000;
const STALL_INTERVAL_MS = 15_000;

/** Drives the fake audio engine as the active faults would drive a real one. */
export function createAudioSimulator(context: SoakContext, faults: FaultSchedule, privacyAudit: PrivacyAudit) {
  const { network, phone } = context;
  let bufferedMs = BUFFER_DURATION_MS;

  function getSourceFailure({ source, metadata }: EngineTrack): FakeEngineFailure | null {
    if (metadata.artwork?.url.startsWith('http')) {
      privacyAudit.checkRequest(metadata.artwork);
    }
    if (source.kind === 'file') {
      return existsSync(fileURLToPath(source.url)) ? null : 'unknown';
    }
    privacyAudit.checkRequest(source);
    const accessToken = /Token="(\w+)"/.exec(source.headers.Authorization ?? '')?.[1] ?? '';
    const isAuthorized = network.findServer(source.url)?.state.findUserByToken(accessToken) !== undefined;
    return faults.getStreamFailure(source.url) ?? (isAuthorized ? null : 401);
  }

  function openTrack(track: EngineTrack): FakeEngineFailure | null {
    const failure = getSourceFailure(track);
    if (track.source.kind === 'file' && !failure) {
      checkAudioFile(context, fileURLToPath(track.source.url));
    }
    return failure;
  }

  function finishTrack(): void {
    const engine = phone.getApp().adapters.audioEngine;
    const nextFailure = engine.nextTrack && openTrack(engine.nextTrack);
    if (nextFailure) {
      engine.failNextTrack(nextFailure);
    }
    engine.finishTrack();
  }

  return {
    /** Call it after each launch. */
    attachEngine() {
      phone.getApp().adapters.audioEngine.getLoadResult = (track) => openTrack(track) ?? 'ready';
    },

    playAudio(durationMs: number) {
      const engine = phone.getApp().adapters.audioEngine;
      if (!engine.currentTrack || engine.getPlayingTitle() === null) {
        return;
      }
      // An open file stays readable after its deletion.
      const isStream = engine.currentTrack.source.kind !== 'file';
      const failure = isStream ? getSourceFailure(engine.currentTrack) : null;
      bufferedMs = failure ? bufferedMs - durationMs : BUFFER_DURATION_MS;
      if (failure && bufferedMs < 0) {
        engine.failTrack(failure);
      } else if (engine.positionMs + durationMs >= TRACK_DURATION_MS) {
        finishTrack();
      } else if (
        isStream &&
        faults.hasRecentFault(['failSomeRequests']) &&
        context.getElapsedMs() % STALL_INTERVAL_MS === 0
      ) {
        engine.stallTrack();
      } else {
        engine.advancePosition(durationMs);
      }
    },

    /** Returns what the user hears. A renderer is heard only at home, and only while the app controls it. */
    getAudibleTrack(): AudibleTrack | null {
      const { adapters, getActiveServer } = phone.getApp();
      const { currentTrack, isOutputRemote, status } = getActiveServer().playback.store.getState();
      if (!isOutputRemote) {
        const title = adapters.audioEngine.getPlayingTitle();
        return title === null ? null : { title, positionMs: adapters.audioEngine.positionMs };
      }
      const { media, playingTitle: title, positionMs: streamPositionMs } = network.renderer.getState();
      // A transcode can begin in the middle of its track.
      const positionMs = (media?.offsetMs ?? 0) + streamPositionMs;
      // Until the poll after a handover, a queue edit can still replace the track that the renderer has begun.
      const isConfirmed = status === 'playing' && title === currentTrack?.name;
      return isConfirmed && !faults.hasRecentFault(NETWORK_FAULT_NAMES) ? { title, positionMs } : null;
    },
  };
}
