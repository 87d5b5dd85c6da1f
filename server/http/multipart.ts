import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { MAX_FILE_BYTES } from '../../contracts/limits';
import { AppError, createValidationError } from '../utils/errors';

const MAX_ENVELOPE_BYTES = 64 * 1024;
/** The parser truncates silently at `fileSize`, so it passes one byte more than the limit. */
const PARSER_LIMITS = { fileSize: MAX_FILE_BYTES + 1, fields: 10, fieldSize: 2000, parts: 12 };

function toRequestError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('REQUEST_MALFORMED', {}, { cause: error });
}

async function* readLimitedContent({ file }: MultipartFile): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  try {
    for await (const chunk of file) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_BYTES) throw new AppError('FILE_TOO_LARGE');
      yield chunk;
    }
  } catch (error) {
    throw toRequestError(error);
  }
}

/** Streams the part named `file` into `consumeFile` and collects the text fields, in any order. */
export async function readMultipart<FileResult>(
  request: FastifyRequest,
  consumeFile: (content: AsyncIterable<Buffer>) => Promise<FileResult>,
): Promise<{ fields: Record<string, unknown>; file: FileResult }> {
  if (!request.isMultipart()) throw new AppError('CONTENT_TYPE_UNSUPPORTED');
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MAX_ENVELOPE_BYTES)
    throw new AppError('FILE_TOO_LARGE');
  // The parser never settles on a request that was aborted during authentication.
  if (request.raw.destroyed) throw new AppError('REQUEST_MALFORMED');

  const fields: Record<string, unknown> = {};
  let file: FileResult | undefined;
  try {
    for await (const part of request.parts({ limits: PARSER_LIMITS })) {
      if (part.type === 'field') {
        if (part.value !== '') fields[part.fieldname] = part.value;
      } else if (part.fieldname === 'file' && file === undefined) {
        file = await consumeFile(readLimitedContent(part));
      } else {
        throw createValidationError('file', 'must be the only file part');
      }
    }
  } catch (error) {
    // Discards the remaining body, so that a client that is still sending receives the response.
    request.raw.unpipe().resume();
    throw toRequestError(error);
  }
  if (file === undefined) throw createValidationError('file', 'is required');
  return { fields, file };
}
