import { isOnline } from '../../connectivity/online-status';
import type { OutputEvent, SkipReason } from '../../playback/playback-output';
import type { CastError } from '../cast-error';
import type { RendererContext } from './renderer-context';

/** Decides whether a track that did not start is skipped, or ends casting because every track would fail alike. */
export interface StartFailurePolicy {
  recordStart: () => void;
  handleFailure: (listenId: string, error: CastError) => void;
}

export function createStartFailurePolicy(
  { session, onFailure }: RendererContext,
  emitEvent: (event: OutputEvent) => void,
): StartFailurePolicy {
  let hasStartedAnyTrack = false;
  let hasFetchedPreviousTrack = false;

  function getSkipReason({ reason }: CastError): SkipReason | null {
    switch (reason) {
      case 'trackGone':
        return 'gone';
      case 'offlineOnly':
        return isOnline(session.connection) ? 'notCastable' : null;
      case 'unsupportedFormat':
        return hasStartedAnyTrack ? 'unplayable' : null;
      case 'httpsOnly':
      case 'serverUnreachableFromRenderer':
        // A corrupt file looks the same, and is the likelier cause directly after a track that played.
        return hasFetchedPreviousTrack ? 'unplayable' : null;
      default:
        return null;
    }
  }

  return {
    recordStart() {
      hasStartedAnyTrack = true;
      hasFetchedPreviousTrack = true;
    },
    handleFailure(listenId, error) {
      const skipReason = getSkipReason(error);
      if (error.reason === 'httpsOnly' || error.reason === 'serverUnreachableFromRenderer') {
        hasFetchedPreviousTrack = false;
      }
      if (skipReason) {
        emitEvent({ type: 'failed', listenId, reason: skipReason });
        return;
      }
      // A failed transfer continues on the phone. Later on, the user no longer expects sound from it.
      if (hasStartedAnyTrack) {
        emitEvent({ type: 'interruption', playWhenReady: false });
      }
      onFailure(error);
    },
  };
}
