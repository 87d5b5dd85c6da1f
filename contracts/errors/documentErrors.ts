export const DOCUMENT_ERRORS = {
  DOCUMENT_LIMIT_REACHED: [409, 'The account holds the maximum of 40 documents'],
  STORAGE_LIMIT_REACHED: [
    409,
    'An account without a vehicle or an approved document holds at most 100 MB',
  ],
  TOO_MANY_TRANSFERS: [429, 'The account has too many file transfers in progress'],
  FILE_TOO_LARGE: [413, 'The file is larger than 10 MB'],
  FILE_TYPE_UNSUPPORTED: [415, 'The file content is not of an accepted type'],
  FILE_DAMAGED: [500, 'The stored file is missing or failed authentication'],
} as const;
