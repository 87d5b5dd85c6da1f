import Papa from 'papaparse';
import { requireSuccess, type ApiClient } from '../apiClient';

export async function downloadExportRows(
  staff: ApiClient,
  exportId: string,
): Promise<Record<string, string>[]> {
  const file = await requireSuccess(staff.get<Buffer>(`/redemption-exports/${exportId}/file`));
  return Papa.parse<Record<string, string>>(file.toString(), { header: true, skipEmptyLines: true })
    .data;
}
