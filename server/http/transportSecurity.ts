import type { ServerConfig } from '../dependencies';
import { AppError } from '../errors';
import type { Api } from './api';

/** Refuses cleartext behind a proxy, and keeps API responses out of caches. */
export function registerTransportSecurity(api: Api, { trustedProxies }: ServerConfig): void {
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    const isCleartext =
      trustedProxies && request.protocol !== 'https' && request.routeOptions.url !== '/health';
    done(isCleartext ? new AppError('HTTPS_REQUIRED') : undefined);
  });
}
