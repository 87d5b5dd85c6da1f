import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentStatus } from '../../../contracts/enums';
import { Chip, type StatusAppearance } from '../ui/Chip';

const STATUS_APPEARANCES: Record<DocumentStatus | 'missing', StatusAppearance> = {
  missing: { tone: 'neutral', icon: 'add-circle-outline' },
  uploaded: { tone: 'brand', icon: 'cloud-done-outline' },
  under_review: { tone: 'brand', icon: 'eye-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

export function DocumentStatusChip({ status }: { status: DocumentStatus | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      {...STATUS_APPEARANCES[status ?? 'missing']}
      label={t(`documents.status.${status ?? 'missing'}`)}
    />
  );
}
