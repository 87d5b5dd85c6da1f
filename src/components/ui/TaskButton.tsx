import type { ReactNode } from 'react';
import { useTask } from '../../hooks/useTask';
import { showFailure } from '../../stores/failureStore';
import { showToast } from '../../stores/toastStore';
import { Button, type ButtonProps } from './Button';

interface TaskButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  onPress(): Promise<unknown>;
  successMessage?: string;
}

/** A button that shows a spinner while `onPress` runs, then a toast, or its failure in a dialog. */
export function TaskButton({
  onPress,
  successMessage,
  ...buttonProps
}: TaskButtonProps): ReactNode {
  const performTask = (): Promise<unknown> =>
    onPress().then(() => successMessage && showToast(successMessage));
  const { runTask, isPending } = useTask(() =>
    performTask().catch((error: Error) =>
      showFailure({ title: buttonProps.label, error, retryTask: performTask }),
    ),
  );
  return <Button {...buttonProps} isBusy={isPending} onPress={runTask} />;
}
