export const IMPORT_ERRORS = {
  IMPORT_TOO_LARGE: [422, 'The table exceeds 100,000 rows or 100 MB uncompressed'],
} as const;
