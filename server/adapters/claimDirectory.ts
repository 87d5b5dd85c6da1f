import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

const MARKER_PREFIX = 'database-';

/**
 * Ties `filesDirectory` to one database. Beside any other database all of its files would look
 * orphaned, and the sweep would delete them.
 */
export async function claimDirectory(
  filesDirectory: string,
  installationId: string,
): Promise<void> {
  const marker = MARKER_PREFIX + installationId;
  const names = await readdir(filesDirectory);
  if (names.some((name) => name.startsWith(MARKER_PREFIX) && name !== marker)) {
    throw new Error(
      'FILES_DIRECTORY belongs to another database. Correct DATABASE_URL, or use an empty directory.',
    );
  }
  await mkdir(path.join(filesDirectory, marker), { recursive: true });
}
