import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REJECT_REASON_CODES, type RejectReasonCode } from '../../../contracts/enums';
import type { DocumentReview } from '../../../contracts/schemas/documents';
import { FormDialog } from '../../components/forms/FormDialog';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';

interface RejectionDialogProps {
  onReject(reasons: Omit<DocumentReview, 'decision'>): Promise<unknown>;
  onClose(): void;
}

export function RejectionDialog({ onReject, onClose }: RejectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const [reasonCode, setReasonCode] = useState<RejectReasonCode>();
  return (
    <FormDialog
      title={t('review.rejectTitle')}
      submitLabel={t('review.reject')}
      fields={{ reason: { kind: reasonCode ? 'note' : 'reason', label: t('fields.reason') } }}
      onSubmit={({ reason }) => onReject({ reason, reasonCode })}
      onClose={onClose}
    >
      <ChoiceGroup
        label={t('review.rejectTitle')}
        values={REJECT_REASON_CODES}
        selected={reasonCode}
        getLabel={(code) => t(`documents.rejectReasons.${code}`)}
        onSelect={(code) => setReasonCode(code === reasonCode ? undefined : code)}
      />
    </FormDialog>
  );
}
