export const limitsSql = ``;
