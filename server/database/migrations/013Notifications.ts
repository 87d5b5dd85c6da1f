export const notificationsSql = ``;
