import { useEffect, useRef } from 'react';
import { showFailure } from '../stores/failureStore';
import { showToast } from '../stores/toastStore';

interface DialogTaskOptions {
  title: string;
  successMessage?: string;
  onClose(): void;
}

/**
 * Wraps the task of a dialog so that its success closes the dialog. When navigation has removed
 * the dialog meanwhile, nothing is closed and a failure appears in a dialog of its own.
 */
export function useDialogTask<Input = void>(
  performTask: (input: Input) => Promise<unknown>,
  { title, successMessage, onClose }: DialogTaskOptions,
): (input: Input) => Promise<void> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  return async (input) => {
    await performTask(input).catch((error: Error) => {
      if (!isMountedRef.current) showFailure({ title, error });
      throw error;
    });
    if (successMessage) showToast(successMessage);
    if (isMountedRef.current) onClose();
  };
}
