import { render, screen } from '@testing-library/react-native';
import { App } from '../../app/src/app';
import { registerCleanup } from './cleanup';
import { launchTestApp, type TestApp, type TestAppOptions } from './launch-test-app';
import { setWindowSize } from './screen-actions';

/** Starts the whole app and renders it at phone size. The test fails if the app logs an error. */
export async function renderTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const app = await launchTestApp(options);
  registerCleanup(() => expect(app.adapters.loggedErrors).toEqual([]));
  await setWindowSize(390, 844);
  await render(<App services={app.services} />);
  return app;
}

/** Kills `app` without letting it save anything, and starts it again on the same storage. */
export async function relaunchTestApp(app: TestApp, options: TestAppOptions = {}): Promise<TestApp> {
  await screen.unmount();
  await app.adapters.killProcess();
  return renderTestApp({ ...options, storage: app.adapters.storage });
}
