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
    const test = await startWriteTest(kind);
    test.server.state.setUserData(test.getItem('a').id, PLAYED_USER_DATA);
    return test;
  }

  describe.each(OUTCOMES)('has $playCount plays after $listenedMs ms', ({ listenedMs, playCount }) => {
    it('and a kill', async () => {
      const test = await startTest();
      await test.playTracks(['a']);
      await test.advancePosition(listenedMs);

      await relaunchApp(test);

      expect(test.getServerUserData('a').playCount).toBe(playCount);
    });

    it.each(['dropRequest', 'dropResponse'] as const)('and %s of every start report', async (type) => {
      const test = await startTest();
      test.server.faults.add({ type, matches: isStartReport });

      await test.playTracks(['a']);
      await test.advancePosition(listenedMs);
      await test.skipTrack();

      expect(test.getServerUserData('a').playCount).toBe(playCount);
    });

    it.each([
      ['offline and ended online', false],
      ['online and ended offline', true],
    ])('that started %s', async (_description, isReachableAtStart) => {
      const test = await startTest();
      await test.setServerReachable(isReachableAtStart);
      await test.playTracks(['a']);
      await test.advancePosition(listenedMs);

      await test.setServerReachable(!isReachableAtStart);
      await test.skipTrack();
      await test.setServerReachable(true);

      expect(test.getServerUserData('a').playCount).toBe(playCount);
    });
  });

  it("keeps another device's play after a lost start request", async () => {
    const test = await startTest();
    test.server.faults.add({ type: 'dropRequest', matches: isStartReport });
    await test.playTracks(['a']);
    await test.setServerReachable(false);
    await test.skipTrack();
    test.adapters.clock.shiftWallClock(HOUR_MS);
    const lastPlayedAtMs = test.adapters.clock.getNowMs();
    test.server.state.setUserData(test.getItem('a').id, { playCount: 4, lastPlayedAtMs });

    await test.setServerReachable(true);

    expect(test.getServerUserData('a').playCount).toBe(4);
  });

  it("keeps another device's play after a lost undo response", async () => {
    const test = await startTest();
    test.server.faults.add({ type: 'dropResponse', count: 1, matches: isUserDataWrite });
    await test.playTracks(['a']);
    await test.skipTrack();
    test.server.state.setUserData(test.getItem('a').id, { playCount: 4, lastPlayedAtMs: Date.now() + 20_000 });

    await test.adapters.clock.advanceTime(30_000);

    expect(test.getServerUserData('a').playCount).toBe(4);
  });

  it('stores an offline play at once', async () => {
    const test = await startTest();
    await test.runAction(test.sync.refreshLibrary);
    await test.setServerReachable(false);

    await test.playWholeTrack('a');

    expect(await test.queryStoredItem('a')).toMatchObject({
      playCount: 4,
      lastPlayedAtMs: test.adapters.clock.getNowMs(),
    });
  });

  it('sends offline plays with their real dates', async () => {
    const test = await startTest();
    const { clock } = test.adapters;
    const playedAtMs = Date.UTC(2025, 5, 1, 12);
    await test.setServerReachable(false);
    clock.shiftWallClock(playedAtMs - HOUR_MS - clock.getNowMs());
    await test.playWholeTrack('a');
    clock.shiftWallClock(HOUR_MS);
    await test.playWholeTrack('a');
    clock.shiftWallClock(48 * HOUR_MS);

    await test.setServerReachable(true);

    expect(test.getServerUserData('a')).toEqual({ ...PLAYED_USER_DATA, playCount: 5, lastPlayedAtMs: playedAtMs });
  });

  it.each([
    { type: 'dropResponse', matches: isPlayedWrite },
    { type: 'dropRequest', matches: isUserDataWrite },
    { type: 'dropResponse', matches: isUserDataWrite },
  ] as const)('counts an offline play once and keeps a newer date after $type of $matches.name', async (fault) => {
    const test = await startTest();
    await test.setServerReachable(false);
    await test.playWholeTrack('a');
    const lastPlayedAtMs = Date.now() + HOUR_MS;
    test.server.state.setUserData(test.getItem('a').id, { lastPlayedAtMs });

    test.server.faults.clear();
    test.server.faults.add({ ...fault, count: 1 });
    await test.adapters.clock.advanceTime(60_000);

    expect(test.getServerUserData('a')).toEqual({ ...PLAYED_USER_DATA, playCount: 4, lastPlayedAtMs });
  });
});
