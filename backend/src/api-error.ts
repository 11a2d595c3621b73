/** An error whose message is safe to send and to log. Fastify reads `statusCode`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
  }
}

const STATUS_CODES = {
  invalidRequest: 400,
  unauthenticated: 401,
  notFound: 404,
  invalidReceipt: 422,
  rateLimited: 429,
  databaseUnavailable: 503,
  storeUnavailable: 503,
};

export type ApiErrorCode = keyof typeof STATUS_CODES;
