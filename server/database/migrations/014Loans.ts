export const loansSql = ``;
