import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { registerCleanup } from '../support/cleanup';

const MAX_OUTPUT_BYTES = 512 * 1024 * 1024;

function createMissingProgramError(program: string, cause: unknown): Error {
  return new Error(`The interop tests need ${program} on PATH`, { cause });
}

/** Starts `program`, which runs until the end of the current test. */
export async function startProgram(program: string, args: string[], env: NodeJS.ProcessEnv): Promise<ChildProcess> {
  const child = spawn(program, args, { env, stdio: ['ignore', 'pipe', 'ignore'] });
  await once(child, 'spawn').catch((error: unknown) => {
    throw createMissingProgramError(program, error);
  });
  const exit = once(child, 'exit');
  registerCleanup(() => {
    child.kill('SIGKILL');
    return exit;
  });
  return child;
}

/** Runs FFmpeg to completion and returns its standard output. */
export function runFfmpeg(args: string[], input?: Buffer): Buffer {
  const result = spawnSync('ffmpeg', ['-loglevel', 'error', ...args], { input, maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) {
    throw createMissingProgramError('ffmpeg', result.error);
  }
  if (result.status !== 0) {
    throw new Error(`ffmpeg exited with status ${result.status}: ${result.stderr.toString()}`);
  }
  return result.stdout;
}
