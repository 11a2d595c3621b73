import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface Recording {
  request: { method: string; path: string; body?: unknown; headers?: Record<string, string> };
  response: { status: number; headers: Record<string, string> | [string, string][]; body: unknown };
}

export const EMBY_DIRECTORY = 'emby-4.9.5.0';

export function readRecordedJson(serverDirectory: string, name: string): unknown {
  const { REFERENCE_DATA_DIRECTORY: dataDirectory } = process.env as Partial<Record<string, string>>;
  if (!dataDirectory) {
    throw new Error('REFERENCE_DATA_DIRECTORY must name the directory that contains media-server/responses');
  }
  return JSON.parse(
    readFileSync(path.join(dataDirectory, 'media-server/responses', serverDirectory, `${name}.json`), 'utf8'),
  );
}

export function readRecording(serverDirectory: string, name: string): Recording {
  return readRecordedJson(serverDirectory, name) as Recording;
}
