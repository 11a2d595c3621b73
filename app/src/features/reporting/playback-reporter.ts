import type { Adapters } from '../../adapters/adapters';
import type { PlaybackReport } from '../../media-server/media-server-api';
import { subscribeToOnlineTransition } from '../connectivity/online-status';
import type { ListenEvent, PlaybackService } from '../playback/playback-service';
import type { ServerSession } from '../servers/server-session';
import type { LiveListen } from './live-listen';
import { getPlayedThresholdMs } from './play-count-rules';
import type { ReportQueue } from './report-queue';

/** Measured in audio heard, because a background timer can be late. */
const PROGRESS_INTERVAL_MS = 10_000;

export interface PlaybackReporter {
  /** Resolves once the last listen is stored. The report queue goes on sending it. */
  dispose: () => Promise<void>;
}

interface PlaybackReporterOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'logError'>;
  reportQueue: ReportQueue;
  playback: Pick<PlaybackService, 'listenEvents'>;
}

interface ListenState {
  liveListen: LiveListen;
  lastEvent: ListenEvent;
  reportedListenedMs: number;
  isCounted: boolean;
}

/** Reports each listen of `playback`. Playback never waits for it. */
export function startPlaybackReporting(options: PlaybackReporterOptions): PlaybackReporter {
  const { session, adapters, reportQueue, playback } = options;
  const listens = new Map<string, ListenState>();
  let lastPlayWrite = Promise.resolve();

  function reportState(listen: ListenState): void {
    listen.reportedListenedMs = listen.lastEvent.listenedMs;
    listen.liveListen.reportState(toPlaybackReport(listen.lastEvent));
  }

  function reportStop({ liveListen, lastEvent }: ListenState): void {
    listens.delete(lastEvent.listenId);
    liveListen.reportStop(toPlaybackReport(lastEvent));
  }

  function handleEvent(event: ListenEvent): void {
    if (event.type === 'start') {
      const liveListen = reportQueue.beginListen(event.track.id);
      listens.set(event.listenId, { liveListen, lastEvent: event, reportedListenedMs: 0, isCounted: false });
    }
    const listen = listens.get(event.listenId);
    if (!listen) {
      return;
    }
    listen.lastEvent = event;
    if (!listen.isCounted && event.listenedMs >= getPlayedThresholdMs(event.track.durationMs)) {
      listen.isCounted = true;
      lastPlayWrite = listen.liveListen.countPlay().catch(adapters.logError);
    }
    if (event.type === 'stop') {
      reportStop(listen);
    } else if (event.type !== 'progress' || event.listenedMs - listen.reportedListenedMs >= PROGRESS_INTERVAL_MS) {
      reportState(listen);
    }
  }

  const subscriptions = [
    playback.listenEvents.subscribe(handleEvent),
    subscribeToOnlineTransition(session.connection, () => {
      // A start report would give a listen that was paused long ago today's date.
      [...listens.values()].filter((listen) => !listen.lastEvent.isPaused).forEach(reportState);
    }),
  ];

  return {
    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      listens.forEach(reportStop);
      await lastPlayWrite;
    },
  };
}

function toPlaybackReport({ track, stream, positionMs, isPaused }: ListenEvent): PlaybackReport {
  const isTranscoded = stream.mode === 'hls' || stream.bitrateKbps !== null;
  return { trackId: track.id, playSessionId: stream.playSessionId, positionMs, isPaused, isTranscoded };
}
