import { fileURLToPath } from 'node:url';
import { claimDirectory } from './adapters/claimDirectory';
import { createDirectoryFileStore } from './adapters/directoryFileStore';
import { createHttpSmsGateway } from './adapters/httpSmsGateway';
import { readSettings } from './config/settings';
import { loadEnvironment } from './config/settingsReader';
import { createServer } from './createServer';
import { startConnectionMonitor } from './database/connectionMonitor';
import { Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './config/dependencies';
import { exitWithError } from './utils/exitWithError';
import { hasStoredFiles } from './common/files/repository';
import { isJobQueueConnectionError } from './jobs/connectionError';
import { createLogger } from './utils/logger';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const { databaseUrl, filesDirectory, address, smsGateway, config } =
    readSettings(loadEnvironment());
  const logger = createLogger('info');
  process.on('unhandledRejection', (error) => {
    if (isJobQueueConnectionError(error)) return logger.warn({ err: error }, 'job release failed');
    logger.fatal({ err: error }, 'unhandled rejection');
    process.exit(1);
  });
  const dependencies: Dependencies = {
    database: new Database(databaseUrl, logger),
    smsGateway: createHttpSmsGateway(smsGateway),
    fileStore: createDirectoryFileStore(filesDirectory, config.secretKey),
    clock: Date,
    config: { ...config, appDirectory: fileURLToPath(new URL('../app', import.meta.url)) },
    logger,
  };
  const stopMonitor = startConnectionMonitor(dependencies.database, logger);
  const installationId = await migrateDatabase(dependencies.database, config.secretKey);
  await claimDirectory(filesDirectory, installationId, await hasStoredFiles(dependencies.database));
  const stopSignal = new Promise<string>((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const stopServer = await startServer(await createServer(dependencies), dependencies, address);

  logger.info({ signal: await stopSignal }, 'shutting down');
  await stopServer();
  stopMonitor();
}

await runServer().catch(exitWithError);
