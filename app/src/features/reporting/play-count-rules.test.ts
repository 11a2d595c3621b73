import { getPlayedThresholdMs } from './play-count-rules';

it.each([
  [180_000, 90_000],
  [3_600_000, 240_000],
  [0, 240_000],
  [null, 240_000],
])('counts a track of durationMs %s after %d ms', (durationMs, expectedThresholdMs) => {
  expect(getPlayedThresholdMs(durationMs)).toBe(expectedThresholdMs);
});
