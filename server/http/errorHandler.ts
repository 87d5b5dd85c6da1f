import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_DEFINITIONS, type ErrorCode } from '../../contracts/errorCodes';
import { mapDatabaseError } from '../database/errorMapping';
import { AppError } from '../utils/errors';

const RETRY_AFTER_SECONDS = 5;

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = {
  403: 'NOT_FOUND',
  404: 'NOT_FOUND',
  413: 'BODY_TOO_LARGE',
  415: 'CONTENT_TYPE_UNSUPPORTED',
};

function toAppError(error: FastifyError | AppError): AppError {
  if (error instanceof AppError) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new AppError(FRAMEWORK_ERROR_CODES[error.statusCode] ?? 'REQUEST_MALFORMED');
  }
  return new AppError(mapDatabaseError(error) ?? 'INTERNAL_ERROR', {}, { cause: error });
}

export function sendError(
  error: FastifyError | AppError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details, cause } = toAppError(error);
  const [statusCode] = ERROR_DEFINITIONS[code];
  if (statusCode >= 500 && cause)
    request.log.error({ err: cause, code, route: request.routeOptions.url }, 'request failed');
  if (statusCode === 503 || code === 'TOO_MANY_TRANSFERS')
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, ...details });
}
