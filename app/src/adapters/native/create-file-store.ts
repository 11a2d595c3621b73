import type { FS } from 'react-native-blob-util';
import { DiskFullError, type FileStore } from '../file-store';

/** Android counts reserved blocks as free, and iOS deletes a failed transfer's file, so a full disk is not at 0. */
const FULL_DISK_FREE_BYTES = 200_000_000;

export interface FileSystem extends Pick<FS, 'exists' | 'mkdir' | 'mv' | 'unlink' | 'df'> {
  /** Lists a directory, or describes one file. `size` arrives as a string, unlike its declared type. */
  lstat: (path: string) => Promise<{ filename: string; size: number | string }[]>;
}

interface FileStoreOptions {
  fileSystem: FileSystem;
  rootDirectory: string;
  excludeFromBackup: (absolutePath: string) => Promise<void>;
  /** Takes an absolute `path`. */
  transferFile: FileStore['downloadFile'];
}

export function createFileStore({
  fileSystem,
  rootDirectory,
  excludeFromBackup,
  transferFile,
}: FileStoreOptions): FileStore {
  function resolvePath(path: string): string {
    if (path.split('/').includes('..')) {
      throw new RangeError(`path ${path} is outside the downloads directory`);
    }
    return `${rootDirectory}/${path}`;
  }

  async function createParentDirectory(path: string): Promise<void> {
    const directory = resolvePath(path.slice(0, path.lastIndexOf('/') + 1));
    try {
      await fileSystem.mkdir(directory);
    } catch (error) {
      if (!(await fileSystem.exists(directory))) {
        throw error;
      }
    }
    // The attribute is lost when the root directory is deleted and created again.
    await excludeFromBackup(rootDirectory);
  }

  async function listEntries(path: string) {
    return (await fileSystem.exists(resolvePath(path))) ? fileSystem.lstat(resolvePath(path)) : [];
  }

  async function deletePath(path: string): Promise<void> {
    const absolutePath = resolvePath(path);
    try {
      await fileSystem.unlink(absolutePath);
    } catch (error) {
      if (await fileSystem.exists(absolutePath)) {
        throw error;
      }
    }
  }

  async function getFreeSpaceBytes(): Promise<number> {
    const space = await fileSystem.df();
    return Number(space.free ?? space.internal_free);
  }

  async function assertFreeSpace(path: string): Promise<void> {
    const freeBytes = await getFreeSpaceBytes();
    if (freeBytes < FULL_DISK_FREE_BYTES) {
      throw new DiskFullError(`Writing ${path} left ${freeBytes} bytes free`);
    }
  }

  return {
    getFileUrl: (path) => `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`,
    async getFileSize(path) {
      const [entry] = await listEntries(path);
      return entry ? Number(entry.size) : null;
    },
    async listFiles(directory) {
      const entries = await listEntries(directory);
      return entries.map((entry) => ({ name: entry.filename, sizeBytes: Number(entry.size) }));
    },
    async moveFile(sourcePath, destinationPath) {
      if (!(await fileSystem.exists(resolvePath(sourcePath)))) {
        throw new Error(`No file exists at sourcePath ${sourcePath}`);
      }
      await createParentDirectory(destinationPath);
      // iOS does not move onto an existing file.
      await deletePath(destinationPath);
      await fileSystem.mv(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    deletePath,
    getFreeSpaceBytes,
    async downloadFile(request) {
      // react-native-blob-util reports a failed write as a lost connection on Android, and as success on iOS.
      try {
        await createParentDirectory(request.path);
        return await transferFile({ ...request, path: resolvePath(request.path) });
      } finally {
        if (!request.signal.aborted) {
          await assertFreeSpace(request.path);
        }
      }
    },
  };
}
