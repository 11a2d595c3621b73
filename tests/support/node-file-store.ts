import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer as readBuffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { NetworkError } from '../../app/src/adapters/fetch';
import {
  DiskFullError,
  type FileEntry,
  type FileStore,
  type FileTransferRequest,
  type FileTransferResult,
} from '../../app/src/adapters/file-store';
import { AbortError } from '../../app/src/utilities/abort-error';
import { nodeStandardFetch } from './node-fetch';
import type { TestProcess } from './test-process';

export interface NodeFileStore extends FileStore {
  /** Falls as files are written. A write that exceeds it rejects with `DiskFullError`. */
  freeSpaceBytes: number;
  /** When true, an interrupted transfer writes nothing, as in an iOS background session. */
  doesWriteOnCompletion: boolean;
  /** A transfer drops the bytes past this limit and still succeeds, as react-native-blob-util does on iOS. */
  silentWriteLimitBytes: number;
}

/** As on Android, a response of unknown length reports 0 received bytes. */
async function* readChunks(response: Response, onProgress: FileTransferRequest['onProgress']) {
  const contentLength = response.headers.get('content-length');
  const totalBytes = contentLength === null ? null : Number(contentLength);
  let receivedBytes = 0;
  for await (const chunk of response.body ?? []) {
    yield chunk;
    receivedBytes += chunk.byteLength;
    onProgress(totalBytes === null ? 0 : receivedBytes, totalBytes);
  }
}

/** Real files under `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string, { runOperation }: TestProcess): NodeFileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  async function getFileSize(relativePath: string): Promise<number | null> {
    return (await stat(resolvePath(relativePath)).catch(() => null))?.size ?? null;
  }

  async function writeChunks(request: FileTransferRequest, chunks: AsyncIterable<Uint8Array> | Uint8Array[]) {
    await mkdir(path.dirname(resolvePath(request.path)), { recursive: true });
    const file = await open(resolvePath(request.path), request.shouldAppend ? 'a' : 'w');
    let remainingBytes = fileStore.silentWriteLimitBytes;
    try {
      for await (const chunk of chunks) {
        if (chunk.byteLength > fileStore.freeSpaceBytes) {
          throw new DiskFullError(`Writing ${request.path} exceeds freeSpaceBytes ${fileStore.freeSpaceBytes}`);
        }
        const { bytesWritten } = await file.write(chunk.subarray(0, remainingBytes));
        remainingBytes -= bytesWritten;
        fileStore.freeSpaceBytes -= bytesWritten;
      }
    } finally {
      await file.close();
    }
  }

  async function transferFile(request: FileTransferRequest): Promise<FileTransferResult> {
    const { url, headers, signal } = request;
    const response = await nodeStandardFetch(url, { headers, signal, redirect: 'manual' });
    const chunks = readChunks(response, request.onProgress);
    await writeChunks(request, fileStore.doesWriteOnCompletion ? [await readBuffer(chunks)] : chunks);
    return { status: response.status, getHeader: (name) => response.headers.get(name) };
  }

  async function deletePath(relativePath: string): Promise<void> {
    const sizeBytes = await getFileSize(relativePath);
    await rm(resolvePath(relativePath), { recursive: true, force: true });
    fileStore.freeSpaceBytes += sizeBytes ?? 0;
  }

  async function listFiles(directory: string): Promise<FileEntry[]> {
    const names = await readdir(resolvePath(directory)).catch(() => []);
    return Promise.all(
      names.map(async (name) => ({ name, sizeBytes: (await getFileSize(`${directory}/${name}`)) ?? 0 })),
    );
  }

  const fileStore: NodeFileStore = {
    freeSpaceBytes: 50e9,
    doesWriteOnCompletion: false,
    silentWriteLimitBytes: Infinity,
    getFileUrl: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    getFileSize: (relativePath) => runOperation(() => getFileSize(relativePath)),
    listFiles: (directory) => runOperation(() => listFiles(directory)),
    getFreeSpaceBytes: () => Promise.resolve(fileStore.freeSpaceBytes),
    moveFile: (sourcePath, destinationPath) =>
      runOperation(() => rename(resolvePath(sourcePath), resolvePath(destinationPath))),
    deletePath: (relativePath) => runOperation(() => deletePath(relativePath)),
    downloadFile: (request) =>
      runOperation((signal) => transferFile({ ...request, signal }), request.signal).catch((error: unknown) => {
        if (error instanceof DiskFullError) {
          throw error;
        }
        throw request.signal.aborted
          ? new AbortError()
          : new NetworkError('unreachable', `The transfer to ${request.path} failed`);
      }),
  };
  return fileStore;
}
