export const ledgerCorrectionsSql = ``;
