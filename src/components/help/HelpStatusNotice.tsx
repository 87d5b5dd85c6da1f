import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertStatus } from '../../../contracts/enums';
import type { HelpRequest } from '../../../contracts/schemas/alerts';
import type { StatusAppearance } from '../ui/Chip';
import { Notice } from '../ui/Notice';

export const HELP_STATUS_APPEARANCES: Record<AlertStatus, StatusAppearance> = {
  open: { tone: 'warning', icon: 'hourglass-outline' },
  acknowledged: { tone: 'success', icon: 'checkmark-circle-outline' },
};

export function describeHelpRequest(t: TFunction, { reason, status }: HelpRequest): string {
  return t(`help.status.${status}`, { reason: t(`help.reasons.${reason}`) });
}

interface HelpStatusNoticeProps {
  request: HelpRequest;
}

export function HelpStatusNotice({ request }: HelpStatusNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      {...HELP_STATUS_APPEARANCES[request.status]}
      message={describeHelpRequest(t, request)}
    />
  );
}
