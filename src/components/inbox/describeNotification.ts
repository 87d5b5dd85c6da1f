import type { TFunction } from 'i18next';
import { NOTIFICATION_KINDS } from '../../../contracts/notificationKinds';
import type { Notification } from '../../../contracts/schemas/notifications';
import { getDisplayValue } from '../../../contracts/telemetryRules';
import { formatDate, formatNumber, formatTemperature, joinCaption } from '../../utils/format';

/** Words a notification in the reader's language. Text that a person typed stays as typed. */
export function describeNotification(
  t: TFunction,
  { kind, values }: Notification,
): { title: string; details: string } {
  if (!NOTIFICATION_KINDS.includes(kind)) return { title: t('inbox.unknownKind'), details: '' };
  const { docType, reasonCode, emiMonth, coins = null, socPct = null, tempC } = values;
  return {
    title: t(`inbox.kinds.${kind}`, {
      document: docType && t(`documents.types.${docType}`),
      coins: formatNumber(coins),
      socPct: formatNumber(getDisplayValue('socPct', socPct)),
    }),
    details: joinCaption(
      values.text,
      values.title,
      values.refereeName,
      values.registrationNo,
      tempC !== undefined && formatTemperature(tempC),
      emiMonth && formatDate(t, emiMonth, 'month'),
      reasonCode && t(`documents.rejectReasons.${reasonCode}`),
      values.reason,
    ),
  };
}
