export interface FakeResponse {
  /** Defaults to 200. */
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
  body?: string | Buffer;
  /** Omits Content-Length, as a transcode does. */
  isChunked?: boolean;
}

export const NO_CONTENT: FakeResponse = { status: 204 };

/** Ends a request with `status`, and with `message` as a plain-text body. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly status: number;

  constructor(status: number, message = '') {
    super(message);
    this.status = status;
  }
}

/** Serves `content` with support for one byte range. */
export function createFileResponse(content: Buffer, contentType: string, rangeHeader = ''): FakeResponse {
  const headers = { 'Content-Type': contentType, 'Accept-Ranges': 'bytes' };
  const [, firstText = '', lastText = ''] = /^bytes=(\d*)-(\d*)$/.exec(rangeHeader) ?? [];
  if (firstText === '' && lastText === '') {
    return { headers, body: content };
  }
  const isSuffixRange = firstText === '';
  const start = isSuffixRange ? Math.max(content.length - Number(lastText), 0) : Number(firstText);
  const end = isSuffixRange || lastText === '' ? content.length : Math.min(Number(lastText) + 1, content.length);
  if (start >= end) {
    return { status: 416, headers: { 'Content-Range': `bytes */${content.length}` } };
  }
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${start}-${end - 1}/${content.length}` },
    body: content.subarray(start, end),
  };
}
