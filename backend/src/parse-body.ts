import * as v from 'valibot';
import { ApiError } from './api-error.ts';

/** Throws an `ApiError` that names the first invalid field, without its value. */
export function parseBody<Output>(schema: v.GenericSchema<unknown, Output>, body: unknown): Output {
  const result = v.safeParse(schema, body, { abortEarly: true });
  if (!result.success) {
    throw new ApiError('invalidRequest', `${v.getDotPath(result.issues[0]) ?? 'The body'} is missing or invalid`);
  }
  return result.output;
}
