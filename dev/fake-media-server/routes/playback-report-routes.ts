import type { UserData } from '../../../app/src/media-server/server-item';
import { type FakeRequest, getJsonBody } from '../http/fake-request';
import { type FakeResponse, NO_CONTENT, RequestError } from '../http/fake-response';
import { authenticateUser, type Routes } from '../http/route';
import type { FakeItem } from '../state/fake-item';
import type { FakeServerState, SessionReport } from '../state/fake-server-state';
import { TICKS_PER_MS } from './serialize-item';

interface ReportBody {
  ItemId: string;
  PlaySessionId: string;
  PositionTicks: number | null;
  IsPaused: boolean;
  PlayMethod: string;
}

const SHORT_TRACK_DURATION_MS = 5 * 60_000;

export function createPlaybackReportRoutes(state: FakeServerState): Routes {
  function parseReport(request: FakeRequest, type: SessionReport['type']): SessionReport {
    const user = authenticateUser(state, request);
    const {
      ItemId = '',
      PlaySessionId,
      PositionTicks = null,
      IsPaused = false,
      PlayMethod,
    } = getJsonBody<ReportBody>(request);
    if (PositionTicks !== null && !Number.isInteger(PositionTicks)) {
      throw new RequestError(400, `PositionTicks ${PositionTicks} is not an integer`);
    }
    if (state.kind === 'emby' && type !== 'stop' && !PlaySessionId) {
      throw new RequestError(400, 'PlaySessionId is required');
    }
    return {
      type,
      userId: user.id,
      itemId: ItemId,
      playSessionId: PlaySessionId ?? null,
      positionMs: PositionTicks === null ? null : PositionTicks / TICKS_PER_MS,
      isPaused: IsPaused,
      playMethod: PlayMethod ?? null,
    };
  }

  function getUserDataChanges({ type, userId, positionMs }: SessionReport, track: FakeItem): Partial<UserData> {
    const lastPlayedAtMs = state.clock.getNowMs();
    if (type === 'start' || (type === 'stop' && positionMs === null)) {
      return { playCount: state.getUserData(track.id, userId).playCount + 1, lastPlayedAtMs };
    }
    // Jellyfin also marks and dates a track from its position, without counting a play.
    const durationMs = track.durationMs ?? 0;
    const playedFraction = durationMs < SHORT_TRACK_DURATION_MS ? 0.05 : 0.9;
    const isPlayed = state.kind === 'jellyfin' && positionMs !== null && positionMs >= durationMs * playedFraction;
    return isPlayed ? { isPlayed, lastPlayedAtMs } : {};
  }

  function receiveReport(request: FakeRequest, type: SessionReport['type']): FakeResponse {
    const report = parseReport(request, type);
    state.sessionReports.push(report);
    const track = state.findItem(report.itemId);
    if (track) {
      state.setUserData(track.id, getUserDataChanges(report, track), report.userId);
    }
    if (type === 'stop' && report.playSessionId !== null) {
      state.activeTranscodes.delete(report.playSessionId);
    }
    return NO_CONTENT;
  }

  return {
    'POST /Sessions/Playing': (request) => receiveReport(request, 'start'),
    'POST /Sessions/Playing/Progress': (request) => receiveReport(request, 'progress'),
    'POST /Sessions/Playing/Stopped': (request) => receiveReport(request, 'stop'),
  };
}
