export const systemStatusSql = ``;
