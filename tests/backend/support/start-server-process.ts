import { spawn } from 'node:child_process';
import path from 'node:path';
import type { StoreStandIns } from './start-store-stand-ins';

export interface ServerProcess {
  url: string;
  /** Returns everything written to standard output and standard error. */
  getOutput: () => string;
  /** Sends SIGTERM and returns the exit code. */
  stop: () => Promise<number | null>;
}

/** Runs a TypeScript file with Node, under `commandPrefix` if given, and waits until it prints its port as JSON. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
  commandPrefix: string[] = [],
): Promise<ServerProcess> {
  const nodeCommand = [process.execPath, '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON', ...nodeArguments];
  const [command = '', ...commandArguments] = [...commandPrefix, ...nodeCommand];
  const child = spawn(command, commandArguments, { env: { NODE_ENV: 'production', ...environment } });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  let output = '';

  const port = await new Promise<string>((resolve, reject) => {
    function handleOutput(chunk: Buffer): void {
      output += chunk.toString();
      const printedPort = /"port":(\d+)}/.exec(output)?.[1];
      if (printedPort) {
        resolve(printedPort);
      }
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    child.once('error', reject);
    child.once('close', (code) => reject(new Error(`The server exited with code ${code}:\n${output}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

/** Starts the real backend, with its store requests sent to `stores`. */
export function startBackendProcess(
  stores: StoreStandIns,
  environment: { DATABASE_URL: string } & Record<string, string>,
  commandPrefix?: string[],
): Promise<ServerProcess> {
  return startServerProcess(
    [path.join(__dirname, 'backend-entry.ts'), stores.origin],
    { ...stores.backendEnvironment, PORT: '0', RATE_LIMIT_PER_MINUTE: '100000000', ...environment },
    commandPrefix,
  );
}
