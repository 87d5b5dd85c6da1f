import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  statfs,
  type FileHandle,
} from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';
import { AppError } from '../utils/errors';
import { deriveKey } from '../utils/secrets';
import { readDecrypted, writeEncrypted } from './fileEncryption';

const PARTIAL_SUFFIX = '.partial';
export const MARKER_PREFIX = 'database-';
export const SHARD_NAME = /^[0-9a-f]{2}$/;
const FILE_NAME = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:\.partial)?$/;

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Stores each file encrypted under its own derived key, at `<first two key characters>/<key>`. */
export function createDirectoryFileStore(rootDirectory: string, secretKey: Buffer): FileStore {
  const getFilePath = (fileKey: string): string =>
    path.join(rootDirectory, fileKey.slice(0, 2), fileKey);
  const getEncryptionKey = (fileKey: string): Buffer => deriveKey(secretKey, `file:${fileKey}`);

  /** Without the marker of `claimDirectory` the volume is not mounted, and a new file would be lost. */
  async function assertMounted(): Promise<void> {
    const names = await readdir(rootDirectory).catch(() => []);
    if (!names.some((name) => name.startsWith(MARKER_PREFIX)))
      throw new AppError(
        'SERVICE_UNAVAILABLE',
        {},
        { cause: new Error('FILES_DIRECTORY is unreadable or lacks its marker') },
      );
  }

  async function writeDurably(fileKey: string, content: AsyncIterable<Buffer>): Promise<void> {
    const filePath = getFilePath(fileKey);
    await assertMounted();
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    const file = await open(filePath + PARTIAL_SUFFIX, 'ax', 0o600);
    try {
      await writeEncrypted(file, getEncryptionKey(fileKey), content);
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(filePath + PARTIAL_SUFFIX, filePath);
    await Promise.all([path.dirname(filePath), rootDirectory].map(syncDirectory));
  }

  async function deleteFile(fileKey: string): Promise<void> {
    await rm(getFilePath(fileKey), { force: true });
    await rm(getFilePath(fileKey) + PARTIAL_SUFFIX, { force: true });
  }

  return {
    deleteFile,

    async writeFile(content) {
      const fileKey = randomUUID();
      try {
        await writeDurably(fileKey, content);
        return fileKey;
      } catch (error) {
        // A failed cleanup must not hide `error`; the orphan sweep retries it.
        await Promise.allSettled([deleteFile(fileKey)]);
        throw error instanceof AppError
          ? error
          : new AppError('SERVICE_UNAVAILABLE', {}, { cause: error });
      }
    },

    async *readFile(fileKey) {
      let file: FileHandle | undefined;
      try {
        file = await open(getFilePath(fileKey), 'r');
        yield* readDecrypted(file, getEncryptionKey(fileKey));
      } catch (error) {
        await assertMounted();
        throw new AppError('FILE_DAMAGED', {}, { cause: error });
      } finally {
        await file?.close();
      }
    },

    async getFreeBytes() {
      await assertMounted();
      await access(rootDirectory, constants.W_OK);
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },

    async *listFileKeys(cutoffMs) {
      const shards = (await readdir(rootDirectory)).filter((name) => SHARD_NAME.test(name));
      for (const shard of shards) {
        const fileNames = await readdir(path.join(rootDirectory, shard));
        // A file that is deleted during the scan rejects its `stat` and is skipped.
        const results = await Promise.allSettled(
          fileNames.map((name) => stat(path.join(rootDirectory, shard, name))),
        );
        yield fileNames.flatMap((name, index) => {
          const result = results[index];
          const isOld = result?.status === 'fulfilled' && result.value.mtimeMs < cutoffMs;
          return (isOld && FILE_NAME.exec(name)?.[1]) || [];
        });
      }
    },
  };
}
