import { claimDirectory } from '../../server/adapters/claimDirectory';
import { createDirectoryFileStore } from '../../server/adapters/directoryFileStore';
import { readFeatureConfig } from '../../server/config/settings';
import { SettingsReader } from '../../server/config/settingsReader';
import { createServer } from '../../server/createServer';
import { migrateDatabase } from '../../server/database/migrate';
import type { Clock, Dependencies, ServerConfig } from '../../server/config/dependencies';
import type { Api } from '../../server/http/api';
import { createLogger } from '../../server/utils/logger';
import { SmsInbox } from '../smsInbox';
import { createFleetFixtures, type FleetFixtures } from './fleetFixtures';
import { createTestStorage, type TestStorage } from './testStorage';

export interface InProcessServer extends Dependencies, TestStorage {
  api: Api;
  url: string;
  smsGateway: SmsInbox;
  /** Runs `offsetMs` ahead of the system clock. */
  clock: Clock & { offsetMs: number };
  logLines: string[];
  stopServer(): Promise<void>;
}

export type TestServer = InProcessServer & FleetFixtures;

/** Migrates `storage` and starts the real server on it in this process, without background jobs. */
export async function startInProcessServer(
  storage: TestStorage,
  configOverrides: Partial<ServerConfig> = {},
  clockOffsetMs = 0,
): Promise<InProcessServer> {
  const { database, filesDirectory, secretKey } = storage;
  await claimDirectory(filesDirectory, await migrateDatabase(database, secretKey), false);
  const logLines: string[] = [];
  const clock = { offsetMs: clockOffsetMs, now: (): number => Date.now() + clock.offsetMs };
  const dependencies = {
    database,
    smsGateway: new SmsInbox(),
    fileStore: createDirectoryFileStore(filesDirectory, secretKey),
    clock,
    config: { ...readFeatureConfig(new SettingsReader({})), secretKey, ...configOverrides },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  };
  const api = await createServer(dependencies);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...storage,
    ...dependencies,
    api,
    url,
    logLines,
    async stopServer() {
      api.server.closeAllConnections();
      await api.close();
      await storage.deleteStorage();
    },
  };
}

/** Starts a server on an empty database of its own, and adds a staff account and an ingest key. */
export async function startTestServer(
  configOverrides?: Partial<ServerConfig>,
): Promise<TestServer> {
  const server = await startInProcessServer(await createTestStorage(), configOverrides);
  const { database, url, clock } = server;
  return { ...server, ...(await createFleetFixtures(database, url, { clock })) };
}
