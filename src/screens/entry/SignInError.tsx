import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { useCountdownSeconds } from '../../hooks/useServerTime';
import type { ClientError } from '../../utils/clientError';
import { formatDuration } from '../../utils/format';

interface SignInErrorProps {
  error: ClientError | null;
}

/** Shows `error`, with the time to wait when it has a `retryAt`. */
export function SignInError({ error }: SignInErrorProps): ReactNode {
  const { t } = useTranslation();
  const retryAt = error?.details.retryAt as string | undefined;
  const waitMinutes = Math.ceil(useCountdownSeconds(retryAt) / 60);
  if (!retryAt) return <ErrorNotice error={error} />;
  return waitMinutes > 0 ? (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t('signIn.limitReached', { time: formatDuration(t, waitMinutes) })}
    />
  ) : (
    <Notice message={t('signIn.unlocked')} />
  );
}
