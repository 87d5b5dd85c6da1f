import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { dismissFailure, useFailures, type Failure } from '../../stores/failureStore';
import { ChangeDialog } from './ChangeDialog';

interface FailureDialogProps {
  failure: Failure;
}

function FailureDialog({ failure }: FailureDialogProps): ReactNode {
  const { title, error: firstError, content, retryTask } = failure;
  const { t } = useTranslation();
  const closeDialog = (): void => dismissFailure(failure);
  const task = useTask(async () => retryTask?.().then(closeDialog));
  return (
    <ChangeDialog
      title={title}
      submitButton={retryTask && { label: t('common.retry'), onPress: task.runTask }}
      isPending={task.isPending}
      error={task.error ?? firstError}
      closeLabel={t('common.close')}
      onClose={closeDialog}
    >
      {content}
    </ChangeDialog>
  );
}

export function FailureHost(): ReactNode {
  const { failures, dismissedCount } = useFailures();
  return failures[0] && <FailureDialog key={dismissedCount} failure={failures[0]} />;
}
