import type { PlaybackReport, PlaybackReportApi } from './media-server-api';
import { TICKS_PER_MS } from './parse-item';
import type { GetCallContext } from './server-kind-api';

export function createPlaybackReportApi(getCallContext: GetCallContext): PlaybackReportApi {
  async function sendReport(path: string, report: PlaybackReport): Promise<void> {
    const { kindApi, sendRequest } = await getCallContext();
    // NaN would be sent as null, and Jellyfin counts a stop without a position as another play.
    const positionMs = Number.isFinite(report.positionMs) ? Math.max(Math.round(report.positionMs), 0) : 0;
    const body = {
      ItemId: report.trackId,
      MediaSourceId: kindApi.getMediaSourceId(report.trackId),
      PlaySessionId: report.playSessionId,
      PositionTicks: positionMs * TICKS_PER_MS,
      IsPaused: report.isPaused,
      CanSeek: true,
      PlayMethod: report.isTranscoded ? 'Transcode' : 'DirectPlay',
    };
    await sendRequest({ method: 'POST', path, body });
  }

  return {
    reportPlaybackStart: (report) => sendReport('/Sessions/Playing', report),
    reportPlaybackProgress: (report) => sendReport('/Sessions/Playing/Progress', report),
    reportPlaybackStop: (report) => sendReport('/Sessions/Playing/Stopped', report),
  };
}
