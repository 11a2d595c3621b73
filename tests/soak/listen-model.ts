import { TRACK_DURATION_MS } from './soak-network';
import type { ReportViolation } from './violations';

const PLAYED_THRESHOLD_MS = TRACK_DURATION_MS / 2;
/** A renderer is polled every second, and can report whole seconds. */
const TOLERANCE_MS = 3000;

export interface AudibleTrack {
  title: string;
  positionMs: number;
}

export type ListenModel = ReturnType<typeof createListenModel>;

/** Derives the expected play counts from what is audible, and reports audio that jumps without a command. */
export function createListenModel(reportViolation: ReportViolation) {
  /** A play is optional when it ended at its threshold, or when a kill preceded its only chance to be stored. */
  const plays: { title: string; isOptional: boolean }[] = [];
  let storedPlayCount = 0;
  let listenCount = 0;
  let listen: (AudibleTrack & { listenedMs: number }) | null = null;

  function endListen(): void {
    if (listen && listen.listenedMs >= PLAYED_THRESHOLD_MS - TOLERANCE_MS) {
      plays.push({ title: listen.title, isOptional: listen.listenedMs < PLAYED_THRESHOLD_MS + TOLERANCE_MS });
    }
    listen = null;
  }

  /** `canFollow` tells whether a track may follow the current one. */
  function recordAudio(audio: AudibleTrack, canFollow: (title: string) => boolean): void {
    if (listen?.title === audio.title && Math.abs(audio.positionMs - listen.positionMs) <= TOLERANCE_MS) {
      listen = { ...audio, listenedMs: listen.listenedMs + audio.positionMs - listen.positionMs };
      return;
    }
    if (listen) {
      const isAtBoundary = listen.positionMs >= TRACK_DURATION_MS - TOLERANCE_MS && audio.positionMs <= TOLERANCE_MS;
      if (!isAtBoundary || !canFollow(audio.title)) {
        reportViolation('skippedTrack', `${JSON.stringify(audio)} followed ${JSON.stringify(listen)}`);
      }
    }
    endListen();
    listen = { ...audio, listenedMs: 0 };
    listenCount += 1;
  }

  return {
    recordAudio,
    /** Call it when a command or a kill replaces the current track. */
    endListen,
    getTitle: () => listen?.title,
    recordSeek(positionMs: number) {
      listen &&= { ...listen, positionMs };
    },
    markPlaysStored() {
      storedPlayCount = plays.length;
    },
    markUnstoredPlaysOptional() {
      plays.slice(storedPlayCount).forEach((play) => (play.isOptional = true));
    },
    checkPlayCount(title: string, playCount: number) {
      const trackPlays = plays.filter((play) => play.title === title);
      const minCount = trackPlays.filter((play) => !play.isOptional).length;
      if (playCount < minCount || playCount > trackPlays.length) {
        const message = `${title} has playCount ${playCount}, expected ${minCount} to ${trackPlays.length}`;
        reportViolation('wrongReport', message);
      }
    },
    getCounts: () => ({
      listenCount,
      requiredPlayCount: plays.filter((play) => !play.isOptional).length,
      optionalPlayCount: plays.filter((play) => play.isOptional).length,
    }),
  };
}
