import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

configure({ asyncUtilTimeout: 20_000 });

// The query cache's expiry timers would keep the worker alive after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Under Jest, Reanimated warns about each dependency array that a library passes for the web.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Real HTTP and SQLite update the screens at any time, so tests wait for what they expect instead of using `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
