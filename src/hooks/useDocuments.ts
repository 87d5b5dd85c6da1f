import type { UseQueryResult } from '@tanstack/react-query';
import type { DocumentQuery, KycDocument } from '../../contracts/schemas/documents';
import { useAccount } from '../contexts/AccountContext';
import * as api from '../services/api/documents';
import { useApiQuery, usePagedQuery, type PagedQuery } from './useApi';
import { useChange, type Changes } from './useChange';

const CHANGED_RESOURCES = ['documents', 'users'] as const;

export function useDocuments(filter: DocumentQuery): PagedQuery<KycDocument> {
  return usePagedQuery('documents', api.fetchDocuments, filter);
}

export function useDocument(documentId: string): UseQueryResult<KycDocument> {
  return useApiQuery(['documents', documentId], (http) => api.fetchDocument(http, documentId));
}

export function useDocumentActions(): Changes<
  typeof api,
  'deleteDocument' | 'startReview' | 'reviewDocument'
> {
  return {
    deleteDocument: useChange(api.deleteDocument, CHANGED_RESOURCES),
    startReview: useChange(api.startReview, ['documents']),
    reviewDocument: useChange(api.reviewDocument, CHANGED_RESOURCES),
  };
}

/**
 * Returns a function that finds the pending document after `current`, or else the oldest. It skips
 * the reviewer's own and those that a colleague has open, so it bypasses the cache.
 */
export function useNextDocumentLookup(): (current: KycDocument) => Promise<string | undefined> {
  const { http, user } = useAccount();
  return async (current) => {
    const { items } = await api.fetchDocuments(http, { status: 'pending' });
    const candidates = items.filter(
      ({ id, userId, isClaimedByColleague }) =>
        id !== current.id && userId !== user.id && !isClaimedByColleague,
    );
    return (candidates.find(({ uploadedAt }) => uploadedAt > current.uploadedAt) ?? candidates[0])
      ?.id;
  };
}
