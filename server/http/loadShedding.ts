import type { Database } from '../database/database';
import { AppError } from '../utils/errors';
import { limitAccountConcurrency } from './accountSlots';
import type { Api } from './api';
import { createTransferMonitor } from './transferMonitor';

const MAX_QUEUED_QUERIES = 500;

/**
 * Answers 503 when the connection pool's queue or a route's `maxConcurrency` is exhausted, and
 * keeps one account or a slow client from holding that capacity.
 */
export function registerLoadShedding(api: Api, database: Database): void {
  const monitorTransfer = createTransferMonitor();
  api.addHook('onRequest', (request, reply, done) => {
    monitorTransfer(reply);
    done(
      database.pool.waitingCount > MAX_QUEUED_QUERIES &&
        request.routeOptions.config.access !== 'metrics'
        ? new AppError('SERVICE_UNAVAILABLE')
        : undefined,
    );
  });

  api.addHook('onRoute', (route) => {
    const maxConcurrency = route.config?.maxConcurrency;
    if (!maxConcurrency) return;
    const { handler } = route;
    let activeCount = 0;
    route.handler = async function limitConcurrency(request, reply) {
      if (activeCount >= maxConcurrency) throw new AppError('SERVICE_UNAVAILABLE');
      activeCount += 1;
      try {
        return await handler.call(this, request, reply);
      } finally {
        activeCount -= 1;
      }
    };
  });

  // The outer wrapper, so that a request that waits here does not count towards `maxConcurrency`.
  api.addHook('onRoute', (route) => {
    const slotCount = route.config?.maxConcurrencyPerAccount;
    if (slotCount) route.handler = limitAccountConcurrency(route.handler, slotCount);
  });
}
