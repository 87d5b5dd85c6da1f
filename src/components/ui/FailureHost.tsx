import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { dismissFailure, useFailures, type Failure } from '../../stores/failureStore';
import { ChangeDialog } from './ChangeDialog';

function FailureDialog({ title, error: firstError, retryTask }: Failure): ReactNode {
  const { t } = useTranslation();
  const task = useTask(async () => retryTask?.().then(dismissFailure));
  return (
    <ChangeDialog
      title={title}
      submitButton={retryTask && { label: t('common.retry'), onPress: task.runTask }}
      isPending={task.isPending}
      error={task.error ?? firstError}
      closeLabel={t('common.close')}
      onClose={dismissFailure}
    />
  );
}

export function FailureHost(): ReactNode {
  const { failures, dismissedCount } = useFailures();
  return failures[0] && <FailureDialog key={dismissedCount} {...failures[0]} />;
}
