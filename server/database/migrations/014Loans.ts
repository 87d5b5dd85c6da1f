export const loansSql = `
alter table users
  add loan_number text,
  add emi_amount integer check (emi_amount > 0),
  add emi_due_day smallint check (emi_due_day between 1 and 31);
`;
