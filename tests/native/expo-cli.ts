import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

/** Runs a program of the expo package offline and returns its standard output. */
export async function runExpoProgram(
  program: 'cli' | 'autolinking',
  programArguments: string[],
  { cwd = APP_DIRECTORY, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): Promise<string> {
  const programPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin', program);
  const { stdout } = await promisify(execFile)(process.execPath, [programPath, ...programArguments], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  return stdout;
}

export interface LinkedModule {
  packageName: string;
  /** Android only. */
  projects?: { name: string; sourceDir: string; modules: { classifier: string }[] }[];
  /** iOS only. */
  modules?: { class: string }[];
  appDelegateSubscribers?: string[];
}

export async function resolveExpoModules(platform: 'android' | 'apple'): Promise<LinkedModule[]> {
  const output = await runExpoProgram('autolinking', ['resolve', '--platform', platform, '--json']);
  return (JSON.parse(output) as { modules: LinkedModule[] }).modules;
}

/** Returns the Gradle project directory of every autolinked Expo module and React Native library. */
export async function resolveAndroidLibraryDirectories(): Promise<string[]> {
  const output = await runExpoProgram('autolinking', ['react-native-config', '--platform', 'android', '--json']);
  const config = JSON.parse(output) as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  const projects = [
    ...Object.values(config.dependencies).map((dependency) => dependency.platforms.android),
    ...(await resolveExpoModules('android')).flatMap((linkedModule) => linkedModule.projects ?? []),
  ];
  return projects.map((project) => project.sourceDir);
}
