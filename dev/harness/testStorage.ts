import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listFilePaths } from '../../scripts/listFilePaths';
import { Database } from '../../server/database/database';
import { createLogger } from '../../server/utils/logger';
import { createDatabase, dropDatabase, generateDatabaseName, getDatabaseUrl } from '../postgres';

/** An empty database, file directory and secret key for one test or benchmark. */
export interface TestStorage {
  databaseName: string;
  databaseUrl: string;
  database: Database;
  filesDirectory: string;
  secretKey: Buffer;
  listFilePaths(): Promise<string[]>;
  /** Returns every row of every table as text. */
  dumpDatabase(): Promise<string>;
  deleteStorage(): Promise<void>;
}

export async function createTestStorage(): Promise<TestStorage> {
  const databaseName = generateDatabaseName();
  await createDatabase(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = new Database(databaseUrl, createLogger('silent'));
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'tipahiya-test-'));
  return {
    databaseName,
    databaseUrl,
    database,
    filesDirectory,
    secretKey: randomBytes(32),
    listFilePaths: () => listFilePaths(filesDirectory),
    async dumpDatabase() {
      const tables = await database.pool.query(
        'select relid::regclass as name from pg_stat_user_tables',
      );
      const { rows } = await database.pool.query(
        tables.rows
          .map(({ name }) => `select record::text from ${name} as record`)
          .join(' union all '),
      );
      return rows.map((row) => row.record).join('\n');
    },
    async deleteStorage() {
      if (!database.pool.ending) await database.pool.end();
      await dropDatabase(databaseName);
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}
