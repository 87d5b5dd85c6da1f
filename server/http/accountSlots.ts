import { EventEmitter, once } from 'node:events';
import type { RouteHandlerMethod } from 'fastify';
import { SECOND_MS } from '../../contracts/calendar';
import { AppError } from '../utils/errors';

/** Lets a burst of quick requests pass in turn. */
const SLOT_WAIT_TIMEOUT_MS = 2 * SECOND_MS;

/** Wraps `handler` so that it processes at most `slotCount` requests of one account at once. */
export function limitAccountConcurrency(
  handler: RouteHandlerMethod,
  slotCount: number,
): RouteHandlerMethod {
  const activeCounts = new Map<string, number>();
  const releases = new EventEmitter().setMaxListeners(0);
  const getActiveCount = (userId: string): number => activeCounts.get(userId) ?? 0;

  async function acquireSlot(userId: string): Promise<void> {
    let signal: AbortSignal | undefined;
    while (getActiveCount(userId) >= slotCount) {
      signal ??= AbortSignal.timeout(SLOT_WAIT_TIMEOUT_MS);
      await once(releases, userId, { signal }).catch(() => {
        throw new AppError('TOO_MANY_TRANSFERS');
      });
    }
    activeCounts.set(userId, getActiveCount(userId) + 1);
  }

  function releaseSlot(userId: string): void {
    if (getActiveCount(userId) > 1) activeCounts.set(userId, getActiveCount(userId) - 1);
    else activeCounts.delete(userId);
    releases.emit(userId);
  }

  return async function handleInSlot(request, reply) {
    await acquireSlot(request.actor.id);
    try {
      return await handler.call(this, request, reply);
    } finally {
      releaseSlot(request.actor.id);
    }
  };
}
