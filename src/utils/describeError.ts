import type { TFunction } from 'i18next';
import type { ConflictDetails } from '../../contracts/schemas/changes';
import { toClientError, UnknownOutcomeError } from './clientError';
import { formatDate, joinCaption } from './format';

/** Returns the user's text for `error`. A conflict names the change that was made instead. */
export function describeError(t: TFunction, error: Error): string {
  const { code, details } = toClientError(error);
  const { conflictingChange } = details as ConflictDetails;
  if (conflictingChange) {
    const { action, actorName, createdAt } = conflictingChange;
    return t('common.conflict', {
      change: joinCaption(
        // A newer server may know actions that this app does not.
        t(`audit.actions.${action}`, { defaultValue: '' }),
        actorName && t('audit.actor', { actor: actorName }),
      ),
      time: formatDate(t, createdAt, 'dateTime'),
    });
  }
  const message = t([`errors.${code}`, 'errors.INTERNAL_ERROR']);
  return error instanceof UnknownOutcomeError
    ? `${message}\n${t('common.unknownOutcome')}`
    : message;
}
