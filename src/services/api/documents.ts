import type { Page } from '../../../contracts/schemas/common';
import type {
  DocumentQuery,
  DocumentReview,
  KycDocument,
} from '../../../contracts/schemas/documents';
import type { HttpClient } from './httpClient';

export function fetchDocuments(http: HttpClient, query: DocumentQuery): Promise<Page<KycDocument>> {
  return http.get('/documents', query);
}

export function fetchDocument(http: HttpClient, documentId: string): Promise<KycDocument> {
  return http.get(`/documents/${documentId}`);
}

export function deleteDocument(http: HttpClient, { id, status }: KycDocument): Promise<void> {
  return http.delete(`/documents/${id}?expectedStatus=${status}`);
}

export function startReview(http: HttpClient, documentId: string): Promise<KycDocument> {
  return http.post(`/documents/${documentId}/start-review`);
}

export function reviewDocument(
  http: HttpClient,
  documentId: string,
  review: DocumentReview,
): Promise<KycDocument> {
  return http.post(`/documents/${documentId}/review`, review);
}
