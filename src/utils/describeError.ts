import type { TFunction } from 'i18next';
import { toClientError, UnknownOutcomeError } from './clientError';

/** Returns the user's text for `error`. */
export function describeError(t: TFunction, error: Error): string {
  const message = t(`errors.${toClientError(error).code}`);
  return error instanceof UnknownOutcomeError
    ? `${message} ${t('common.unknownOutcome')}`
    : message;
}
