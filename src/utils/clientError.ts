import type { ErrorCode } from '../../contracts/errorCodes';

export type ClientErrorCode =
  ErrorCode | 'UNREACHABLE' | 'TIMEOUT' | 'CAMERA_DENIED' | 'STORAGE_FAILED' | 'LOCAL_FILE_MISSING';

/** A failure with a translatable code, from the server or from the device. */
export class ClientError extends Error {
  constructor(
    readonly code: ClientErrorCode,
    /** The HTTP status, or 0 without a response. */
    readonly status = 0,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`${code} (status ${status})`);
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return (
      this.code === 'UNREACHABLE' ||
      this.code === 'TIMEOUT' ||
      this.status === 408 ||
      this.status === 429 ||
      this.status >= 500
    );
  }
}

export function toClientError(error: unknown): ClientError {
  return error instanceof ClientError ? error : new ClientError('INTERNAL_ERROR');
}
