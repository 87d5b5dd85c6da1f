import type { ImportQuery, ImportResult } from '../../../contracts/schemas/imports';
import type { LocalFile } from '../../platform/types';
import type { HttpClient } from './httpClient';

export function importVehicles(
  http: HttpClient,
  file: LocalFile,
  query: ImportQuery,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return http.uploadFile(`/imports/vehicles?${parameters.join('&')}`, file, {}, { onProgress });
}
