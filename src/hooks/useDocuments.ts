import type { UseQueryResult } from '@tanstack/react-query';
import type { DocumentQuery, KycDocument } from '../../contracts/schemas/documents';
import * as api from '../services/api/documents';
import { useAction, useApiQuery, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useDocuments(filter: DocumentQuery): PagedQuery<KycDocument> {
  return usePagedQuery('documents', api.fetchDocuments, filter);
}

export function useDocument(documentId: string): UseQueryResult<KycDocument> {
  return useApiQuery(['documents', documentId], (http) => api.fetchDocument(http, documentId));
}

export function useDocumentActions(): Actions<
  typeof api,
  'deleteDocument' | 'startReview' | 'reviewDocument'
> {
  return {
    deleteDocument: useAction(api.deleteDocument),
    startReview: useAction(api.startReview),
    reviewDocument: useAction(api.reviewDocument),
  };
}
