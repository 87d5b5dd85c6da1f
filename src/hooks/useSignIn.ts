import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { requestCode, verifyCode } from '../services/api/users';
import { eraseAbandonedOutbox } from '../services/outbox/pausedOutbox';
import { usePreferences } from '../stores/preferencesStore';
import { toClientError } from '../utils/clientError';

interface Challenge {
  phone: string;
  resendAt?: string;
  lockedUntil?: string;
}

export interface SignInFlow {
  /** Null on the phone number step. */
  challenge: Challenge | null;
  isPending: boolean;
  error: Error | null;
  /** Verifies `code`, or without it requests a code. */
  submitStep(
    step: { phone: string; code?: string },
    callbacks?: { onError(error: Error): void },
  ): void;
  changeNumber(): void;
}

export function useSignIn(): SignInFlow {
  const { publicHttp, sessionStore, files } = useDevice();
  const language = usePreferences((state) => state.language) ?? undefined;
  const [challenge, setChallenge] = useState<Challenge | null>(null);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn({ phone, code }: { phone: string; code?: string }) {
      if (!code)
        return setChallenge({ phone, ...(await requestCode(publicHttp, { phone, language })) });
      const session = await verifyCode(publicHttp, { phone, code, language });
      await sessionStore.getState().saveSession(session);
      await eraseAbandonedOutbox(session.user, files);
    },
    onError(failure, { phone }) {
      const { resendAt, lockedUntil } = toClientError(failure).details as Partial<Challenge>;
      if (resendAt || lockedUntil) setChallenge({ phone, resendAt, lockedUntil });
    },
  });

  function changeNumber(): void {
    reset();
    setChallenge(null);
  }
  return { challenge, isPending, error, submitStep: mutate, changeNumber };
}
