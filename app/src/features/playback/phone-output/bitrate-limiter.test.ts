import { createTestClock } from '../../../../../tests/support/test-clock';
import { createBitrateLimiter } from './bitrate-limiter';

function createLimiter() {
  const clock = createTestClock({ isFrozen: true });
  const limiter = createBitrateLimiter(clock);

  async function recordStalls(stallCount: number, intervalMs: number): Promise<void> {
    for (let index = 0; index < stallCount; index++) {
      await clock.advanceTime(intervalMs);
      limiter.recordStall(limiter.getMaxBitrateKbps());
    }
  }

  return { clock, limiter, recordStalls };
}

it.each([
  [2, null],
  [3, 192],
  [5, 192],
  [6, 128],
  [9, 64],
  [12, 64],
])('after %i quick stalls, sets the limit to %s', async (stallCount, expectedBitrateKbps) => {
  const { limiter, recordStalls } = createLimiter();

  await recordStalls(stallCount, 1000);

  expect(limiter.getMaxBitrateKbps()).toBe(expectedBitrateKbps);
});

it('ignores stalls when no three fall within 60 s', async () => {
  const { limiter, recordStalls } = createLimiter();

  await recordStalls(6, 31_000);

  expect(limiter.getMaxBitrateKbps()).toBeNull();
});

it('removes the limit after five minutes without a stall', async () => {
  const { clock, limiter, recordStalls } = createLimiter();
  await recordStalls(3, 1000);

  await clock.advanceTime(5 * 60_000);

  expect(limiter.getMaxBitrateKbps()).toBeNull();
});

it('keeps the limit while occasional stalls continue', async () => {
  const { limiter, recordStalls } = createLimiter();
  await recordStalls(3, 1000);

  await recordStalls(3, 4 * 60_000);

  expect(limiter.getMaxBitrateKbps()).toBe(192);
});
