import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

configure({ asyncUtilTimeout: 8_000 });

// Under Jest, Reanimated warns about each dependency array that a library passes for the web.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Real HTTP and SQLite update the screens at any time, so tests wait for what they expect instead of using `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
