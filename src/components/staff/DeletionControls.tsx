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
import { ConfirmDialog, DialogButton } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';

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

interface CompleteDeletionButtonProps {
  user: User;
  onDeleted?(): void;
}

interface CompleteDeletionDialogProps extends CompleteDeletionButtonProps {
  onClose(): void;
}

/** Sends the displayed balance as the precondition, so it cannot be confirmed before that loads. */
function CompleteDeletionDialog({
  user,
  onDeleted,
  onClose,
}: CompleteDeletionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { completeDeletion } = useUserActions();
  const ledger = useLedger(user.id);
  const balance = ledger.firstPage?.balance ?? 0;
  return (
    <ConfirmDialog
      isDestructive
      title={t('deletion.complete')}
      confirmLabel={t('deletion.complete')}
      message={t('deletion.completeQuestion', { name: formatPerson(t, user.name, user.phone) })}
      successMessage={t('deletion.completed')}
      isConfirmDisabled={!ledger.firstPage}
      onConfirm={() => completeDeletion(user.id, balance).then(onDeleted)}
      onClose={onClose}
    >
      {(['identity', 'documents', 'referrals', 'vehicle'] as const).map((item) => (
        <Row key={item}>
          <Icon name="close-circle-outline" tone="danger" />
          <AppText variant="small">{t(`deletion.erased.${item}`)}</AppText>
        </Row>
      ))}
      <QueryView query={ledger}>
        {() => <Notice message={t('deletion.ledgerKept', { coins: formatNumber(balance) })} />}
      </QueryView>
    </ConfirmDialog>
  );
}

export function CompleteDeletionButton(props: CompleteDeletionButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DialogButton
      variant="dangerOutline"
      label={t('deletion.complete')}
      renderDialog={(closeDialog) => <CompleteDeletionDialog {...props} onClose={closeDialog} />}
    />
  );
}
