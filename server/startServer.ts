import { SECOND_MS } from '../contracts/calendar';
import type { Dependencies } from './dependencies';
import { maintainHistoryPartitions } from './features/history/partitions';
import type { Api } from './http/api';
import { startWorker } from './jobs/startWorker';

const SHUTDOWN_GRACE_MS = 15 * SECOND_MS;
const IDLE_SWEEP_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  /** Settles when the job worker stops, whether through `stopServer` or through a failure. */
  workerExit: Promise<void>;
  stopServer(): Promise<void>;
}

/** Starts background jobs and listens. The database must be migrated. */
export async function startServer(
  api: Api,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const { database, clock, logger } = dependencies;
  // The default partition takes reports until the hourly job succeeds, so a failure is not fatal.
  await maintainHistoryPartitions(database, clock.now()).catch((error: unknown) =>
    logger.error({ err: error }, 'partition maintenance failed'),
  );
  const url = await api.listen({ ...address, backlog: 4096 });
  const worker = await startWorker(dependencies);
  return {
    url,
    workerExit: worker.promise,
    async stopServer() {
      // A keep-alive connection that was busy at the start of the shutdown would otherwise stay open.
      const idleSweep = setInterval(
        () => api.server.closeIdleConnections(),
        IDLE_SWEEP_INTERVAL_MS,
      );
      const deadline = setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([api.close(), worker.stop()]);
      clearInterval(idleSweep);
      clearTimeout(deadline);
      await database.destroy();
    },
  };
}
