import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../contracts/schemas/users';
import { useUserActions } from '../../hooks/useUsers';
import { formatPhone, joinCaption } from '../../utils/format';
import { FormDialog } from '../forms/FormDialog';
import { AppText } from '../ui/AppText';

interface LoanDialogProps {
  driver: User;
  title: string;
  onClose(): void;
}

export function LoanDialog({ driver, title, onClose }: LoanDialogProps): ReactNode {
  const { t } = useTranslation();
  const { updateLoan } = useUserActions();
  return (
    <FormDialog
      title={title}
      fields={{
        loanNumber: {
          kind: 'loanNumber',
          label: t('fields.loanNumber'),
          initialValue: driver.loanNumber ?? '',
          isOptional: true,
        },
        emiAmount: {
          kind: 'emiAmount',
          label: t('fields.emiAmount'),
          initialValue: driver.emiAmount?.toString(),
          isOptional: true,
          errorCodes: ['EMI_EXCEEDED'],
          errorKey: 'emi.belowRedemptions',
        },
        emiDueDay: {
          kind: 'dueDay',
          label: t('fields.emiDueDay'),
          initialValue: driver.emiDueDay?.toString(),
          isOptional: true,
        },
      }}
      onSubmit={({ loanNumber, emiAmount, emiDueDay }) =>
        updateLoan(driver, {
          loanNumber: loanNumber || null,
          emiAmount: Number(emiAmount) || null,
          emiDueDay: Number(emiDueDay) || null,
        })
      }
      onClose={onClose}
    >
      <AppText>
        {joinCaption(driver.name, formatPhone(driver.phone), driver.registrationNo)}
      </AppText>
      <AppText variant="small">{t('emi.loanHint')}</AppText>
    </FormDialog>
  );
}
