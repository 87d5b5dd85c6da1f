import { buildServer } from '../../scripts/buildServer';
import { exitWithError } from '../../server/utils/exitWithError';
import { TEST_BUILD_DIRECTORY } from './serverProcess';
import { createTestStorage } from './testStorage';

/** Stops with a remedy when PostgreSQL is unusable, and builds the server for multi-process tests. */
export async function setup(): Promise<void> {
  const storage = await createTestStorage().catch(exitWithError);
  await storage.deleteStorage();
  await buildServer(TEST_BUILD_DIRECTORY);
}
