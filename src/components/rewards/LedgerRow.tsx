import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '../../../contracts/schemas/rewards';
import { formatDate, formatNumber, joinCaption } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Chip, type StatusAppearance } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

const STATUS_APPEARANCES = {
  credited: { tone: 'success', icon: 'checkmark-circle-outline' },
  pending: { tone: 'brand', icon: 'time-outline' },
  converted: { tone: 'success', icon: 'checkmark-circle-outline' },
  reversed: { tone: 'neutral', icon: 'arrow-undo-outline' },
} satisfies Record<string, StatusAppearance>;

function getDisplayStatus(entry: LedgerEntry): keyof typeof STATUS_APPEARANCES {
  if (entry.reversedAt) return 'reversed';
  return entry.type === 'earn' ? 'credited' : entry.status;
}

interface LedgerRowProps {
  entry: LedgerEntry;
}

/** `children` are the entry's actions. A reversed entry shows its reason instead. */
export function LedgerRow({ entry, children }: PropsWithChildren<LedgerRowProps>): ReactNode {
  const { t } = useTranslation();
  const isEarned = entry.type === 'earn';
  const status = getDisplayStatus(entry);
  return (
    <ListRow
      icon={isEarned ? 'person-add-outline' : 'calendar-outline'}
      tone={status === 'reversed' ? 'neutral' : undefined}
      title={
        entry.emiMonth
          ? t('rewards.redeemEntry', { month: formatDate(t, entry.emiMonth, 'month') })
          : t('rewards.earnEntry')
      }
      caption={joinCaption(formatDate(t, entry.createdAt), entry.refereeName, entry.note)}
      chips={<Chip {...STATUS_APPEARANCES[status]} label={t(`rewards.entryStatus.${status}`)} />}
      trailing={
        <AppText
          variant="title"
          tone={status === 'credited' ? 'success' : undefined}
          style={status === 'reversed' && { textDecorationLine: 'line-through' }}
        >{`${isEarned ? '+' : '−'}${formatNumber(entry.coins)}`}</AppText>
      }
    >
      {entry.reversedAt ? (
        <AppText variant="small">
          {joinCaption(
            t('reversals.reversedOn', { date: formatDate(t, entry.reversedAt) }),
            entry.reversalReason,
          )}
        </AppText>
      ) : (
        children
      )}
    </ListRow>
  );
}
