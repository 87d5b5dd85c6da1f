export const documentReviewSql = ``;
