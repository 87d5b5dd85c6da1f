import { addJobAdhoc, Logger, runMigrations } from 'graphile-worker';
import { afterAll, expect, it } from 'vitest';
import { startDatabaseRelay } from '../../dev/harness/databaseRelay';
import { createTestStorage } from '../../dev/harness/testStorage';
import { Database } from '../database/database';
import { checkConnection } from '../database/queryHelpers';
import { createLogger } from '../utils/logger';
import { isJobQueueConnectionError } from './connectionError';

const logger = new Logger(() => () => {});
const storage = await createTestStorage();
afterAll(() => storage.deleteStorage());

it('accepts an outage in a query of the job queue, and not in any other query', async () => {
  const relay = await startDatabaseRelay(storage.databaseUrl);
  const database = new Database(relay.databaseUrl, createLogger('silent'));
  await Promise.all([checkConnection(database), checkConnection(database)]);
  relay.silenceConnections();
  const results = Promise.all([
    runMigrations({ pgPool: database.pool, logger }).catch(isJobQueueConnectionError),
    checkConnection(database).catch(isJobQueueConnectionError),
  ]);
  relay.stopRelay();
  expect(await results).toEqual([true, false]);
});

it("rejects the job queue's other errors", async () => {
  const options = { pgPool: storage.database.pool, logger };
  const overlongTaskName = 'x'.repeat(200);
  expect(await addJobAdhoc(options, overlongTaskName).catch(isJobQueueConnectionError)).toBe(false);
});
