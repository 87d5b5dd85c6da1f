import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useDevice } from '../contexts/DeviceContext';
import { exportRedemptions } from '../services/redemptionExport';
import { ClientError, toClientError } from '../utils/clientError';
import { useRewardActions } from './useRewards';

interface MonthEnd {
  exportedCount: number;
  exportMonth(): Promise<void>;
  /** Converts exactly the entries of the last export, whatever was entered since. */
  convertExported(): Promise<void>;
}

/** The exported ids are kept on the device, because applying the discounts can take days. */
export function useMonthEnd(emiMonth: string): MonthEnd {
  const { http } = useAccount();
  const { files } = useDevice();
  const queryClient = useQueryClient();
  const { convertRedemptions } = useRewardActions();
  const queryKey = ['exportedEntryIds', emiMonth];
  const { data: entryIds = [] } = useQuery<string[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  return {
    exportedCount: entryIds.length,
    async exportMonth() {
      queryClient.setQueryData(queryKey, await exportRedemptions(http, files, emiMonth));
    },
    async convertExported() {
      await convertRedemptions(entryIds).catch((error: unknown) => {
        throw [404, 409].includes(toClientError(error).status)
          ? new ClientError('EXPORT_OUTDATED')
          : error;
      });
      queryClient.setQueryData(queryKey, []);
    },
  };
}
