import type { ImportQuery, ImportResult } from '../../../contracts/schemas/imports';
import type { LocalFile } from '../../platform/types';
import type { HttpClient } from './httpClient';

/** A large import may wait behind three others. */
const RESPONSE_TIMEOUT_MS = 300_000;

export function importVehicles(
  http: HttpClient,
  file: LocalFile,
  query: ImportQuery,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return http.uploadFile(
    `/imports/vehicles?${parameters.join('&')}`,
    file,
    {},
    { onProgress, responseTimeoutMs: RESPONSE_TIMEOUT_MS },
  );
}
