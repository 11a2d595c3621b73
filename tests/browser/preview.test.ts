import { mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Locator, Page } from 'playwright-core';
import { PAGE_SIZE } from '../../app/src/features/library/list-queries';
import type { ServerKind } from '../../app/src/media-server/server-endpoint';
import { AUDIO_FILES } from '../../dev/fake-media-server/audio/audio-files';
import type { FakeMediaServerOptions } from '../../dev/fake-media-server/start-fake-media-server';
import { createNumberedAlbum, createNumberedLibrary } from '../support/create-numbered-library';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { findChromiumPath, openPhonePage, startPreviewServer } from './preview-session';

const BUILD_TIMEOUT_MS = 600_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'music-player-preview-'));
let previewServer: Server | undefined;

beforeAll(async () => {
  // Throws before the slow build if Chromium is missing.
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

/** Goes from the first launch to Home. */
async function signIn(serverOptions: Partial<FakeMediaServerOptions>): Promise<Page> {
  const server = await startTestServer(serverOptions);
  const page = await openPhonePage(`http://127.0.0.1:${(previewServer?.address() as AddressInfo).port}`);
  await getButton(page, 'Start free trial').click();
  await getButton(page, 'Add server').click();
  await page.getByRole('textbox', { name: 'Server address' }).fill(server.url);
  await page.getByRole('textbox', { name: 'User name' }).fill(server.userName);
  await page.getByRole('textbox', { name: 'Password' }).fill(server.password);
  await getButton(page, 'Sign in').click();
  return page;
}

async function signInAndPlay(kind: ServerKind, codec: 'flac' | 'alac'): Promise<Page> {
  const albums = [{ ...createNumberedAlbum(1, 3), audioFile: AUDIO_FILES[codec] }];
  const page = await signIn({ kind, library: { albums } });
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

it('shows the name of an album in the header once its title has scrolled away', async () => {
  const page = await signIn({ library: createNumberedLibrary(1, 30) });
  await getButton(page, /^Album 1,/).click();
  await getButton(page, 'Track 1.1').hover();

  await page.mouse.wheel(0, 600);

  await waitUntil(async () => (await page.getByRole('heading', { name: 'Album 1' }).count()) === 2);
  expect(await page.getByRole('heading', { name: 'Album', exact: true }).count()).toBe(0);
});

describe('a list longer than its window of pages', () => {
  const ROW_HEIGHT = 62;
  const ROWS_PER_SCROLL = 30;
  const SCROLL_INTERVAL_MS = 150;
  const SCROLL_TIMEOUT_MS = 50_000;

  async function openTrackList(): Promise<Page> {
    const page = await signIn({ library: createNumberedLibrary(1, 1000) });
    await page.getByRole('tab', { name: 'Library' }).click();
    await page.getByRole('tab', { name: 'Tracks' }).click();
    await page.getByText('1,000 tracks', { exact: true }).waitFor();
    await getButton(page, /^Track 1\.1,/).hover();
    return page;
  }

  /** Returns the number of the track near the top of the list, or `NaN` while that position is blank. */
  function getTrackNumber(page: Page): Promise<number> {
    return page.evaluate(() =>
      Number(
        document
          .elementFromPoint(200, 190)
          ?.closest('button')
          ?.ariaLabel?.match(/^Track 1\.(\d+)/)?.[1],
      ),
    );
  }

  /** Scrolls down (1) or up (-1) until `targetNumber` is reached, and returns the number then in view. */
  async function scrollToTrack(page: Page, direction: number, targetNumber: number): Promise<number> {
    let trackNumber = NaN;
    await waitUntil(async () => {
      await page.mouse.wheel(0, direction * ROWS_PER_SCROLL * ROW_HEIGHT);
      await page.waitForTimeout(SCROLL_INTERVAL_MS);
      await waitUntil(async () => {
        trackNumber = await getTrackNumber(page);
        return !Number.isNaN(trackNumber);
      });
      return direction * (trackNumber - targetNumber) >= 0;
    }, SCROLL_TIMEOUT_MS);
    return trackNumber;
  }

  it('skips no page on the way down, and returns to its first row', async () => {
    const page = await openTrackList();

    expect(await scrollToTrack(page, 1, 550)).toBeLessThan(550 + PAGE_SIZE);
    expect(await scrollToTrack(page, -1, 1)).toBe(1);
  });
});
