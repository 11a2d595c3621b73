import { HOUR_MS } from '../../support/durations';
import { SERVER_KINDS } from '../../support/test-server';
import {
  isPlayedWrite,
  isStartReport,
  isUserDataWrite,
  PLAYED_USER_DATA,
  relaunchApp,
  startWriteTest,
  THRESHOLD_MS,
} from './start-write-test';

const OUTCOMES = [
  { listenedMs: THRESHOLD_MS - 500, playCount: 3 },
  { listenedMs: THRESHOLD_MS, playCount: 4 },
];

describe.each(SERVER_KINDS)('a track with 3 plays on %s', (kind) => {
  async function startTest() {
    const app = await startWriteTest(kind);
    app.server.state.setUserData(app.getItem('a').id, PLAYED_USER_DATA);
    return app;
  }

  describe.each(OUTCOMES)('has $playCount plays after $listenedMs ms', ({ listenedMs, playCount }) => {
    it('and a kill', async () => {
      const app = await startTest();
      await app.playTracks(['a']);
      await app.advancePosition(listenedMs);

      await relaunchApp(app);

      expect(app.getServerUserData('a').playCount).toBe(playCount);
    });

    it.each(['dropRequest', 'dropResponse'] as const)('and %s of every start report', async (type) => {
      const app = await startTest();
      app.server.faults.add({ type, matches: isStartReport });

      await app.playTracks(['a']);
      await app.advancePosition(listenedMs);
      await app.skipTrack();

      expect(app.getServerUserData('a').playCount).toBe(playCount);
    });

    it.each([
      ['offline and ended online', false],
      ['online and ended offline', true],
    ])('that started %s', async (_description, isReachableAtStart) => {
      const app = await startTest();
      await app.setServerReachable(isReachableAtStart);
      await app.playTracks(['a']);
      await app.advancePosition(listenedMs);

      await app.setServerReachable(!isReachableAtStart);
      await app.skipTrack();
      await app.setServerReachable(true);

      expect(app.getServerUserData('a').playCount).toBe(playCount);
    });
  });

  it("keeps another device's play after a lost start request", async () => {
    const app = await startTest();
    app.server.faults.add({ type: 'dropRequest', matches: isStartReport });
    await app.playTracks(['a']);
    await app.setServerReachable(false);
    await app.skipTrack();
    app.adapters.clock.shiftWallClock(HOUR_MS);
    const lastPlayedAtMs = app.adapters.clock.getNowMs();
    app.server.state.setUserData(app.getItem('a').id, { playCount: 4, lastPlayedAtMs });

    await app.setServerReachable(true);

    expect(app.getServerUserData('a').playCount).toBe(4);
  });

  it("keeps another device's play after a lost undo response", async () => {
    const app = await startTest();
    app.server.faults.add({ type: 'dropResponse', count: 1, matches: isUserDataWrite });
    await app.playTracks(['a']);
    await app.skipTrack();
    app.server.state.setUserData(app.getItem('a').id, { playCount: 4, lastPlayedAtMs: Date.now() + 20_000 });

    await app.adapters.clock.advanceTime(30_000);

    expect(app.getServerUserData('a').playCount).toBe(4);
  });

  it('stores an offline play at once', async () => {
    const app = await startTest();
    await app.runAction(app.sync.refreshLibrary);
    await app.setServerReachable(false);

    await app.playWholeTrack('a');

    expect(await app.queryStoredItem('a')).toMatchObject({
      playCount: 4,
      lastPlayedAtMs: app.adapters.clock.getNowMs(),
    });
  });

  it('sends offline plays with their real dates', async () => {
    const app = await startTest();
    const { clock } = app.adapters;
    const playedAtMs = Date.UTC(2025, 5, 1, 12);
    await app.setServerReachable(false);
    clock.shiftWallClock(playedAtMs - HOUR_MS - clock.getNowMs());
    await app.playWholeTrack('a');
    clock.shiftWallClock(HOUR_MS);
    await app.playWholeTrack('a');
    clock.shiftWallClock(48 * HOUR_MS);

    await app.setServerReachable(true);

    expect(app.getServerUserData('a')).toEqual({ ...PLAYED_USER_DATA, playCount: 5, lastPlayedAtMs: playedAtMs });
  });

  it.each([
    { type: 'dropResponse', matches: isPlayedWrite },
    { type: 'dropRequest', matches: isUserDataWrite },
    { type: 'dropResponse', matches: isUserDataWrite },
  ] as const)('counts an offline play once and keeps a newer date after $type of $matches.name', async (fault) => {
    const app = await startTest();
    await app.setServerReachable(false);
    await app.playWholeTrack('a');
    const lastPlayedAtMs = Date.now() + HOUR_MS;
    app.server.state.setUserData(app.getItem('a').id, { lastPlayedAtMs });

    app.server.faults.clear();
    app.server.faults.add({ ...fault, count: 1 });
    await app.adapters.clock.advanceTime(60_000);

    expect(app.getServerUserData('a')).toEqual({ ...PLAYED_USER_DATA, playCount: 4, lastPlayedAtMs });
  });
});
