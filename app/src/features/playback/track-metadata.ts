import type { TrackMetadata } from '../../adapters/audio-engine';
import type { LibraryItem } from '../../database/library-item';
import type { ServerSession } from '../servers/server-session';

const ARTWORK_SIZE_PX = 600;

export function getTrackMetadata(session: ServerSession, track: LibraryItem): TrackMetadata {
  return {
    title: track.name,
    artist: track.artistName,
    album: track.albumName,
    durationMs: track.durationMs,
    artwork: track.image && session.getImageResource(track.image, ARTWORK_SIZE_PX),
  };
}
