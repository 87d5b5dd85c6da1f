import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentTypeStatus } from '../../../contracts/documentRules';
import type { KycDocument } from '../../../contracts/schemas/documents';
import { Chip, type StatusAppearance } from '../ui/Chip';

const STATUS_APPEARANCES: Record<DocumentTypeStatus | 'missing', StatusAppearance> = {
  missing: { tone: 'neutral', icon: 'add-circle-outline' },
  front_missing: { tone: 'warning', icon: 'alert-circle-outline' },
  uploaded: { tone: 'brand', icon: 'cloud-done-outline' },
  under_review: { tone: 'brand', icon: 'eye-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

interface DocumentStatusChipProps {
  status: DocumentTypeStatus | null;
}

export function DocumentStatusChip({ status }: DocumentStatusChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      {...STATUS_APPEARANCES[status ?? 'missing']}
      label={t(`documents.status.${status ?? 'missing'}`)}
    />
  );
}

interface DocumentChipsProps {
  document: KycDocument;
}

/** The status of one file, and the flags that staff lists add. */
export function DocumentChips({ document }: DocumentChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DocumentStatusChip status={document.status} />
      {document.isSuperseded && (
        <Chip tone="warning" icon="copy-outline" label={t('review.superseded')} />
      )}
      {document.isClaimedByColleague && (
        <Chip tone="neutral" icon="people-outline" label={t('review.claimed')} />
      )}
    </>
  );
}
