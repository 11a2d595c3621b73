import type { LibraryItem } from '../../app/src/database/library-item';
import { queryDownloadPage } from '../../app/src/features/downloads/download-queries';
import { queryFirstItems } from '../../app/src/features/library/list-queries';
import type { PlaybackService } from '../../app/src/features/playback/playback-service';
import { signInToSavedServer } from '../../app/src/features/servers/sign-in-flows';
import type { ItemType } from '../../app/src/media-server/server-item';
import { pickElement, pickInteger, pickSample } from '../../dev/fake-media-server/random-values';
import { createSignInContext } from '../support/create-sign-in-context';
import { WIFI } from '../support/create-test-adapters';
import { getActiveFakeServer, type SoakContext } from './soak-context';
import { createSoakAlbum, TRACK_DURATION_MS } from './soak-network';

const MAX_LISTED_COUNT = 1000;
const MAX_SEEK_POSITION_MS = TRACK_DURATION_MS - 10_000;
const FIRST_ADDED_ALBUM_NUMBER = 1000;

export type UserAction = (context: SoakContext) => void | Promise<void>;

const getActiveServer = ({ phone }: SoakContext) => phone.getApp().getActiveServer();

/** Returns up to `count` random items among those that the Library screen shows. */
async function pickShownItems(context: SoakContext, type: ItemType, count: number): Promise<LibraryItem[]> {
  const { library, session } = getActiveServer(context);
  const query = { type, sort: 'name', isDescending: false, isDownloadedOnly: library.isDownloadedOnly() } as const;
  return pickSample(context.getRandom, await queryFirstItems(session.database.reader, query, MAX_LISTED_COUNT), count);
}

/** Runs a command that replaces the current track unless it is refused. */
function runTrackCommand(context: SoakContext, runCommand: (playback: PlaybackService) => void): void {
  const { playback } = getActiveServer(context);
  const previousItem = playback.store.getState().currentItem;
  runCommand(playback);
  if (playback.store.getState().currentItem !== previousItem) {
    context.listens.endListen();
  }
}

export const USER_ACTIONS = {
  async playAlbum(context) {
    for (const album of await pickShownItems(context, 'album', 1)) {
      const rowIds = await getActiveServer(context).library.loadTrackRowIds(album);
      runTrackCommand(context, (playback) => playback.playTracks(rowIds));
    }
  },
  async queueTracks(context) {
    const tracks = await pickShownItems(context, 'track', 5);
    getActiveServer(context).playback.playNext(tracks.map((track) => track.rowId));
  },
  skipTrack: (context) => runTrackCommand(context, (playback) => playback.skipToNext()),
  seekInTrack(context) {
    const positionMs = pickInteger(context.getRandom, 0, MAX_SEEK_POSITION_MS);
    const { playback } = getActiveServer(context);
    const { currentTrack, status } = playback.store.getState();
    // Around a change of track, the seek could reach another track than the one that the user last heard.
    const isMidTrack = playback.progressStore.getState().positionMs < MAX_SEEK_POSITION_MS;
    if (status === 'playing' && isMidTrack && currentTrack?.name === context.listens.getTitle()) {
      playback.seekToPosition(positionMs);
      context.listens.recordSeek(positionMs);
    }
  },
  pausePlayback: (context) => getActiveServer(context).playback.pause(),
  changePlayModes(context) {
    const { playback } = getActiveServer(context);
    playback.setShuffleEnabled(context.getRandom() < 0.5);
    playback.setRadioEnabled(context.getRandom() < 0.5);
  },
  async toggleFavorite(context) {
    for (const { id, name, isFavorite } of await pickShownItems(context, 'track', 1)) {
      context.expectedFavorites.set(name, null);
      await getActiveServer(context).favorites.setFavorite(id, !isFavorite);
      context.expectedFavorites.set(name, !isFavorite);
    }
  },
  async downloadItem(context) {
    const { phone, getRandom } = context;
    await phone.getApp().services.settings.updateValues({
      downloadQuality: pickElement(getRandom, ['original', 'original', 'aac256'] as const),
      isDownloadWifiOnly: getRandom() < 0.5,
    });
    for (const item of await pickShownItems(context, getRandom() < 0.8 ? 'album' : 'playlist', 2)) {
      await getActiveServer(context).downloads.downloadItem(item);
    }
  },
  async deleteDownloads(context) {
    const { downloads, session } = getActiveServer(context);
    const page = await queryDownloadPage(session.database.reader, { offset: 0, limit: MAX_LISTED_COUNT });
    for (const { item } of pickSample(context.getRandom, page, page.length / 4)) {
      await downloads.deleteDownload(item.id);
    }
  },
  retryDownloads: (context) => getActiveServer(context).downloads.retryFailedDownloads(),
  async refreshChangedLibrary(context) {
    const { state } = getActiveFakeServer(context);
    const albumNumber = FIRST_ADDED_ALBUM_NUMBER + context.getElapsedMs() / 1000;
    state.updateItem(pickElement(context.getRandom, state.getItems('album')).id, { name: `Renamed ${albumNumber}` });
    state.addAlbum(createSoakAlbum(albumNumber));
    await getActiveServer(context).sync.refreshLibrary();
  },
  async toggleCasting(context) {
    const { casting } = getActiveServer(context);
    const stopDiscovery = casting.startDiscovery();
    await context.phone.getApp().adapters.waitForIdle();
    stopDiscovery();
    const { activeTargetId, targets } = casting.store.getState();
    const target = targets.find(({ name }) => name === context.network.renderer.settings.name);
    await casting.selectTarget(target && activeTargetId === null ? target.id : null);
  },
  toggleAppState({ phone }) {
    const { appStateMonitor } = phone.getApp().adapters;
    appStateMonitor.setState(appStateMonitor.getState() === 'foreground' ? 'background' : 'foreground');
  },
  async switchServer(context) {
    const { servers, serverSwitcher } = context.phone.getApp().services;
    const otherServer = servers.store
      .getState()
      .servers.find(({ id }) => id !== getActiveServer(context).session.serverId);
    context.listens.endListen();
    await serverSwitcher.activateServer(otherServer?.id ?? null);
  },
} satisfies Record<string, UserAction>;

/** Makes the app check every server, in the background too. */
export function reconnectWifi({ phone }: SoakContext): void {
  phone.getApp().adapters.networkMonitor.setState(WIFI);
}

export async function signInAgain({ network, phone, recordEvent }: SoakContext): Promise<void> {
  const { services } = phone.getApp();
  for (const server of services.servers.store.getState().servers) {
    if (server.lastStatus === 'authFailed') {
      const { userName, password } = network.servers[server.kind];
      await signInToSavedServer(createSignInContext(services), server, { type: 'password', userName, password });
      recordEvent('signInAgain');
    }
  }
}

export async function resumePlayback(context: SoakContext): Promise<void> {
  const { library, playback } = getActiveServer(context);
  const { currentItem, status } = playback.store.getState();
  if (status === 'idle' || status === 'ended') {
    await USER_ACTIONS.playAlbum(context);
    return;
  }
  playback.play();
  await context.phone.getApp().adapters.waitForIdle();
  // Offline, play moves to the next downloaded track.
  if (library.isDownloadedOnly() && playback.store.getState().currentItem !== currentItem) {
    context.listens.endListen();
  }
}
