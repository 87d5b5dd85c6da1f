import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Static, TSchema } from 'typebox';
import type { Dependencies } from '../config/dependencies';
import { AppError } from '../utils/errors';
import { deleteFiles, storeFile, type StoredFile } from '../common/files/service';
import { readMultipart } from './multipart';
import { validateValue } from './validation';

export const UPLOAD_LIMITS = { maxConcurrency: 200, maxConcurrencyPerAccount: 4 };
export const DOWNLOAD_LIMITS = { maxConcurrencyPerAccount: 16 };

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

/** Flushes each chunk before reading the next, which lets the file store reuse its buffers. */
export async function sendStoredFile(
  { fileStore, logger }: Dependencies,
  reply: FastifyReply,
  file: StoredFile,
): Promise<void> {
  const response = reply.raw;
  const disconnection = new Promise((resolve) => response.once('close', resolve));
  const headers = {
    'content-type': file.mimeType,
    'content-length': file.sizeBytes,
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  };
  try {
    for await (const chunk of fileStore.readFile(file.fileKey)) {
      if (!response.headersSent)
        response.writeHead(
          200,
          reply.hijack().headers(headers).getHeaders() as OutgoingHttpHeaders,
        );
      await Promise.race([disconnection, new Promise((resolve) => response.write(chunk, resolve))]);
      if (response.destroyed) return;
    }
    response.end();
  } catch (error) {
    if (!response.headersSent) throw error;
    logger.error({ err: error, fileKey: file.fileKey }, 'download failed');
    response.destroy();
  }
}
