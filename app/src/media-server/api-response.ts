import * as v from 'valibot';
import { HttpError, InvalidResponseError } from './media-server-errors';

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

export function isRedirectStatus(status: number): boolean {
  return status >= 300 && status < 400;
}

/** Resolves to `null` when the server answers 404. */
export async function ignoreNotFound<Result>(pendingResult: Promise<Result>): Promise<Result | null> {
  try {
    return await pendingResult;
  } catch (error) {
    if (error instanceof HttpError && error.status === 404) {
      return null;
    }
    throw error;
  }
}

/** Returns `undefined` for invalid JSON. The parser's own error is dropped because it quotes the text. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Throws `InvalidResponseError` with the first invalid field's path, and never with its value. */
export function parseResponseBody<Output>(schema: v.GenericSchema<unknown, Output>, body: unknown): Output {
  const result = v.safeParse(schema, body, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new InvalidResponseError(`The response has a missing or invalid ${v.getDotPath(issue) ?? 'body'}`);
  }
  return result.output;
}
