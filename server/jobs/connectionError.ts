import { mapDatabaseError } from '../database/errorMapping';

const JOB_QUEUE_STACK_FRAME = /^\s+at .*[\\/]graphile-worker[\\/]/m;

/**
 * Tells whether `error` is a database outage in a query of graphile-worker. The library does not
 * await a job's release, so that error is an unhandled rejection. Its batched release handles the
 * error, but then stops taking jobs.
 */
export function isJobQueueConnectionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    mapDatabaseError(error) === 'SERVICE_UNAVAILABLE' &&
    JOB_QUEUE_STACK_FRAME.test(error.stack ?? '')
  );
}
