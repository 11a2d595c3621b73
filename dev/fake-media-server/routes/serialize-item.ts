import type { UserData } from '../../../app/src/media-server/server-item';
import { getArtworkBlurhash, getArtworkTag } from '../artwork/artwork';
import type { FakeUser } from '../state/account-store';
import type { CreditType } from '../state/credit-index';
import { type FakeItem, TYPE_NAMES } from '../state/fake-item';
import type { FakeServerState } from '../state/fake-server-state';
import { hashToId } from '../state/ids';
import { canDeleteItem, canEditPlaylist } from '../state/permissions';

export const TICKS_PER_MS = 10_000;

export interface SerializationContext {
  state: FakeServerState;
  user: FakeUser;
  /** Whether the request's `Fields` parameter names this optional field. */
  hasField: (name: string) => boolean;
  hasUserData: boolean;
}

/** Formats a date with seven decimals, as .NET does. */
function formatDate(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('Z', '0000Z');
}

/** Returns the item as the server would list it. JSON omits the fields that are `undefined`. */
export function serializeItem(context: SerializationContext, item: FakeItem): object {
  const { state, user, hasField } = context;
  const isJellyfin = state.kind === 'jellyfin';
  const albumArtwork = item.albumId === null ? null : state.getItem(item.albumId).artwork;
  const shownArtwork = item.artwork ?? albumArtwork;
  const blurhashes = shownArtwork
    ? { Primary: { [getArtworkTag(shownArtwork)]: getArtworkBlurhash(shownArtwork) } }
    : {};
  const hasArtists = item.libraryId !== null;
  const isEmbyPlaylist = !isJellyfin && item.type === 'playlist';
  return {
    Name: item.name,
    ServerId: state.systemId,
    Id: item.id,
    Etag: hasField('Etag') ? hashToId(item.id, item.revision) : undefined,
    DateCreated: hasField('DateCreated') ? formatDate(item.addedAtMs) : undefined,
    CanDelete: hasField('CanDelete') ? canDeleteItem(state, user, item) : undefined,
    CanEditItems:
      isEmbyPlaylist && hasField('CanEditItems') ? canEditPlaylist(user, state.getPlaylist(item.id)) : undefined,
    Genres: hasField('Genres') ? item.genreNames : undefined,
    GenreItems: hasField('Genres') ? serializeCredits(state, 'genre', item.genreNames) : undefined,
    RunTimeTicks: Math.round(getDurationMs(state, item) * TICKS_PER_MS) || undefined,
    ProductionYear: isJellyfin || hasField('ProductionYear') ? (item.year ?? undefined) : undefined,
    IndexNumber: item.trackNumber ?? undefined,
    ParentIndexNumber: item.discNumber ?? undefined,
    IsFolder:
      item.type === 'artist' || item.type === 'genre' ? undefined : item.type === 'album' || item.type === 'playlist',
    Type: TYPE_NAMES[item.type],
    UserData: context.hasUserData ? serializeListedUserData(context, item) : undefined,
    Artists: hasArtists ? item.artistNames : undefined,
    ArtistItems: hasArtists ? serializeCredits(state, 'artist', item.artistNames) : undefined,
    Album: item.albumName ?? undefined,
    AlbumId: item.albumId ?? undefined,
    AlbumPrimaryImageTag: albumArtwork ? getArtworkTag(albumArtwork) : undefined,
    AlbumArtist: item.albumArtistNames[0],
    AlbumArtists: hasArtists ? serializeCredits(state, 'artist', item.albumArtistNames) : undefined,
    ImageTags: item.artwork ? { Primary: getArtworkTag(item.artwork) } : {},
    BackdropImageTags: [],
    ImageBlurHashes: isJellyfin ? blurhashes : undefined,
    MediaType: getMediaType(state, item),
    ...serializeAudioFile(context, item),
  };
}

export function serializeUserData(state: FakeServerState, itemId: string, userData: UserData): object {
  return {
    PlaybackPositionTicks: 0,
    PlayCount: userData.playCount,
    IsFavorite: userData.isFavorite,
    LastPlayedDate: userData.lastPlayedAtMs === null ? undefined : formatDate(userData.lastPlayedAtMs),
    Played: userData.isPlayed,
    ...(state.kind === 'jellyfin' && { Key: itemId, ItemId: itemId }),
  };
}

function serializeListedUserData({ state, user, hasField }: SerializationContext, item: FakeItem): object | undefined {
  const userData = state.getUserData(item.id, user.id);
  if (state.kind === 'jellyfin') {
    return serializeUserData(state, item.id, userData);
  }
  return serializeUserData(state, item.id, {
    ...userData,
    playCount: hasField('UserDataPlayCount') ? userData.playCount : 0,
    lastPlayedAtMs: hasField('UserDataLastPlayedDate') ? userData.lastPlayedAtMs : null,
  });
}

function serializeCredits(state: FakeServerState, type: CreditType, names: readonly string[]): object[] {
  return names.map((name) => {
    const id = state.findCredit(type, name)?.id;
    return { Name: name, Id: state.kind === 'emby' && type === 'genre' ? Number(id) : id };
  });
}

function getDurationMs(state: FakeServerState, { id, type, durationMs }: FakeItem): number {
  const children = type === 'playlist' ? state.getPlaylist(id).itemIds.map(state.getItem) : state.getAlbumTracks(id);
  return durationMs ?? children.reduce((totalMs, child) => totalMs + (child.durationMs ?? 0), 0);
}

function getMediaType(state: FakeServerState, item: FakeItem): string | undefined {
  if (item.type === 'track' || item.type === 'audiobook') {
    return 'Audio';
  }
  if (item.type === 'video') {
    return 'Video';
  }
  if (state.kind === 'emby') {
    return undefined;
  }
  return item.type === 'playlist' ? state.getPlaylist(item.id).mediaType : 'Unknown';
}

function serializeAudioFile({ state, hasField }: SerializationContext, { id, type, audioFile }: FakeItem): object {
  if (type !== 'track' || audioFile === null) {
    return {};
  }
  const { container, codec } = audioFile;
  const mediaStreams = [
    {
      Codec: codec,
      TimeBase: '1/44100',
      DisplayTitle: `${codec.toUpperCase()} - Stereo`,
      IsInterlaced: false,
      ChannelLayout: 'stereo',
      Channels: 2,
      SampleRate: 44_100,
      IsDefault: false,
      IsForced: false,
      IsHearingImpaired: false,
      Type: 'Audio',
      Index: 0,
      IsExternal: false,
      IsTextSubtitleStream: false,
      SupportsExternalStream: false,
    },
  ];
  const isJellyfin = state.kind === 'jellyfin';
  const mediaSource = { Id: isJellyfin ? id : `mediasource_${id}`, Container: container, MediaStreams: mediaStreams };
  const listedContainer = isJellyfin && container === 'm4a' ? 'mov,mp4,m4a,3gp,3g2,mj2' : container;
  return {
    Container: isJellyfin || hasField('MediaSources') ? listedContainer : undefined,
    MediaSources: hasField('MediaSources') ? [mediaSource] : undefined,
    MediaStreams: hasField('MediaStreams') ? mediaStreams : undefined,
  };
}
