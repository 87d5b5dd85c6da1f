import { create } from 'zustand';

export interface Failure {
  /** Names the action that failed. */
  title: string;
  error: Error;
  retryTask?(): Promise<unknown>;
}

/** Failures that have no open dialog to appear in, oldest first. Each stays until it is dismissed. */
export const useFailures = create<{ failures: Failure[]; dismissedCount: number }>(() => ({
  failures: [],
  dismissedCount: 0,
}));

export function showFailure(failure: Failure): void {
  useFailures.setState(({ failures }) => ({ failures: [...failures, failure] }));
}

export function dismissFailure(): void {
  useFailures.setState(({ failures, dismissedCount }) => ({
    failures: failures.slice(1),
    dismissedCount: dismissedCount + 1,
  }));
}
