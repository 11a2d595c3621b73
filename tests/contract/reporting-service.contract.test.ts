import type { UserData } from '../../app/src/media-server/server-item';
import { registerCleanup } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { CONTRACT_TARGETS, setUpContractServer } from './contract-server';
import { launchContractApp } from './launch-contract-app';

const PLAYED: UserData = { isFavorite: true, isPlayed: true, playCount: 3, lastPlayedAtMs: Date.UTC(2020, 3, 1) };
const NEVER_PLAYED: UserData = { isFavorite: true, isPlayed: false, playCount: 0, lastPlayedAtMs: null };

describe.each(CONTRACT_TARGETS)('playback reporting on $name', (target) => {
  const server = setUpContractServer(target);

  /** Launches the app with a downloaded track that has `userData` for the duration of the test. */
  async function launchWithTrack(userData: UserData) {
    const { id: trackId, durationMs } = server.tracks[1];
    const originalUserData = await server.api.fetchUserData(trackId);
    // A user who may not update fails here, before any play is cleared.
    await server.api.updateUserData(trackId, originalUserData);
    const replaceUserData = (data: UserData) =>
      server.api.clearUserData(trackId).then(() => server.api.updateUserData(trackId, data));
    registerCleanup(() => replaceUserData(originalUserData));
    await replaceUserData(userData);

    const app = await launchContractApp(server.account);
    const file = { trackId, quality: 'original', state: 'done', path: 'track.flac', sizeBytes: 1 } as const;
    await app.session.database.runTransaction([], (transaction) =>
      transaction.insertInto('trackFiles').values(file).execute(),
    );
    const rowIds = app.items.filter((item) => item.id === trackId).map((item) => item.rowId);

    return {
      ...app,
      engine: app.adapters.audioEngine,
      durationMs: durationMs ?? 0,
      playTrack: () => app.runAction(() => app.playback.playTracks(rowIds)),
      waitForStartReport: () =>
        waitUntil(async () => (await server.api.fetchUserData(trackId)).playCount > userData.playCount),
      async fetchFinalUserData() {
        await waitUntil(async () => (await app.queryPendingReports()).length === 0);
        return server.api.fetchUserData(trackId);
      },
    };
  }

  it('counts a whole listen once', async () => {
    const app = await launchWithTrack(PLAYED);

    await app.playTrack();
    await app.runAction(app.engine.finishTrack);

    expect(await app.fetchFinalUserData()).toMatchObject({ playCount: 4 });
  });

  it.each([PLAYED, NEVER_PLAYED])('undoes the skip of a track with $playCount plays', async (userData) => {
    const app = await launchWithTrack(userData);
    await app.playTrack();
    await app.waitForStartReport();

    await app.runAction(() => app.playback.seekToPosition(app.durationMs - 1));
    await app.runAction(app.engine.finishTrack);

    expect(await app.fetchFinalUserData()).toEqual(userData);
  });

  it.each([
    { playedYear: 2022, expectedYear: 2022 },
    { playedYear: 2018, expectedYear: 2020 },
  ])(
    'counts an offline play of $playedYear and dates the track $expectedYear',
    async ({ playedYear, expectedYear }) => {
      const app = await launchWithTrack(PLAYED);
      await app.setServerReachable(false);
      app.adapters.clock.shiftWallClock(Date.UTC(playedYear, 5) - Date.now());
      await app.playTrack();
      await app.runAction(app.engine.finishTrack);

      await app.setServerReachable(true);

      const { playCount, lastPlayedAtMs } = await app.fetchFinalUserData();
      expect(playCount).toBe(4);
      expect(new Date(lastPlayedAtMs ?? 0).getUTCFullYear()).toBe(expectedYear);
    },
  );
});
