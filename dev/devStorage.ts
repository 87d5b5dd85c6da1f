import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { createDatabase, dropDatabase, getDatabaseUrl, runAdminQuery } from './postgres';

const DATABASE_NAME = 'tipahiya_dev';
const DIRECTORY_PREFIX = 'tipahiya-dev-';

interface DevStorage {
  databaseUrl: string;
  filesDirectory: string;
  needsSeed: boolean;
  markSeeded(): Promise<unknown>;
}

/**
 * Opens the dev database and its file directory, whose path is the database's comment once seeding
 * has finished. When either is missing, both are created anew.
 */
export async function prepareDevStorage(forcesReset: boolean): Promise<DevStorage> {
  const [existing] = await runAdminQuery<{ directory: string | null }>(
    "select shobj_description(oid, 'pg_database') as directory from pg_database where datname = $1",
    [DATABASE_NAME],
  );
  let filesDirectory = existing?.directory ?? '';
  const needsSeed = forcesReset || !existsSync(filesDirectory);
  if (needsSeed) {
    await dropDatabase(DATABASE_NAME);
    if (path.basename(filesDirectory).startsWith(DIRECTORY_PREFIX))
      await rm(filesDirectory, { recursive: true, force: true });
    await createDatabase(DATABASE_NAME);
    filesDirectory = await mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
  }
  return {
    databaseUrl: getDatabaseUrl(DATABASE_NAME),
    filesDirectory,
    needsSeed,
    markSeeded: () =>
      runAdminQuery(`comment on database ${DATABASE_NAME} is ${pg.escapeLiteral(filesDirectory)}`),
  };
}
