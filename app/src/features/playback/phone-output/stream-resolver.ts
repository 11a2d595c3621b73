import type { StoreApi } from 'zustand/vanilla';
import type { AudioCodec, AudioSource, EngineTrack } from '../../../adapters/audio-engine';
import type { LibraryItem } from '../../../database/library-item';
import type { AudioFormat } from '../../../media-server/media-server-api';
import { ConnectionError } from '../../../media-server/media-server-errors';
import { createEventEmitter, type EventSource } from '../../../utilities/event-emitter';
import type { Settings } from '../../settings/settings';
import type { PlaybackContext } from '../playback-context';
import type { OutputTrack, StreamInfo } from '../playback-output';
import { getTrackMetadata } from '../track-metadata';
import { queryTrackFilePath } from '../track-queries';
import type { BitrateLimiter } from './bitrate-limiter';
import { HLS_BITRATES_KBPS, listAudioFormats } from './format-selection';
import { subscribeToReconnection } from './reconnection';

export type StreamType = 'file' | AudioFormat['type'];

/** One way to play a track on the phone. */
export interface PhoneStream extends OutputTrack {
  type: StreamType;
  /** `null` for a file. */
  baseUrl: string | null;
  info: StreamInfo;
  engineTrack: EngineTrack;
}

/** Chooses each track's stream. Emits when the choice can have changed. */
export interface StreamResolver extends EventSource<void> {
  /** Returns `null` when every stream is among `failedTypes`. Rejects when it needs a server that is unreachable. */
  resolveStream: (track: OutputTrack, failedTypes?: ReadonlySet<StreamType>) => Promise<PhoneStream | null>;
}

export function createStreamResolver(
  { adapters, addDisposer, session }: PlaybackContext,
  settings: StoreApi<Settings>,
  limiter: BitrateLimiter,
): StreamResolver {
  const { connection, database } = session;
  const changes = createEventEmitter<void>();
  let supportedCodecs: AudioCodec[] | undefined;

  async function listFormats(track: LibraryItem): Promise<AudioFormat[]> {
    supportedCodecs ??= await adapters.audioEngine.getSupportedCodecs();
    const isSavingData = adapters.networkMonitor.getState().isMetered && settings.getState().mobileStreamMode === 'hls';
    return listAudioFormats(track, {
      supportedCodecs,
      serverKind: session.getServer().kind,
      canTranscode: connection.store.getState().policy?.canTranscode ?? true,
      maxBitrateKbps: limiter.getMaxBitrateKbps() ?? (isSavingData ? HLS_BITRATES_KBPS[0] : null),
    });
  }

  async function selectFormat(track: LibraryItem, failedTypes?: ReadonlySet<StreamType>) {
    const isUntried = ({ type }: AudioFormat) => !failedTypes?.has(type);
    const format = (await listFormats(track)).find(isUntried);
    if (format?.type === 'original' || connection.store.getState().policy) {
      return format;
    }
    // The transcode routes do not enforce the account's policy, so the first probe must have returned it.
    const status = await connection.checkConnection();
    if (status !== 'online') {
      throw new ConnectionError('unreachable', `The user policy is unknown while the server has status ${status}`);
    }
    return (await listFormats(track)).find(isUntried);
  }

  function createEngineTrack(track: LibraryItem, source: AudioSource): EngineTrack {
    return { key: adapters.generateId(), source, metadata: getTrackMetadata(session, track) };
  }

  addDisposer(limiter.subscribe(changes.emit));
  addDisposer(settings.subscribe(() => changes.emit()));
  addDisposer(adapters.networkMonitor.subscribe(() => changes.emit()));
  addDisposer(
    database.changes.subscribe((topic) => {
      if (topic === 'downloads') {
        changes.emit();
      }
    }),
  );
  addDisposer(subscribeToReconnection(connection, changes.emit));

  return {
    subscribe: changes.subscribe,
    async resolveStream({ listenId, track }, failedTypes) {
      const playSessionId = adapters.generateId();
      const filePath = failedTypes?.has('file') ? null : await queryTrackFilePath(database.reader, track.id);
      if (filePath !== null) {
        const url = adapters.fileStore.getFileUrl(filePath);
        const engineTrack = createEngineTrack(track, { kind: 'file', url, headers: {} });
        const info: StreamInfo = { mode: 'offline', bitrateKbps: null, playSessionId };
        return { listenId, track, type: 'file', baseUrl: null, info, engineTrack };
      }

      const format = await selectFormat(track, failedTypes);
      if (!format) {
        return null;
      }
      const resource = await session.api.getAudioResource({ track, format, playSessionId });
      const mode = format.type === 'original' ? 'direct' : 'hls';
      return {
        listenId,
        track,
        type: format.type,
        baseUrl: connection.store.getState().address?.baseUrl ?? null,
        info: { mode, bitrateKbps: format.type === 'hlsAac' ? format.bitrateKbps : null, playSessionId },
        engineTrack: createEngineTrack(track, { kind: mode, ...resource }),
      };
    },
  };
}
