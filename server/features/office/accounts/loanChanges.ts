import { parseDueDay, parseEmiAmount, parseLoanNumber } from '../../../../contracts/fields';
import type { ConditionalUserUpdate } from '../../../../contracts/schemas/changes';
import type { Loan, LoanUpdate } from '../../../../contracts/schemas/loans';
import { assertPrecondition, requireValid } from '../../../utils/errors';

function parseNullableField<Input, Value>(
  field: keyof Loan,
  input: Input | null | undefined,
  parseValue: (input: Input) => Value | null,
): Value | null | undefined {
  if (input === undefined) return undefined;
  return input === null || input === '' ? null : requireValid(field, parseValue(input));
}

export function parseLoanUpdate({ loanNumber, emiAmount, emiDueDay }: LoanUpdate): Partial<Loan> {
  return {
    loanNumber: parseNullableField('loanNumber', loanNumber, parseLoanNumber),
    emiAmount: parseNullableField('emiAmount', emiAmount, parseEmiAmount),
    emiDueDay: parseNullableField('emiDueDay', emiDueDay, parseDueDay),
  };
}

export function assertLoanUnchanged(update: ConditionalUserUpdate, loan: Loan): void {
  assertPrecondition(update.expectedLoanNumber, loan.loanNumber, ['user_loan_changed']);
  assertPrecondition(update.expectedEmiAmount, loan.emiAmount, ['user_loan_changed']);
  assertPrecondition(update.expectedEmiDueDay, loan.emiDueDay, ['user_loan_changed']);
}
