import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { Configuration } from '../configuration.ts';
import { drainConnectionsOnClose } from './drain-connections-on-close.ts';

/** Apple's notifications, the largest bodies, nest three certificate chains in about 20 KB. */
const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

export async function createHttpServer(configuration: Configuration): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: configuration.TRUSTED_PROXIES ?? false,
    logger: {
      level: 'warn',
      // The default serializers write the client's address and every property of an error, such as a failed row.
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: (error) => ({ type: error.name, message: error.message, stack: error.stack ?? '' }),
      },
    },
  });

  drainConnectionsOnClose(server);

  await server.register(rateLimit, {
    max: configuration.RATE_LIMIT_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { max }) => new ApiError('rateLimited', `The limit is ${max} requests a minute`),
  });

  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw new ApiError('notFound', 'No route has this method and path');
  });

  server.setErrorHandler((error: FastifyError | ApiError, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) {
      request.log.error({ req: request, err: error }, 'Request failed');
    }
    reply.code(statusCode);
    if (error instanceof ApiError) {
      return { code: error.code, message: error.message };
    }
    return statusCode < 500
      ? { code: 'invalidRequest', message: error.message }
      : { code: 'internalError', message: `Request ${request.id} failed` };
  });

  return server;
}
