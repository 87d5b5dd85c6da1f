import type { RedemptionExport } from '../../contracts/schemas/rewards';
import { useDevice } from '../contexts/DeviceContext';
import { convertExport, downloadRedemptionCsv, fetchOpenExports } from '../services/api/rewards';
import { useAction, usePagedQuery, type PagedQuery } from './useApi';

interface MonthEnd {
  openExports: PagedQuery<RedemptionExport>;
  exportMonth(): Promise<void>;
  convertExport(exportId: string): Promise<unknown>;
}

export function useMonthEnd(emiMonth: string): MonthEnd {
  const { files } = useDevice();
  const downloadCsv = useAction(downloadRedemptionCsv);
  return {
    openExports: usePagedQuery('redemptionExports', fetchOpenExports, { emiMonth, limit: 3 }),
    convertExport: useAction(convertExport),
    async exportMonth() {
      const name = `redemptions-${emiMonth}.csv`;
      await files.exportFile({
        uri: await files.createTemporaryUri(await downloadCsv(emiMonth), name),
        name,
        mimeType: 'text/csv',
      });
    },
  };
}
