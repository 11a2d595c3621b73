import { screen } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { renderTestApp } from '../support/render-test-app';
import { pressControl, pressDialogButton, submitAddServerForm } from '../support/screen-actions';
import { SERVER_KINDS, startTestServer } from '../support/test-server';

async function openAddServer() {
  const app = await renderTestApp();
  await pressControl('Add server');
  return app;
}

it.each(SERVER_KINDS)('refuses a wrong %s password and saves nothing', async (kind) => {
  const server = await startTestServer({ kind });
  const { services, adapters } = await openAddServer();

  await submitAddServerForm({ ...server, password: 'incorrect' });

  expect(await screen.findByText('Wrong user name or password')).toBeOnTheScreen();
  expect(services.servers.store.getState().servers).toEqual([]);
  expect(adapters.storage.secrets.size).toBe(0);
});

it('keeps what was typed when the server is unreachable', async () => {
  const server = await startTestServer();
  await server.stop();
  await openAddServer();

  await submitAddServerForm(server);

  await screen.findByText(/^Server unreachable/);
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url);
});

it.each(SERVER_KINDS)('opens Home after a sign-in with a %s address copied from the browser', async (kind) => {
  const server = await startTestServer({ kind, library: createNumberedLibrary(1, 1) });
  await openAddServer();

  await submitAddServerForm({
    ...server,
    url: ` ${server.url.toUpperCase()}/web/index.html#/home `,
    userName: `${server.userName} `,
  });

  expect(await screen.findByText('Recently added')).toBeOnTheScreen();
});

it('says that a server without music is empty', async () => {
  const server = await startTestServer({ library: { albums: [] } });
  await openAddServer();

  await submitAddServerForm(server);

  expect(await screen.findByText('No music found on this server')).toBeOnTheScreen();
});

describe('an address without a scheme that answers only over HTTP', () => {
  async function submitAddressWithoutScheme() {
    const server = await startTestServer({ library: createNumberedLibrary(1, 1) });
    const app = await openAddServer();
    await submitAddServerForm({ ...server, url: server.url.replace('http://', '') });
    return { app, server };
  }

  it('receives no password when the user declines', async () => {
    const { app, server } = await submitAddressWithoutScheme();

    await pressDialogButton(app, 'Cancel');

    await screen.findByRole('button', { name: 'Sign in', busy: false });
    expect(server.requests.map((request) => request.path)).toEqual(['/System/Info/Public']);
  });

  it('is saved when the user confirms', async () => {
    const { app } = await submitAddressWithoutScheme();

    await pressDialogButton(app, 'Connect');

    expect(await screen.findByText('Recently added')).toBeOnTheScreen();
  });
});
