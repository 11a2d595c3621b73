import type { Clock } from '../../adapters/clock';
import { HttpError } from '../../media-server/media-server-errors';
import type { UserData } from '../../media-server/server-item';
import type { ServerSession } from '../servers/server-session';
import { type ListenPayload, type ListenReport, updateListenPayload } from './pending-reports';
import { canUndoStart } from './play-count-rules';

/**
 * Makes the server count an ended listen once if it reached the threshold, and otherwise not at all. It can be repeated
 * after any failure. Returns the track's resulting user data, or `null` when the count was already right.
 */
export async function sendListenReport(
  { api, database }: ServerSession,
  clock: Clock,
  { id: reportId, itemId: trackId, payload }: ListenReport,
): Promise<UserData | null> {
  function storeChanges(changes: Partial<ListenPayload>): Promise<void> {
    return database.runTransaction([], (transaction) => updateListenPayload(transaction, reportId, changes));
  }

  /** Jellyfin would stop an abandoned session at its last position, which dates the track. Position 0 does not. */
  async function closePlaySession(playSessionId: string): Promise<void> {
    try {
      await api.reportPlaybackStop({ trackId, playSessionId, positionMs: 0, isPaused: false, isTranscoded: false });
    } catch (error) {
      // A refused stop report must not block the play count.
      if (!(error instanceof HttpError)) {
        throw error;
      }
    }
    await storeChanges({ openPlaySessionId: null });
  }

  async function addPlay(): Promise<UserData> {
    const earlierBaseline = payload.increment?.baseline;
    const current = await api.fetchUserData(trackId);
    if (earlierBaseline && current.playCount > earlierBaseline.playCount) {
      return correctPlay(earlierBaseline, current);
    }
    // An earlier attempt can have moved the date backwards without counting.
    const baseline = {
      ...current,
      lastPlayedAtMs: Math.max(getLastPlayedAtMs(current), getLastPlayedAtMs(earlierBaseline)),
    };
    await storeChanges({ increment: { baseline, sentAtMs: clock.getNowMs() } });
    return correctPlay(baseline, await api.markPlayed(trackId, payload.startedAtMs));
  }

  /** `markPlayed` overwrites a newer date, and Emby may not count it. */
  async function correctPlay(baseline: UserData, current: UserData): Promise<UserData> {
    if (current.playCount > baseline.playCount && getLastPlayedAtMs(current) >= getLastPlayedAtMs(baseline)) {
      return current;
    }
    const corrected = {
      isFavorite: current.isFavorite,
      isPlayed: true,
      playCount: Math.max(current.playCount, baseline.playCount + 1),
      lastPlayedAtMs: Math.max(getLastPlayedAtMs(baseline), payload.startedAtMs),
    };
    await api.updateUserData(trackId, corrected);
    return corrected;
  }

  async function undoStart(baseline: UserData): Promise<UserData> {
    const current = await api.fetchUserData(trackId);
    if (!canUndoStart(payload, current, clock.getNowMs())) {
      return current;
    }
    await storeChanges({ undoneUserData: current });
    const restored = { ...baseline, isFavorite: current.isFavorite };
    const wasNeverPlayed = baseline.playCount === 0 && !baseline.isPlayed && baseline.lastPlayedAtMs === null;
    if (wasNeverPlayed) {
      await api.clearUserData(trackId);
    } else {
      await api.updateUserData(trackId, restored);
    }
    return restored;
  }

  if (payload.openPlaySessionId) {
    await closePlaySession(payload.openPlaySessionId);
  }
  if (payload.isCounted) {
    return payload.isStartConfirmed ? null : addPlay();
  }
  return payload.increment ? undoStart(payload.increment.baseline) : null;
}

function getLastPlayedAtMs(userData: UserData | undefined): number {
  return userData?.lastPlayedAtMs ?? 0;
}
