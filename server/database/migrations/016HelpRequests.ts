export const helpRequestsSql = ``;
