import type { ItemQuery } from '../../app/src/media-server/item-query';
import type { MediaServerApi } from '../../app/src/media-server/media-server-api';
import type { ServerItem } from '../../app/src/media-server/server-item';
import { startFakeMediaServer } from '../../dev/fake-media-server/start-fake-media-server';
import { type ApiSession, authenticationApi, createApiSession, type ServerAccount } from '../support/api-session';

interface ContractTarget {
  name: string;
  isReal?: true;
  open: () => Promise<ServerAccount & { close?: () => Promise<void> }>;
}

export interface ContractServer extends ApiSession {
  account: ServerAccount;
  /** The first music library that has four tracks, and those tracks. */
  libraryId: string;
  tracks: [ServerItem, ServerItem, ServerItem, ServerItem];
}

export const CONTRACT_TARGETS: ContractTarget[] = [
  { name: 'fake Jellyfin', open: () => startFakeMediaServer({ kind: 'jellyfin' }) },
  { name: 'fake Emby', open: () => startFakeMediaServer({ kind: 'emby' }) },
  ...getRealTargets(),
];

function getRealTargets(): ContractTarget[] {
  const {
    MEDIA_SERVER_URL: url,
    MEDIA_SERVER_USER: userName,
    MEDIA_SERVER_PASSWORD: password,
  } = process.env as Partial<Record<string, string>>;
  if (!url) {
    return [];
  }
  if (!userName || password === undefined) {
    throw new Error('MEDIA_SERVER_URL requires MEDIA_SERVER_USER and MEDIA_SERVER_PASSWORD');
  }
  return [
    {
      name: 'the real server',
      isReal: true,
      open: () => Promise.resolve({ url: url.replace(/\/$/, ''), userName, password }),
    },
  ];
}

/** Signs in before the enclosing `describe` block and out after it. The result is filled in before the first test. */
export function setUpContractServer(target: ContractTarget): ContractServer {
  const server = {} as ContractServer;
  let closeTarget: (() => Promise<void>) | undefined;

  beforeAll(async () => {
    const account = await target.open();
    closeTarget = account.close;
    Object.assign(server, { account }, await createApiSession(account));
    Object.assign(server, await fetchSampleTracks(server.api));
  });
  afterAll(() => authenticationApi.signOut(server.endpoint).finally(() => closeTarget?.()));
  return server;
}

async function fetchSampleTracks(api: MediaServerApi): Promise<Pick<ContractServer, 'libraryId' | 'tracks'>> {
  const { libraries } = await api.fetchMusicLibraries();
  for (const { id: libraryId } of libraries) {
    const { items } = await api.fetchItemPage({ listing: 'tracks', libraryId, limit: 4 });
    const [first, second, third, fourth] = items;
    if (first && second && third && fourth) {
      return { libraryId, tracks: [first, second, third, fourth] };
    }
  }
  throw new Error('The contract suite requires a music library with at least 4 tracks');
}

/** Returns a page of the sample library, of 500 items unless `query` has a limit. */
export async function fetchItems(
  server: ContractServer,
  query: Partial<ItemQuery> & Pick<ItemQuery, 'listing'>,
): Promise<ServerItem[]> {
  const { items } = await server.api.fetchItemPage({ libraryId: server.libraryId, limit: 500, ...query });
  return items;
}

export async function fetchFirstItem(
  server: ContractServer,
  listing: ItemQuery['listing'],
  matches: (item: ServerItem) => boolean = () => true,
): Promise<ServerItem> {
  const item = (await fetchItems(server, { listing })).find(matches);
  if (!item) {
    throw new Error(`The contract suite requires one of the ${listing} to satisfy ${matches.toString()}`);
  }
  return item;
}

export function getIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/** Returns a well-formed id that no item has. */
export function getUnknownId({ endpoint }: ContractServer, index = 0): string {
  const digits = String(900_000_000 + index);
  return endpoint.kind === 'jellyfin' ? digits.padStart(32, 'f') : digits;
}
