import { NetworkError } from '../../app/src/adapters/fetch';
import type { FileStore } from '../../app/src/adapters/file-store';
import { AbortError } from '../../app/src/utilities/abort-error';

/** Keeps downloads in the browser's Cache Storage, and serves them through object URLs. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open('downloads');
  const files = new Map<string, { blob: Blob; url: string }>();
  const getCacheKey = (path: string) => `/${encodeURIComponent(path)}`;
  const registerFile = (path: string, blob: Blob) => files.set(path, { blob, url: URL.createObjectURL(blob) });
  const getPathsUnder = (directory: string) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    registerFile(decodeURIComponent(new URL(request.url).pathname.slice(1)), (await response?.blob()) ?? new Blob());
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await cache.put(getCacheKey(path), new Response(blob));
    registerFile(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    URL.revokeObjectURL(files.get(path)?.url ?? '');
    files.delete(path);
    await cache.delete(getCacheKey(path));
  }

  return {
    getFileUrl: (path) => files.get(path)?.url ?? 'blob:missing',
    getFileSize: (path) => Promise.resolve(files.get(path)?.blob.size ?? null),
    listFiles: (directory) =>
      Promise.resolve(
        getPathsUnder(directory).map((path) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: files.get(path)?.blob.size ?? 0,
        })),
      ),
    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, files.get(sourcePath)?.blob ?? new Blob());
      await deleteFile(sourcePath);
    },
    async deletePath(path) {
      await Promise.all([path, ...getPathsUnder(path)].map(deleteFile));
    },
    async getFreeSpaceBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async downloadFile({ url, headers, signal, path, shouldAppend, onProgress }) {
      try {
        const response = await fetch(url, { headers, signal, redirect: 'manual' });
        const body = await response.blob();
        onProgress(body.size, body.size);
        await writeFile(path, shouldAppend ? new Blob([files.get(path)?.blob ?? '', body]) : body);
        return { status: response.status, getHeader: (name) => response.headers.get(name) };
      } catch {
        throw signal.aborted ? new AbortError() : new NetworkError('unreachable', `The transfer to ${path} failed`);
      }
    },
  };
}
