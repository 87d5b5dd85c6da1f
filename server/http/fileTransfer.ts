import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Static, TSchema } from 'typebox';
import type { Dependencies } from '../dependencies';
import { AppError } from '../errors';
import { deleteFiles, storeFile, type StoredFile } from '../features/files/service';
import { readMultipart } from './multipart';
import { validateValue } from './validation';

export const MAX_CONCURRENT_UPLOADS = 200;

interface UploadOptions<Fields extends TSchema, Result> {
  fieldsSchema: Fields;
  mimeTypes: readonly string[];
  /** Commits the row. Runs once the file is durable; no connection is held before that. */
  saveRecord(fields: Static<Fields>, file: StoredFile): Promise<Result>;
}

/** Stores an uploaded file and keeps it only if the record from `saveRecord` refers to it. */
export async function receiveUpload<
  Fields extends TSchema,
  Result extends { fileKey: string | null },
>(
  dependencies: Dependencies,
  request: FastifyRequest,
  { fieldsSchema, mimeTypes, saveRecord }: UploadOptions<Fields, Result>,
): Promise<Result> {
  const writtenKeys: string[] = [];
  try {
    const { fields, file } = await readMultipart(request, async (content) => {
      const storedFile = await storeFile(dependencies.fileStore, content, mimeTypes);
      writtenKeys.push(storedFile.fileKey);
      return storedFile;
    });
    const record = await saveRecord(validateValue(fieldsSchema, fields), file);
    if (record.fileKey !== file.fileKey) await deleteFiles(dependencies, writtenKeys);
    return record;
  } catch (error) {
    // After a database error the commit may have succeeded, so the orphan sweep decides.
    if (error instanceof AppError) await deleteFiles(dependencies, writtenKeys);
    throw error;
  }
}

export async function sendStoredFile(
  { fileStore }: Dependencies,
  reply: FastifyReply,
  file: StoredFile,
): Promise<FastifyReply> {
  const content = await fileStore.readFile(file.fileKey);
  return reply
    .headers({
      'content-type': file.mimeType,
      'content-length': file.sizeBytes,
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
    })
    .send(content);
}
