import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFile } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { chromium, type Page } from 'playwright-core';
import { registerCleanup } from '../support/cleanup';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.wasm': 'application/wasm',
};

export function findChromiumPath(): string {
  const environment: Record<string, string | undefined> = process.env;
  const { CHROMIUM_PATH, PATH = '' } = environment;
  const candidatePaths = PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath = CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('The browser tests need Chromium on PATH, or its path in CHROMIUM_PATH');
  }
  return chromiumPath;
}

/** Builds the browser preview into `outputDirectory` and serves it on loopback. */
export async function startPreviewServer(outputDirectory: string): Promise<Server> {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  } as const;
  await promisify(execFile)(
    'npm',
    ['run', 'export', '-w', 'dev/browser', '--', '--no-minify', '--output-dir', outputDirectory],
    { env },
  );
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = path.join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
    readFile(filePath, (error, content) => {
      response
        .writeHead(error ? 404 : 200, {
          'content-type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
        })
        .end(content);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Opens `url` at phone size, in a browser that can resolve no other host. The test fails on an uncaught error. */
export async function openPhonePage(url: string): Promise<Page> {
  const args = ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'];
  // The empty path selects a temporary profile. SQLite is several times slower in an incognito context.
  const context = await chromium.launchPersistentContext('', {
    executablePath: findChromiumPath(),
    args,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  });
  registerCleanup(() => context.close());
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  registerCleanup(() => expect(pageErrors).toEqual([]));
  await page.goto(url);
  return page;
}
