import type { Clock } from '../../../app/src/adapters/clock';
import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import type { LibraryDefinition } from '../library-definition';
import { type AccountStore, createAccountStore } from './account-store';
import { type Catalog, createCatalog } from './catalog';
import { createCreditIndex, type CreditIndex } from './credit-index';
import { createIdGenerator } from './ids';
import { createItemStore, type ItemStore } from './item-store';
import { loadLibrary } from './load-library';
import { createPlaylistStore, type PlaylistStore } from './playlist-store';
import { createUserDataStore, type UserDataStore } from './user-data-store';

export interface SessionReport {
  type: 'start' | 'progress' | 'stop';
  userId: string;
  itemId: string;
  playSessionId: string | null;
  positionMs: number | null;
  isPaused: boolean;
  playMethod: string | null;
}

export interface Transcode {
  itemId: string;
  protocol: 'hls' | 'progressive';
  codec: string;
  bitrateKbps: number | null;
}

type ItemReader = Omit<ItemStore, 'insertItem' | 'updateItem' | 'deleteItem'> & Pick<CreditIndex, 'findCredit'>;

export interface FakeServerState extends ItemReader, Catalog, PlaylistStore, UserDataStore, AccountStore {
  readonly kind: ServerKind;
  readonly clock: Clock;
  name: string;
  systemId: string;
  /** Changes only what the server reports. Use `overrideRoute` for an older version's behavior. */
  version: string;
  isStarting: boolean;
  isQuickConnectEnabled: boolean;
  /** The time from a create or an add to the Jellyfin refresh that reverts a rename made in between. */
  playlistRefreshDelayMs: number;
  readonly sessionReports: SessionReport[];
  /** Keyed by PlaySessionId. A transcode stays here until a client stops it. */
  readonly activeTranscodes: Map<string, Transcode>;
}

interface FakeServerStateOptions extends Pick<FakeServerState, 'kind' | 'clock' | 'name' | 'systemId'> {
  library: LibraryDefinition;
}

const VERSIONS: Record<ServerKind, string> = { jellyfin: '12.4.0', emby: '4.9.5.0' };

/** The save date of the initial content, so that an incremental sync finds only what a test has changed. */
const INITIAL_SCAN_TIME_MS = Date.UTC(2024, 0, 1);

export function createFakeServerState({ library, ...identity }: FakeServerStateOptions): FakeServerState {
  const { kind, clock, systemId } = identity;
  let isLoaded = false;
  const generateId = createIdGenerator(kind);
  const store = createItemStore(generateId, () => (isLoaded ? clock.getNowMs() : INITIAL_SCAN_TIME_MS));
  const { insertItem, updateItem, deleteItem, ...itemReader } = store;
  const credits = createCreditIndex(kind, store);
  const accounts = createAccountStore(systemId, clock.getNowMs);
  const userData = createUserDataStore(accounts.user.id);
  const state: FakeServerState = {
    ...identity,
    ...itemReader,
    ...accounts,
    ...userData,
    ...createCatalog(store, credits, userData, generateId),
    ...createPlaylistStore(store, accounts.user.id),
    findCredit: credits.findCredit,
    version: VERSIONS[kind],
    isStarting: false,
    isQuickConnectEnabled: true,
    playlistRefreshDelayMs: 200,
    sessionReports: [],
    activeTranscodes: new Map(),
  };
  loadLibrary(state, library);
  isLoaded = true;
  return state;
}
