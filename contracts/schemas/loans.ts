import Type, { type Static } from 'typebox';
import { Nullable, RawText } from './common';

/** Each value may be known without the others. */
export const Loan = Type.Object({
  loanNumber: Nullable(Type.String()),
  emiAmount: Nullable(Type.Integer({ description: 'Rupees per month' })),
  emiDueDay: Nullable(Type.Integer({ description: '1 to 31; a shorter month uses its last day' })),
});
export type Loan = Static<typeof Loan>;

/** An absent field keeps the stored value, and null erases it. */
export const LoanUpdate = Type.Object({
  loanNumber: Type.Optional(Nullable(RawText)),
  emiAmount: Type.Optional(Nullable(Type.Number())),
  emiDueDay: Type.Optional(Nullable(Type.Number())),
});
export type LoanUpdate = Static<typeof LoanUpdate>;

export const NextEmi = Type.Object({
  emiMonth: Type.String(),
  dueDate: Nullable(Type.String({ description: 'YYYY-MM-DD; null when emiDueDay is unknown' })),
  emiAmount: Type.Integer(),
  discountAmount: Type.Integer(),
  payableAmount: Type.Integer(),
});
export type NextEmi = Static<typeof NextEmi>;
