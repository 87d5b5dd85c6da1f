import { claimDirectory } from '../server/adapters/claimDirectory';
import { createDirectoryFileStore } from '../server/adapters/directoryFileStore';
import { readFeatureConfig } from '../server/config/settings';
import { SettingsReader } from '../server/config/settingsReader';
import { createServer } from '../server/createServer';
import { Database } from '../server/database/database';
import { migrateDatabase } from '../server/database/migrate';
import type { Dependencies } from '../server/config/dependencies';
import { insertIngestKey } from '../server/features/telemetry/ingestion/keys/repository';
import { createLogger } from '../server/utils/logger';
import { generateToken, hashToken } from '../server/utils/secrets';
import { startServer } from '../server/startServer';
import { ApiClient } from './apiClient';
import { TEST_LOGINS } from './demoFleet';
import { registerDevRoutes } from './devRoutes';
import { prepareDevStorage } from './devStorage';
import { createFleetFixtures } from './harness/fleetFixtures';
import { seedDemoFleet } from './seedDemoFleet';
import { startSimulator } from './simulator/startSimulator';
import { SmsInbox } from './smsInbox';

const DEV_SECRET_KEY = Buffer.alloc(32, 'tipahiya-dev');
const SIMULATOR_KEY_NAME = 'Simulator';

interface DevServerOptions {
  address: { host: string; port: number };
  apiUrl: string;
  appOrigins: string[];
  forcesReset: boolean;
}

async function replaceSimulatorKey(database: Database): Promise<string> {
  const key = generateToken();
  await database.deleteFrom('ingestKeys').where('name', '=', SIMULATOR_KEY_NAME).execute();
  await insertIngestKey(database, { name: SIMULATOR_KEY_NAME, keyHash: hashToken(key) });
  return key;
}

/** Starts the real server with stand-ins, and the simulator. Returns a function that stops both. */
export async function startDevServer({
  address,
  apiUrl,
  appOrigins,
  forcesReset,
}: DevServerOptions): Promise<() => Promise<void>> {
  const storage = await prepareDevStorage(forcesReset);
  const logger = createLogger('warn');
  const database = new Database(storage.databaseUrl, logger);
  const smsInbox = new SmsInbox(({ phone, text }) => console.log(`SMS to ${phone}: ${text}`));
  const fleet = {
    fleetName: 'Demo Fleet',
    officePhone: '0000000000',
    publicUrl: 'https://fleet.example/app',
    mapTileUrl: `${apiUrl}/dev/tiles/{z}/{x}/{y}`,
    mapAttribution: 'Demo map: invented streets',
  };
  const dependencies: Dependencies = {
    database,
    smsGateway: smsInbox,
    fileStore: createDirectoryFileStore(storage.filesDirectory, DEV_SECRET_KEY),
    clock: Date,
    config: { ...readFeatureConfig(new SettingsReader({})), secretKey: DEV_SECRET_KEY, fleet },
    logger,
  };
  await claimDirectory(
    storage.filesDirectory,
    await migrateDatabase(database, DEV_SECRET_KEY),
    false,
  );
  const api = await createServer(dependencies);
  registerDevRoutes(api, {
    appOrigins,
    smsInbox,
    runCommand: (command) => simulator.runCommand(command),
  });
  const stopServer = await startServer(api, dependencies, address);
  const loopbackUrl = `http://127.0.0.1:${address.port}`;

  if (storage.needsSeed) {
    console.log('Seeding the demo fleet...');
    await seedDemoFleet(
      await createFleetFixtures(database, loopbackUrl, { staffFields: TEST_LOGINS.staff }),
    );
    await storage.markSeeded();
  }
  const simulator = await startSimulator(
    dependencies,
    new ApiClient(loopbackUrl, await replaceSimulatorKey(database)),
  );
  return () => {
    simulator.stopSimulator();
    return stopServer();
  };
}
