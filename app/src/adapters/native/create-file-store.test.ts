import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { link, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTemporaryDirectory } from '../../../../tests/support/cleanup';
import { NetworkError } from '../fetch';
import { DiskFullError, type FileStore, type FileTransferRequest } from '../file-store';
import { createFileStore, type FileSystem } from './create-file-store';

const REQUEST: FileTransferRequest = {
  url: 'http://127.0.0.1/track',
  headers: {},
  path: 'server/track',
  shouldAppend: false,
  isWifiOnly: false,
  onProgress: () => undefined,
  signal: new AbortController().signal,
};

/** Real files, with the stricter platform's behavior in each react-native-blob-util call. */
function createFileSystem(freeBytes: number): FileSystem {
  return {
    exists: (filePath) => Promise.resolve(existsSync(filePath)),
    async mkdir(directory) {
      await mkdir(directory, { recursive: !existsSync(directory) });
    },
    async mv(sourcePath, destinationPath) {
      await link(sourcePath, destinationPath);
      await rm(sourcePath);
      return true;
    },
    unlink: (filePath) => rm(filePath, { recursive: true }),
    df: () => Promise.resolve({ internal_free: String(freeBytes) }),
    lstat(target) {
      const filePaths = statSync(target).isFile()
        ? [target]
        : readdirSync(target).map((name) => path.join(target, name));
      return Promise.resolve(
        filePaths.map((filePath) => ({ filename: path.basename(filePath), size: String(statSync(filePath).size) })),
      );
    },
  };
}

function createFixture(freeBytes = 10e9) {
  const rootDirectory = path.join(createTemporaryDirectory(), 'app data #1');
  mkdirSync(path.join(rootDirectory, 'server'), { recursive: true });
  writeFileSync(path.join(rootDirectory, 'server/old'), 'old');
  writeFileSync(path.join(rootDirectory, 'server/recent'), 'recent');
  const excludeFromBackup = jest.fn(() => Promise.resolve());
  const transferFile = jest.fn((): ReturnType<FileStore['downloadFile']> =>
    Promise.resolve({ status: 200, getHeader: () => null }),
  );
  const fileStore = createFileStore({
    fileSystem: createFileSystem(freeBytes),
    rootDirectory,
    excludeFromBackup,
    transferFile,
  });
  return { excludeFromBackup, fileStore, rootDirectory, transferFile };
}

it('escapes a file URL', () => {
  const { fileStore } = createFixture();

  expect(readFileSync(fileURLToPath(fileStore.getFileUrl('server/old')), 'utf8')).toBe('old');
});

it('refuses a path outside the downloads directory', async () => {
  await expect(createFixture().fileStore.deletePath('server/../..')).rejects.toThrow(RangeError);
});

it('lists sizes as numbers', async () => {
  expect(await createFixture().fileStore.listFiles('server')).toEqual([
    { name: 'old', sizeBytes: 3 },
    { name: 'recent', sizeBytes: 6 },
  ]);
});

it('treats a missing path as no error', async () => {
  const { fileStore } = createFixture();

  await fileStore.deletePath('missing');

  expect(await fileStore.getFileSize('missing')).toBeNull();
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

it('replaces the destination of a move', async () => {
  const { fileStore } = createFixture();

  await fileStore.moveFile('server/recent', 'server/old');

  expect(await fileStore.listFiles('server')).toEqual([{ name: 'old', sizeBytes: 6 }]);
});

it('keeps the destination when the source of a move is missing', async () => {
  const { fileStore } = createFixture();

  await expect(fileStore.moveFile('server/missing', 'server/old')).rejects.toThrow('sourcePath server/missing');

  expect(await fileStore.getFileSize('server/old')).toBe(3);
});

it('excludes the downloads directory from backups', async () => {
  const { excludeFromBackup, fileStore, rootDirectory } = createFixture();

  await fileStore.downloadFile(REQUEST);

  expect(excludeFromBackup).toHaveBeenCalledWith(rootDirectory);
});

it.each([
  [10e9, NetworkError],
  [1e6, DiskFullError],
])('classifies a failed transfer that leaves %d bytes free', async (freeBytes, expectedError) => {
  const { fileStore, transferFile } = createFixture(freeBytes);
  transferFile.mockRejectedValue(new NetworkError('unreachable', 'Download interrupted'));

  await expect(fileStore.downloadFile(REQUEST)).rejects.toThrow(expectedError);
});

it('rejects a transfer that reports success on a full disk', async () => {
  await expect(createFixture(0).fileStore.downloadFile(REQUEST)).rejects.toThrow(DiskFullError);
});
