import type { HttpResource } from './fetch';

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

export interface FileTransferRequest extends HttpResource {
  path: string;
  /** Appends the response body to the file at `path` instead of replacing it. */
  shouldAppend: boolean;
  /** Keeps an iOS background transfer off mobile data while JavaScript is suspended. */
  isWifiOnly: boolean;
  onProgress: (receivedBytes: number, totalBytes: number | null) => void;
  signal: AbortSignal;
}

export interface FileTransferResult {
  status: number;
  getHeader: (name: string) => string | null;
}

export class DiskFullError extends Error {
  override readonly name = 'DiskFullError';
}

/**
 * The downloads directory, which is excluded from cloud backups. Every path is relative to it, because iOS moves
 * the app container on update.
 */
export interface FileStore {
  getFileUrl: (path: string) => string;
  /** Returns `null` when no file exists at `path`. */
  getFileSize: (path: string) => Promise<number | null>;
  /** Returns no entries when `directory` does not exist. */
  listFiles: (directory: string) => Promise<FileEntry[]>;
  /** Replaces a file at `destinationPath`. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
  getFreeSpaceBytes: () => Promise<number>;
  /**
   * Writes the response body to `request.path`, whatever the status, creating its directory. Redirects are not
   * followed. Rejects with `NetworkError`, `DiskFullError` or `AbortError`, and can leave a partial file.
   */
  downloadFile: (request: FileTransferRequest) => Promise<FileTransferResult>;
}
