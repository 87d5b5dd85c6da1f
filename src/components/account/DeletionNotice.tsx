import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useProfileActions } from '../../hooks/useProfile';
import { formatDate } from '../../utils/format';
import { Notice } from '../ui/Notice';
import { TaskButton } from '../ui/TaskButton';

/** Shows the signed-in user's open deletion request and offers to cancel it. */
export function DeletionNotice(): ReactNode {
  const { t } = useTranslation();
  const { deletionDueAt } = useAccount().user;
  const { cancelOwnDeletion } = useProfileActions();
  if (!deletionDueAt) return null;
  return (
    <Notice
      tone="warning"
      message={t('deletion.requested', { date: formatDate(t, deletionDueAt) })}
    >
      <TaskButton
        label={t('deletion.cancel')}
        successMessage={t('deletion.cancelled')}
        onPress={cancelOwnDeletion}
      />
    </Notice>
  );
}
