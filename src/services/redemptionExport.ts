import type { FileAdapter } from '../platform/types';
import type { HttpClient } from './api/httpClient';
import { downloadRedemptionCsv } from './api/rewards';

/** Each row starts with its entry id, and no cell can hold a line break. */
const ENTRY_ID_AT_LINE_START = /^[0-9a-f-]{36}(?=,)/gm;

/** Hands the month's CSV to the user and returns the ids of exactly the entries in that file. */
export async function exportRedemptions(
  http: HttpClient,
  files: FileAdapter,
  emiMonth: string,
): Promise<string[]> {
  const bytes = await downloadRedemptionCsv(http, emiMonth);
  const name = `redemptions-${emiMonth}.csv`;
  await files.exportFile({
    uri: await files.createTemporaryUri(bytes, name),
    name,
    mimeType: 'text/csv',
  });
  return new TextDecoder().decode(bytes).match(ENTRY_ID_AT_LINE_START) ?? [];
}
