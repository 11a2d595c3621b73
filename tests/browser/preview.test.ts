import { mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Locator, Page } from 'playwright-core';
import type { ServerKind } from '../../app/src/media-server/server-endpoint';
import { AUDIO_FILES } from '../../dev/fake-media-server/audio/audio-files';
import { createNumberedAlbum } from '../support/create-numbered-library';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { findChromiumPath, openPhonePage, startPreviewServer } from './preview-session';

const BUILD_TIMEOUT_MS = 600_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'music-player-preview-'));
let previewServer: Server | undefined;

beforeAll(async () => {
  findChromiumPath();
  previewServer = await startPreviewServer(outputDirectory);
}, BUILD_TIMEOUT_MS);

afterAll(() => {
  previewServer?.close();
  rmSync(outputDirectory, { recursive: true });
});

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Goes from the first launch to Now Playing. */
async function signInAndPlay(kind: ServerKind, codec: 'flac' | 'alac'): Promise<Page> {
  const server = await startTestServer({
    kind,
    library: { albums: [{ ...createNumberedAlbum(1, 3), audioFile: AUDIO_FILES[codec] }] },
  });
  const page = await openPhonePage(`http://127.0.0.1:${(previewServer?.address() as AddressInfo).port}`);
  await getButton(page, 'Start free trial').click();
  await getButton(page, 'Add server').click();
  await page.getByRole('textbox', { name: 'Server address' }).fill(server.url);
  await page.getByRole('textbox', { name: 'User name' }).fill(server.userName);
  await page.getByRole('textbox', { name: 'Password' }).fill(server.password);
  await getButton(page, 'Sign in').click();
  await getButton(page, /^Album 1,/).click();
  await getButton(page, 'Play').click();
  await getButton(page, /^Now Playing/).click();
  return page;
}

it.each([
  ['jellyfin', 'flac', 'Direct · FLAC'],
  ['emby', 'alac', 'HLS · 192 kbps'],
] as const)('signs in to %s and plays %s as "%s"', async (kind, codec, expectedBadge) => {
  const page = await signInAndPlay(kind, codec);

  // The position advances only while decoded audio is rendered.
  await page.getByText(/^0:(0[2-9]|1\d)$/).waitFor();

  expect(await page.getByText(expectedBadge).isVisible()).toBe(true);
});

it('keeps a queue order made by dragging across a reload', async () => {
  const page = await signInAndPlay('jellyfin', 'flac');
  const getQueuedTitles = () =>
    page
      .getByRole('button', { name: /^Track 1\.\d, / })
      .getByText(/^Track/)
      .allTextContents();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Queue').click();
  const handles = page.getByTestId('drag-handle');
  await handles.nth(2).hover();
  const target = await handles.nth(1).boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move((target?.x ?? 0) + 26, (target?.y ?? 0) + 10, { steps: 20 });
  await page.mouse.up();
  await waitUntil(async () => (await getQueuedTitles())[1] === 'Track 1.3');
  // Writes are ordered, so the queue is stored once this later favorite shows.
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to favorites').click();
  await getButton(page, 'Remove from favorites').waitFor();
  await page.reload();

  await getButton(page, /^Now Playing/).click();
  await getButton(page, 'Queue').click();
  await handles.first().waitFor();
  expect(await getQueuedTitles()).toEqual(['Track 1.1', 'Track 1.3', 'Track 1.2']);
});
