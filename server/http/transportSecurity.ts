import type { Socket } from 'node:net';
import type { FastifyRequest } from 'fastify';
import type { ServerConfig } from '../config/dependencies';
import { AppError } from '../utils/errors';
import type { Api } from './api';

/** Refuses cleartext behind a proxy, and keeps API responses out of caches. */
export function registerTransportSecurity(api: Api, { trustedProxies }: ServerConfig): void {
  // `request.protocol` parses the peer's address on every call, although it is fixed per socket.
  const trustedSockets = new WeakSet<Socket>();

  function isSecure(request: FastifyRequest): boolean {
    if (trustedSockets.has(request.socket) && request.headers['x-forwarded-proto'] === 'https')
      return true;
    if (request.protocol !== 'https') return false;
    trustedSockets.add(request.socket);
    return true;
  }

  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    const isRefused =
      trustedProxies && !isSecure(request) && request.routeOptions.url !== '/health';
    done(isRefused ? new AppError('HTTPS_REQUIRED') : undefined);
  });
}
