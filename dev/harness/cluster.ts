import { createFleetFixtures, type FleetFixtures } from './fleetFixtures';
import { startLoopbackGateway, type LoopbackGateway } from './loopbackGateway';
import { spawnProductionServer, type ServerProcess } from './serverProcess';
import { createTestStorage, type TestStorage } from './testStorage';

export interface Cluster extends TestStorage, FleetFixtures {
  gateway: LoopbackGateway;
  /** The fixtures' clients talk to process 0. `index` wraps around. */
  getProcess(index?: number): ServerProcess;
  /** Replaces process 0, on the same port, and resolves with the old process's exit code. */
  restartProcess(
    signal: NodeJS.Signals,
    changedSettings?: Record<string, string>,
  ): Promise<number | null>;
  stopCluster(): Promise<void>;
}

/** Starts `processCount` production server processes on one empty database and file directory. */
export async function startCluster(
  processCount: number,
  extraSettings: Record<string, string> = {},
): Promise<Cluster> {
  const storage = await createTestStorage();
  const gateway = await startLoopbackGateway();
  const settings = { ...gateway.settings, ...extraSettings };
  const processes = await Promise.all(
    Array.from({ length: processCount }, () => spawnProductionServer(storage, settings)),
  );
  const getProcess = (index = 0): ServerProcess => processes[index % processCount] as ServerProcess;
  return {
    ...storage,
    ...(await createFleetFixtures(storage.database, getProcess().url)),
    gateway,
    getProcess,
    async restartProcess(signal, changedSettings) {
      const exitCode = await getProcess().stopProcess(signal);
      processes[0] = await spawnProductionServer(storage, {
        ...settings,
        ...changedSettings,
        PORT: new URL(getProcess().url).port,
      });
      return exitCode;
    },
    async stopCluster() {
      gateway.stopGateway();
      await Promise.all(processes.map((server) => server.stopProcess()));
      await storage.deleteStorage();
    },
  };
}
