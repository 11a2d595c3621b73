import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const DRAIN_TIMEOUT_MS = 20_000;

/**
 * `server.close` ends only the connections that are between two requests. A connection that has sent nothing, or
 * whose request is in flight, would delay the exit for over a minute.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let isClosing = false;

  server.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  server.addHook('preClose', (done) => {
    isClosing = true;
    [...sockets].filter((socket) => socket.bytesRead === 0).forEach((socket) => socket.destroy());
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });

  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('Connection', 'close');
    }
    done();
  });
}
