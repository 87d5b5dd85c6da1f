import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '../../../contracts/schemas/rewards';
import { formatDate, formatNumber, joinCaption } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const isEarned = entry.type === 'earn';
  const isPending = entry.status === 'pending';
  return (
    <ListRow
      icon={isEarned ? 'person-add-outline' : 'calendar-outline'}
      title={
        entry.emiMonth
          ? t('rewards.redeemEntry', { month: formatDate(t, entry.emiMonth, 'month') })
          : t('rewards.earnEntry')
      }
      caption={joinCaption(formatDate(t, entry.createdAt), entry.refereeName, entry.note)}
      chips={
        <Chip
          tone={isPending ? 'brand' : 'success'}
          icon={isPending ? 'time-outline' : 'checkmark-circle-outline'}
          label={t(`rewards.entryStatus.${isEarned ? 'credited' : entry.status}`)}
        />
      }
      trailing={
        <AppText
          variant="title"
          tone={isEarned ? 'success' : undefined}
        >{`${isEarned ? '+' : '−'}${formatNumber(entry.coins)}`}</AppText>
      }
    />
  );
}
