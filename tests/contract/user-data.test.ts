import { randomUUID } from 'node:crypto';
import type { PlaybackReport } from '../../app/src/media-server/media-server-api';
import { registerCleanup } from '../support/cleanup';
import {
  CONTRACT_TARGETS,
  fetchFirstItem,
  fetchItems,
  getIds,
  getUnknownId,
  setUpContractServer,
} from './contract-server';

const PLAYED_AT_MS = Date.UTC(2020, 3, 1, 10);
const INITIAL_USER_DATA = { isFavorite: true, isPlayed: true, playCount: 3, lastPlayedAtMs: PLAYED_AT_MS };

describe.each(CONTRACT_TARGETS)('user data on $name', (target) => {
  const server = setUpContractServer(target);

  /** Gives a track `INITIAL_USER_DATA` for the duration of the test, and returns its id. */
  async function prepareTrack(): Promise<string> {
    const trackId = server.tracks[0].id;
    const originalUserData = await server.api.fetchUserData(trackId);
    // The cleanup is registered afterwards: for a user who may not update, it would clear the plays for good.
    await server.api.updateUserData(trackId, INITIAL_USER_DATA);
    registerCleanup(async () => {
      await server.api.clearUserData(trackId);
      await server.api.updateUserData(trackId, originalUserData);
    });
    return trackId;
  }

  async function prepareReport(): Promise<PlaybackReport> {
    const trackId = await prepareTrack();
    return { trackId, playSessionId: randomUUID(), positionMs: 0, isPaused: false, isTranscoded: false };
  }

  it.each(['tracks', 'albums', 'artists', 'genres'] as const)('toggles a favorite among the %s', async (listing) => {
    const { id } = await fetchFirstItem(server, listing);
    const { isFavorite } = await server.api.fetchUserData(id);
    registerCleanup(() => server.api.setFavorite(id, isFavorite));

    await server.api.setFavorite(id, true);
    expect(getIds(await fetchItems(server, { listing, isFavorite: true }))).toContain(id);

    await server.api.setFavorite(id, false);
    expect(getIds(await fetchItems(server, { listing, isFavorite: true }))).not.toContain(id);
  });

  it('refuses to favorite an unknown item', async () => {
    await expect(server.api.setFavorite(getUnknownId(server), true)).rejects.toMatchObject({ status: 404 });
  });

  it('reads back updated user data', async () => {
    const trackId = await prepareTrack();

    expect(await server.api.fetchUserData(trackId)).toEqual(INITIAL_USER_DATA);
  });

  it('lists the most recently played track first, with its user data', async () => {
    const trackId = await prepareTrack();
    const userData = { ...INITIAL_USER_DATA, lastPlayedAtMs: Date.UTC(2037, 0, 1) };
    await server.api.updateUserData(trackId, userData);

    const [track] = await fetchItems(server, {
      listing: 'tracks',
      isPlayed: true,
      sort: 'lastPlayed',
      isDescending: true,
    });

    expect(track).toMatchObject({ id: trackId, userData });
  });

  it('leaves the etag unchanged by user data', async () => {
    const trackId = await prepareTrack();

    expect(await server.api.fetchItemsByIds('track', [trackId])).toMatchObject([{ etag: server.tracks[0].etag }]);
  });

  it('keeps the date when an update has none', async () => {
    const trackId = await prepareTrack();

    await server.api.updateUserData(trackId, { ...INITIAL_USER_DATA, playCount: 2, lastPlayedAtMs: null });

    expect(await server.api.fetchUserData(trackId)).toEqual({ ...INITIAL_USER_DATA, playCount: 2 });
  });

  it('clears the plays and keeps the favorite', async () => {
    const trackId = await prepareTrack();

    await server.api.clearUserData(trackId);

    expect(await server.api.fetchUserData(trackId)).toEqual({
      isFavorite: true,
      isPlayed: false,
      playCount: 0,
      lastPlayedAtMs: null,
    });
  });

  it('marks a track as played at a past date', async () => {
    const trackId = await prepareTrack();
    await server.api.clearUserData(trackId);

    expect(await server.api.markPlayed(trackId, PLAYED_AT_MS)).toEqual({ ...INITIAL_USER_DATA, playCount: 1 });
  });

  it('counts a play at the start report', async () => {
    const report = await prepareReport();
    registerCleanup(() => server.api.reportPlaybackStop(report));

    await server.api.reportPlaybackStart(report);

    expect(await server.api.fetchUserData(report.trackId)).toMatchObject({ playCount: 4 });
  });

  it.each([1234.56789, Number.NaN])('counts no play for progress and stop at positionMs %d', async (positionMs) => {
    const report = await prepareReport();
    await server.api.reportPlaybackStart(report);

    await server.api.reportPlaybackProgress({ ...report, positionMs, isPaused: true });
    await server.api.reportPlaybackStop({ ...report, positionMs });

    expect(await server.api.fetchUserData(report.trackId)).toMatchObject({ playCount: 4 });
  });
});
