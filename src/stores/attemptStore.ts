import { create } from 'zustand';

/** An attempt is one submission with its retries. It ends when its dialog or its screen closes. */
export const useAttempt = create(() => ({ attemptId: 0, hasDialogClosed: false }));

export function endAttempt(closedElement: 'dialog' | 'screen'): void {
  useAttempt.setState(({ attemptId }) => ({
    attemptId: attemptId + 1,
    hasDialogClosed: closedElement === 'dialog',
  }));
}
