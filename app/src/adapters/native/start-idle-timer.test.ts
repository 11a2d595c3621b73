import type { Clock } from '../clock';
import { startIdleTimer } from './start-idle-timer';

it('does not count a suspension as idle time', () => {
  let nowMs = 0;
  const setTimer = jest.fn((_callback: () => void) => () => undefined);
  const clock: Clock = { getNowMs: () => nowMs, getMonotonicMs: () => nowMs, setTimer };
  const onTimeout = jest.fn();
  startIdleTimer(clock, 60_000, onTimeout);

  nowMs += 3_600_000;
  setTimer.mock.lastCall?.[0]();

  expect(onTimeout).not.toHaveBeenCalled();
  expect(setTimer).toHaveBeenCalledTimes(2);
});
