import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { MARKER_PREFIX, SHARD_NAME } from './directoryFileStore';

/**
 * Ties `filesDirectory` to one database. Beside any other database all of its files would look
 * orphaned, and the sweep would delete them.
 */
export async function claimDirectory(
  filesDirectory: string,
  installationId: string,
  expectsFiles: boolean,
): Promise<void> {
  const marker = MARKER_PREFIX + installationId;
  const names = await readdir(filesDirectory);
  if (names.some((name) => name.startsWith(MARKER_PREFIX) && name !== marker)) {
    throw new Error(
      'FILES_DIRECTORY belongs to another database. Correct DATABASE_URL, or use an empty directory.',
    );
  }
  if (expectsFiles && !names.some((name) => name === marker || SHARD_NAME.test(name))) {
    throw new Error(
      "FILES_DIRECTORY holds none of this database's files. Correct the path, or mount or restore the directory.",
    );
  }
  await mkdir(path.join(filesDirectory, marker), { recursive: true });
}
