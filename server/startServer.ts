import { SECOND_MS } from '../contracts/calendar';
import type { Dependencies } from './config/dependencies';
import { maintainHistoryPartitions } from './features/telemetry/history/partitions';
import type { Api } from './http/api';
import { runWorker } from './jobs/runWorker';

const SHUTDOWN_GRACE_MS = 15 * SECOND_MS;
const IDLE_SWEEP_INTERVAL_MS = 100;

/** Listens and runs background jobs on a migrated database. Returns a function that stops both. */
export async function startServer(
  api: Api,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<() => Promise<void>> {
  const { database, clock, logger } = dependencies;
  // The default partition takes reports until the hourly job succeeds, so a failure is not fatal.
  await maintainHistoryPartitions(database, clock.now()).catch((error: unknown) =>
    logger.error({ err: error }, 'partition maintenance failed'),
  );
  await api.listen({ ...address, backlog: 4096 });
  const workerController = new AbortController();
  const workerExit = runWorker(dependencies, workerController.signal);

  return async () => {
    workerController.abort();
    // A keep-alive connection that was busy at the start of the shutdown would otherwise stay open.
    const idleSweep = setInterval(() => api.server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const deadline = setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([api.close(), workerExit]);
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await database.destroy();
  };
}
