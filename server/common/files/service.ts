import { fileTypeFromBuffer } from 'file-type';
import { HOUR_MS } from '../../../contracts/calendar';
import { hasPdfHeader } from '../../../contracts/documentRules';
import type { FileStore } from '../../adapters/fileStore';
import type { Dependencies } from '../../config/dependencies';
import { AppError } from '../../utils/errors';
import { findUnreferencedKeys } from './repository';

type FileDependencies = Pick<Dependencies, 'database' | 'fileStore' | 'clock' | 'logger'>;

export interface StoredFile {
  fileKey: string;
  mimeType: string;
  sizeBytes: number;
}

const SIGNATURE_BYTES = 4100;
/** Longer than any upload request, so the sweep never takes a file whose row is about to commit. */
const ORPHAN_MIN_AGE_MS = 3 * HOUR_MS;

/** Streams `content` into the store. Its first bytes must identify one of `mimeTypes`. */
export async function storeFile(
  fileStore: FileStore,
  content: AsyncIterable<Buffer>,
  mimeTypes: readonly string[],
): Promise<StoredFile> {
  const signatureChunks: Buffer[] = [];
  let mimeType = '';
  let sizeBytes = 0;

  async function detectMimeType(): Promise<void> {
    const signature = Buffer.concat(signatureChunks);
    mimeType =
      (await fileTypeFromBuffer(signature))?.mime ??
      (hasPdfHeader(signature) ? 'application/pdf' : '');
    if (!mimeTypes.includes(mimeType)) throw new AppError('FILE_TYPE_UNSUPPORTED', { mimeTypes });
  }

  async function* inspectContent(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      if (!mimeType) {
        signatureChunks.push(chunk);
        if (sizeBytes >= SIGNATURE_BYTES) await detectMimeType();
      }
      yield chunk;
    }
    if (!mimeType) await detectMimeType();
  }

  const fileKey = await fileStore.writeFile(inspectContent());
  return { fileKey, mimeType, sizeBytes };
}

/** Deletes files that no row refers to. A failure is logged and left to the orphan sweep. */
export async function deleteFiles(
  { fileStore, logger }: FileDependencies,
  fileKeys: (string | null)[],
): Promise<void> {
  for (const fileKey of fileKeys) {
    if (fileKey === null) continue;
    await fileStore
      .deleteFile(fileKey)
      .catch((error: unknown) => logger.error({ err: error, fileKey }, 'file deletion failed'));
  }
}

export async function deleteOrphanedFiles(dependencies: FileDependencies): Promise<void> {
  const { fileStore, database, clock } = dependencies;
  for await (const fileKeys of fileStore.listFileKeys(clock.now() - ORPHAN_MIN_AGE_MS)) {
    await deleteFiles(dependencies, await findUnreferencedKeys(database, fileKeys));
  }
}
