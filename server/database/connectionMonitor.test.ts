import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startDatabaseRelay } from '../../dev/harness/databaseRelay';
import { createTestStorage } from '../../dev/harness/testStorage';
import { runAdminQuery } from '../../dev/postgres';
import { createLogger } from '../utils/logger';
import { startConnectionMonitor } from './connectionMonitor';
import { Database } from './database';
import { mapDatabaseError } from './errorMapping';
import { acquireTransactionLock, checkConnection } from './queryHelpers';

const TICK_INTERVAL_MS = 250;
const LONG_STATEMENT = sql`select 1 as value from pg_sleep(${(10 * TICK_INTERVAL_MS) / 1000})`;
const logger = createLogger('silent');
const storage = await createTestStorage();
afterAll(() => storage.deleteStorage());

async function connectThroughRelay() {
  const relay = await startDatabaseRelay(storage.databaseUrl);
  const database = new Database(relay.databaseUrl, logger);
  onTestFinished(() => relay.stopRelay());
  return { relay, database };
}

/** The monitor's connection is the relay's oldest. */
async function connectWithMonitor() {
  const { relay, database } = await connectThroughRelay();
  const stopMonitor = startConnectionMonitor(database, logger, TICK_INTERVAL_MS);
  onTestFinished(stopMonitor);
  await expect.poll(() => database.sessions.clients.size).toBe(1);
  return { relay, database, stopMonitor };
}

async function holdLock(database, name) {
  const transaction = await database.startTransaction().execute();
  await acquireTransactionLock(transaction, name);
  return transaction;
}

it('applies the session settings to each connection', async () => {
  const { rows } = await sql`show random_page_cost`.execute(storage.database);
  expect(rows).toEqual([{ randomPageCost: '1.1' }]);
});

it('keeps a long statement, an idle transaction and a statement that waits for its lock', async () => {
  const { database } = await connectWithMonitor();
  const transaction = await holdLock(database, 'long');
  const lockWait = acquireTransactionLock(database, 'long');
  expect((await LONG_STATEMENT.execute(database)).rows).toEqual([{ value: 1 }]);
  await transaction.commit().execute();
  await expect(lockWait).resolves.toBeUndefined();
});

it('keeps a long statement while the server refuses the monitor', async () => {
  const { database } = await connectThroughRelay();
  await checkConnection(database);
  await runAdminQuery(`alter database ${storage.databaseName} allow_connections false`);
  onTestFinished(() =>
    runAdminQuery(`alter database ${storage.databaseName} allow_connections true`),
  );
  onTestFinished(startConnectionMonitor(database, logger, TICK_INTERVAL_MS));
  expect((await LONG_STATEMENT.execute(database)).rows).toEqual([{ value: 1 }]);
});

it.each([
  ['every connection', 0],
  ["every connection but the monitor's", 1],
])('fails the query and frees its lock when %s goes silent', async (name, keptCount) => {
  const { relay, database } = await connectWithMonitor();
  const transaction = await holdLock(database, name);
  relay.silenceConnections(keptCount);
  expect(await checkConnection(transaction).catch(mapDatabaseError)).toBe('SERVICE_UNAVAILABLE');
  await expect(acquireTransactionLock(storage.database, name)).resolves.toBeUndefined();
  await expect(checkConnection(database)).resolves.toBeUndefined();
});

it('also closes a silent connection that only listens', async () => {
  const { relay, database } = await connectWithMonitor();
  const client = await database.pool.connect();
  await client.query('listen jobs');
  relay.silenceConnections();
  expect(await new Promise((resolve) => client.on('error', resolve))).toMatchObject({
    code: 'ETIMEDOUT',
  });
});

it('frees the locks of a process that was lost without closing its connections', async () => {
  const lostProcess = await connectWithMonitor();
  await holdLock(lostProcess.database, 'lost');
  lostProcess.relay.silenceConnections();
  lostProcess.stopMonitor();
  const { database } = await connectWithMonitor();
  await expect(acquireTransactionLock(database, 'lost')).resolves.toBeUndefined();
});
