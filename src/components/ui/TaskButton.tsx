import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { showToast } from '../../stores/toastStore';
import { toClientError } from '../../utils/clientError';
import { Button, type ButtonProps } from './Button';

interface TaskButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  onPress(): Promise<unknown>;
  successMessage?: string;
}

/** A button that shows a spinner while `onPress` runs, and its outcome as a toast. */
export function TaskButton({
  onPress,
  successMessage,
  ...buttonProps
}: TaskButtonProps): ReactNode {
  const { t } = useTranslation();
  const { runTask, isPending } = useTask(
    () => onPress().then(() => successMessage && showToast(successMessage)),
    (error) => showToast(t(`errors.${toClientError(error).code}`), 'danger'),
  );
  return <Button {...buttonProps} isBusy={isPending} onPress={runTask} />;
}
