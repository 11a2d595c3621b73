import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { NetworkError } from '../../app/src/adapters/fetch';
import type { FileEntry, FileStore, FileTransferRequest, FileTransferResult } from '../../app/src/adapters/file-store';
import { AbortError } from '../../app/src/utilities/abort-error';
import { nodeStandardFetch } from './node-fetch';
import type { TestProcess } from './test-process';

export interface NodeFileStore extends FileStore {
  freeSpaceBytes: number;
}

/** Real files under `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string, { runOperation }: TestProcess): NodeFileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  async function getFileSize(relativePath: string): Promise<number | null> {
    return (await stat(resolvePath(relativePath)).catch(() => null))?.size ?? null;
  }

  async function transferFile(request: FileTransferRequest): Promise<FileTransferResult> {
    const { url, headers, signal } = request;
    const response = await nodeStandardFetch(url, { headers, signal, redirect: 'manual' });
    const contentLength = response.headers.get('content-length');
    await mkdir(path.dirname(resolvePath(request.path)), { recursive: true });
    const file = await open(resolvePath(request.path), request.shouldAppend ? 'a' : 'w');
    try {
      let receivedBytes = 0;
      for await (const chunk of response.body ?? []) {
        await file.write(chunk);
        receivedBytes += chunk.byteLength;
        request.onProgress(receivedBytes, contentLength === null ? null : Number(contentLength));
      }
    } finally {
      await file.close();
    }
    return { status: response.status, getHeader: (name) => response.headers.get(name) };
  }

  async function listFiles(directory: string): Promise<FileEntry[]> {
    const names = await readdir(resolvePath(directory)).catch(() => []);
    return Promise.all(
      names.map(async (name) => ({ name, sizeBytes: (await getFileSize(`${directory}/${name}`)) ?? 0 })),
    );
  }

  const fileStore: NodeFileStore = {
    freeSpaceBytes: 50e9,
    getFileUrl: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    getFileSize: (relativePath) => runOperation(() => getFileSize(relativePath)),
    listFiles: (directory) => runOperation(() => listFiles(directory)),
    getFreeSpaceBytes: () => Promise.resolve(fileStore.freeSpaceBytes),
    moveFile: (sourcePath, destinationPath) =>
      runOperation(() => rename(resolvePath(sourcePath), resolvePath(destinationPath))),
    deletePath: (relativePath) => runOperation(() => rm(resolvePath(relativePath), { recursive: true, force: true })),
    downloadFile: (request) =>
      runOperation((signal) => transferFile({ ...request, signal }), request.signal).catch(() => {
        throw request.signal.aborted
          ? new AbortError()
          : new NetworkError('unreachable', `The transfer to ${request.path} failed`);
      }),
  };
  return fileStore;
}
