import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEVELOPMENT_PORTS } from './development-ports';
import { startFakeMediaServer } from './fake-media-server/start-fake-media-server';
import { startFakeRenderer } from './fake-renderer/start-fake-renderer';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return lanAddress.address;
}

/** Runs Expo without its interactive menu, which two processes could not share. This process exits when Expo does. */
function startBundler(command: string): void {
  const expoOptions = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const bundler = spawn(command, {
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...expoOptions },
  });
  bundler.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => bundler.kill());
}

async function startDevelopment(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = isLan ? getLanAddress() : '127.0.0.1';

  const lines = [
    `Browser preview  http://localhost:${DEVELOPMENT_PORTS.preview}`,
    `Metro (phone)    http://${host}:${DEVELOPMENT_PORTS.metro}`,
  ];
  for (const kind of ['jellyfin', 'emby'] as const) {
    const { url, userName, password } = await startFakeMediaServer({ kind, host, port: DEVELOPMENT_PORTS[kind] });
    lines.push(`${`Fake ${kind}`.padEnd(16)} ${url}  user name: ${userName}  password: ${password}`);
  }
  const renderer = await startFakeRenderer({ port: DEVELOPMENT_PORTS.renderer, reachableHosts: [host, 'localhost'] });
  lines.push(`Fake renderer    ${renderer.url}  "${renderer.settings.name}" in the preview's Cast Picker (silent)`);
  console.log(`\n${lines.join('\n')}\n`);

  startBundler(
    `npm exec -w dev/phone -- expo start --dev-client --port ${DEVELOPMENT_PORTS.metro} ${isLan ? '--lan' : '--localhost'}`,
  );
  startBundler(`npm start -s -w dev/browser -- --localhost --port ${DEVELOPMENT_PORTS.preview}`);
}

void startDevelopment();
