import { createEventEmitter } from '../../utilities/event-emitter';
import { type BackgroundTimerEvent, createNativeClock } from './create-native-clock';

function createClockWithFakeModule() {
  const events = createEventEmitter<BackgroundTimerEvent>();
  const nativeModule = { startTimer: jest.fn(() => Promise.resolve()), cancelTimer: jest.fn(() => Promise.resolve()) };
  const clock = createNativeClock({ nativeModule, subscribe: events.subscribe }, jest.fn());
  return { clock, nativeModule, fireTimer: (timerId: number) => events.emit({ timerId }) };
}

it('starts each native timer with its own id and delay', () => {
  const { clock, nativeModule } = createClockWithFakeModule();

  clock.setTimer(jest.fn(), 500);
  clock.setTimer(jest.fn(), 0);

  expect(nativeModule.startTimer.mock.calls).toEqual([
    [1, 500],
    [2, 0],
  ]);
});

it('calls only the callback of the timer that fired', () => {
  const { clock, fireTimer } = createClockWithFakeModule();
  const calledNames: string[] = [];
  clock.setTimer(() => calledNames.push('first'), 500);
  clock.setTimer(() => calledNames.push('second'), 0);

  fireTimer(2);

  expect(calledNames).toEqual(['second']);
});

it('ignores an event that was in transit when its timer was cancelled', () => {
  const { clock, fireTimer } = createClockWithFakeModule();
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(callback, 500);

  cancelTimer();
  fireTimer(1);

  expect(callback).not.toHaveBeenCalled();
});

it('cancels the native timer once', () => {
  const { clock, nativeModule } = createClockWithFakeModule();
  const cancelTimer = clock.setTimer(jest.fn(), 500);

  cancelTimer();
  cancelTimer();

  expect(nativeModule.cancelTimer.mock.calls).toEqual([[1]]);
});
