import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Failure {
  /** Names the action that failed. */
  title: string;
  error: Error;
  /** Controls that offer an alternative to a retry. */
  content?: ReactNode;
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

export function dismissFailure(failure: Failure): void {
  useFailures.setState(({ failures, dismissedCount }) => ({
    failures: failures.filter((candidate) => candidate !== failure),
    dismissedCount: dismissedCount + Number(failures[0] === failure),
  }));
}
