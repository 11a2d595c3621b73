import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../support/cleanup';
import { runExpoProgram } from './expo-cli';

const EXPORT_TIMEOUT_MS = 600_000;

/** React Native ships no Hermes compiler for Linux on Arm. */
const BYTECODE_ARGUMENTS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Each path is relative to the workspace root and starts with a slash. */
let sourcePathsByPlatform: Record<'android' | 'ios', string[]>;

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  return globSync(`_expo/static/js/${platform}/*.map`, { cwd: outputDirectory }).flatMap((mapPath) => {
    const sourceMap = JSON.parse(readFileSync(path.join(outputDirectory, mapPath), 'utf8')) as { sources: string[] };
    return sourceMap.sources;
  });
}

beforeAll(async () => {
  const outputDirectory = createTemporaryDirectory();
  await runExpoProgram('cli', ['export', '--source-maps', '--output-dir', outputDirectory, ...BYTECODE_ARGUMENTS]);
  sourcePathsByPlatform = {
    android: readSourcePaths(outputDirectory, 'android'),
    ios: readSourcePaths(outputDirectory, 'ios'),
  };
}, EXPORT_TIMEOUT_MS);

describe.each(['android', 'ios'] as const)('the %s production bundle', (platform) => {
  it('holds the native adapters', () => {
    expect(sourcePathsByPlatform[platform]).toContain('/app/src/adapters/native/create-native-adapters.ts');
  });

  it('holds no development, test or backend code', () => {
    const forbiddenPattern = /^\/(dev|tests|bench|backend)\/|^\/app\/.*\.test\./;

    expect(sourcePathsByPlatform[platform].filter((sourcePath) => forbiddenPattern.test(sourcePath))).toEqual([]);
  });
});
