export const signInSql = ``;
