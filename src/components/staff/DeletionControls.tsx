import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS, getDayStartMs } from '../../../contracts/calendar';
import type { User } from '../../../contracts/schemas/users';
import { useLedger } from '../../hooks/useRewards';
import { useServerTime } from '../../hooks/useServerTime';
import { useUserActions } from '../../hooks/useUsers';
import { formatNumber, formatPerson } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const URGENT_DAYS = 5;

export function DeletionDueChip({ dueAt }: { dueAt: string | null }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  if (!dueAt) return null;
  const daysLeft = (getDayStartMs(Date.parse(dueAt)) - getDayStartMs(nowMs)) / DAY_MS;
  return (
    <Chip
      tone={daysLeft <= URGENT_DAYS ? 'danger' : 'warning'}
      icon="trash-outline"
      label={daysLeft < 0 ? t('deletion.overdue') : t('deletion.daysLeft', { count: daysLeft })}
    />
  );
}

function LedgerNotice({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const coins = formatNumber(useLedger(userId).firstPage?.balance ?? null);
  return <Notice message={t('deletion.ledgerKept', { coins })} />;
}

export function CompleteDeletionButton({
  user,
  onDeleted,
}: {
  user: User;
  onDeleted?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { completeDeletion } = useUserActions();
  return (
    <ConfirmButton
      variant="dangerOutline"
      label={t('deletion.complete')}
      message={t('deletion.completeQuestion', { name: formatPerson(t, user.name, user.phone) })}
      successMessage={t('deletion.completed')}
      onConfirm={() => completeDeletion(user.id).then(onDeleted)}
    >
      {(['identity', 'documents', 'referrals', 'vehicle'] as const).map((item) => (
        <Row key={item}>
          <Icon name="close-circle-outline" tone="danger" />
          <AppText variant="small">{t(`deletion.erased.${item}`)}</AppText>
        </Row>
      ))}
      <LedgerNotice userId={user.id} />
    </ConfirmButton>
  );
}
