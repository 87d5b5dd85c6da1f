import { useEffect } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { fetchAgreements } from '../services/api/agreements';
import { fetchDocuments } from '../services/api/documents';
import { fetchLedger, fetchReferrals } from '../services/api/rewards';
import type { RemoteFile } from '../services/fileCache';
import { usePagedQuery, type PagedQuery } from './useApi';
import { useFleetConfig } from './useFleetConfig';

function useCopyPruning(
  resource: RemoteFile['resource'],
  { data: records, hasNextPage }: PagedQuery<{ id: string; isFileDeleted?: boolean }>,
): void {
  const { fileCache } = useAccount();
  useEffect(() => {
    if (records && !hasNextPage)
      void fileCache.pruneCopies(
        resource,
        records.filter((record) => !record.isFileDeleted).map((record) => record.id),
      );
  }, [fileCache, resource, records, hasNextPage]);
}

/** Caches a driver's screens before they are opened, and drops local files whose record is gone. */
export function useOfflineData(): void {
  const { id: userId, role } = useAccount().user;
  const options = { enabled: role === 'driver', isPolled: false };
  useFleetConfig();
  usePagedQuery('ledger', fetchLedger, { userId }, options);
  usePagedQuery('referrals', fetchReferrals, { userId }, options);
  useCopyPruning('documents', usePagedQuery('documents', fetchDocuments, { userId }, options));
  useCopyPruning('agreements', usePagedQuery('agreements', fetchAgreements, { userId }, options));
}
