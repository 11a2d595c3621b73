import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { getServerDatabaseName } from '../../app/src/database/server-database';
import type { PlaybackNotice, PlaybackService } from '../../app/src/features/playback/playback-service';
import { getQueueItem } from '../../app/src/features/playback/queue/queue';
import type { AudibleTrack } from './listen-model';
import { getActiveFakeServer, type SoakContext } from './soak-context';
import { FAULT_NAMES, type FaultSchedule } from './soak-faults';

/** The time that the app gets after a fault to notice its end, and to store what a full disk refused. */
const RECOVERY_INTERVAL_MS = 35_000;
/** The position is stored every 5 s, and a kill can interrupt that write. */
const MAX_POSITION_LOSS_MS = 7000;

const CONNECTION_FAULT_NAMES = FAULT_NAMES.filter((name) => name !== 'fillDisk');

/** Compares what is audible, once a second, with what the queue and the faults allow. */
export function createPlaybackObserver(context: SoakContext, faults: FaultSchedule) {
  const { getElapsedMs, listens, phone, reportViolation } = context;
  const audibleSecondsByMode: Record<string, number> = {};
  let observedPlayback: PlaybackService | null = null;
  /** The track that followed the audible one in the queue. */
  let nextTrackRowId: number | undefined;
  let lastAudibleTitle: string | undefined;
  let serverFailedAtMs = -Infinity;
  let silentSinceMs = 0;
  let idlePosition = getPosition();

  function getPlayback(): PlaybackService {
    return phone.getApp().getActiveServer().playback;
  }

  function getPosition() {
    const { store, progressStore } = getPlayback();
    return { trackRowId: store.getState().currentItem?.trackRowId, positionMs: progressStore.getState().positionMs };
  }

  /** Uses its own connection, because a kill can interrupt any statement on the app's. */
  function queryTitle(rowId: number): unknown {
    const { adapters, getActiveServer } = phone.getApp();
    const fileName = getServerDatabaseName(getActiveServer().session.serverId);
    const connection = new DatabaseSync(path.join(adapters.storage.directory, fileName), { readOnly: true });
    const row = connection.prepare('select name from items where rowId = ?').get(rowId);
    connection.close();
    return row?.name;
  }

  /** Without its server, playback passes over the tracks that are not downloaded. */
  function canFollow(title: string): boolean {
    const isDownloaded = getPlayback().store.getState().currentTrack?.downloadState === 'done';
    const wasOffline = getElapsedMs() - serverFailedAtMs <= RECOVERY_INTERVAL_MS;
    return nextTrackRowId === undefined || queryTitle(nextTrackRowId) === title || (wasOffline && isDownloaded);
  }

  function checkNotice(notice: PlaybackNotice): void {
    if (notice.type === 'trackSkipped') {
      reportViolation('skippedTrack', `${notice.track?.name} was skipped as ${notice.reason}`);
    }
  }

  function checkSilence(isAudible: boolean): void {
    const { playWhenReady, status } = getPlayback().store.getState();
    if (isAudible || !playWhenReady) {
      silentSinceMs = getElapsedMs();
    } else if (getElapsedMs() - Math.max(silentSinceMs, serverFailedAtMs) > RECOVERY_INTERVAL_MS) {
      reportViolation('stuckWork', `Playback is silent with status ${status}`);
      silentSinceMs = getElapsedMs();
    }
  }

  return {
    audibleSecondsByMode,

    /** Call it while the app is idle, before time advances. */
    recordQueue() {
      const playback = getPlayback();
      if (playback !== observedPlayback) {
        observedPlayback = playback;
        playback.notices.subscribe(checkNotice);
      }
      const { currentTrack, queue } = playback.store.getState();
      if (currentTrack?.name === lastAudibleTitle) {
        nextTrackRowId = getQueueItem(queue, queue.currentIndex + 1)?.trackRowId;
      }
      idlePosition = getPosition();
    },

    /** Call it after time has advanced by a second. */
    recordAudio(audio: AudibleTrack | null) {
      const { status, stream } = getPlayback().store.getState();
      const isSignedOut = getActiveFakeServer(context).state.getSessions().length === 0;
      if (isSignedOut || faults.hasRecentFault(CONNECTION_FAULT_NAMES)) {
        serverFailedAtMs = getElapsedMs();
      }
      if (audio) {
        const mode = stream?.mode ?? 'unknown';
        audibleSecondsByMode[mode] = (audibleSecondsByMode[mode] ?? 0) + 1;
        lastAudibleTitle = audio.title;
        listens.recordAudio(audio, canFollow);
      } else if (status === 'ended') {
        listens.endListen();
      }
      if (!faults.hasRecentFault(['fillDisk'], RECOVERY_INTERVAL_MS)) {
        listens.markPlaysStored();
      }
      checkSilence(audio !== null);
    },

    /** The relaunched app must be where it was at the kill, or where it was before the work that the kill interrupted. */
    async checkRelaunch(relaunchApp: () => Promise<void>) {
      const allowedPositions = [idlePosition, getPosition()];
      const killedServer = getActiveFakeServer(context);
      listens.endListen();
      await relaunchApp();
      const restored = getPosition();
      const isRestored = allowedPositions.some(
        ({ trackRowId, positionMs }) =>
          trackRowId === restored.trackRowId && Math.abs(positionMs - restored.positionMs) <= MAX_POSITION_LOSS_MS,
      );
      if (faults.hasRecentFault(['fillDisk'], RECOVERY_INTERVAL_MS)) {
        listens.markUnstoredPlaysOptional();
      } else if (!isRestored && getActiveFakeServer(context) === killedServer) {
        reportViolation(
          'skippedTrack',
          `Restored ${JSON.stringify(restored)} after ${JSON.stringify(allowedPositions)}`,
        );
      }
    },
  };
}
