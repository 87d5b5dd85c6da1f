import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOAN_FIELDS } from '../../../contracts/emiRules';
import type { Ledger } from '../../../contracts/schemas/rewards';
import type { User } from '../../../contracts/schemas/users';
import { useNextEmi } from '../../hooks/useRewards';
import { formatDate } from '../../utils/format';
import { DialogButton } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { formatRupees } from './formatRupees';
import { LoanDialog } from './LoanDialog';
import { NextEmiCard } from './NextEmiCard';

interface LoanPanelProps {
  driver: User;
  ledger: Ledger;
}

/** The staff view of a loan. It warns of each coming month whose coins exceed a lowered EMI. */
export function LoanPanel({ driver, ledger }: LoanPanelProps): ReactNode {
  const { t } = useTranslation();
  const nextEmi = useNextEmi(ledger);
  const { loanNumber, emiMonths } = ledger;
  const title = t(LOAN_FIELDS.some((field) => driver[field]) ? 'emi.editLoan' : 'emi.addLoan');
  return (
    <>
      <NextEmiCard ledger={ledger} />
      {!nextEmi && loanNumber && (
        <ListRow icon="cash-outline" title={t('emi.loanNumber', { loanNumber })} />
      )}
      {nextEmi &&
        emiMonths
          .filter(
            ({ emiMonth, coins }) => emiMonth >= nextEmi.emiMonth && coins > nextEmi.emiAmount,
          )
          .map(({ emiMonth, coins }) => (
            <Notice
              key={emiMonth}
              tone="warning"
              message={t('emi.excess', {
                month: formatDate(t, emiMonth, 'month'),
                amount: formatRupees(coins - nextEmi.emiAmount),
              })}
            />
          ))}
      <DialogButton
        variant="secondary"
        icon="create-outline"
        label={title}
        renderDialog={(closeDialog) => (
          <LoanDialog driver={driver} title={title} onClose={closeDialog} />
        )}
      />
    </>
  );
}
