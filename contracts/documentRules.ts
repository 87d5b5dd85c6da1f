import { DOCUMENT_TYPES, type DocumentSide, type DocumentStatus, type DocumentType } from './enums';

interface DocumentSummary {
  docType: DocumentType;
  documentSide: DocumentSide;
  status: DocumentStatus;
}

const STATUS_PRECEDENCE: DocumentStatus[] = ['rejected', 'uploaded', 'under_review', 'approved'];

export function hasBackSide(docType: DocumentType): boolean {
  return docType === 'aadhaar' || docType === 'driving_licence';
}

export function isAwaitingDecision(status: DocumentStatus): boolean {
  return status === 'uploaded' || status === 'under_review';
}

/** Returns the documents that determine the status of `docType`. `documents` is newest first. */
export function getCurrentDocuments<Item extends DocumentSummary>(
  documents: Item[],
  docType: DocumentType,
): Item[] {
  const ofType = documents.filter((document) => document.docType === docType);
  const front = ofType.find((document) => document.documentSide === 'front');
  const back = ofType.find((document) => document.documentSide === 'back');
  const isBackSuperseded =
    front && back?.status === 'rejected' && ofType.indexOf(front) < ofType.indexOf(back);
  return [front, isBackSuperseded ? undefined : back].filter((document) => document !== undefined);
}

/** Returns null while the type is missing. An approved back side alone does not complete it. */
export function getDocumentTypeStatus(
  documents: DocumentSummary[],
  docType: DocumentType,
): DocumentStatus | null {
  const current = getCurrentDocuments(documents, docType);
  const status = STATUS_PRECEDENCE.find((candidate) =>
    current.some((document) => document.status === candidate),
  );
  if (status === 'approved' && current[0]?.documentSide !== 'front') return null;
  return status ?? null;
}

export function countApprovedTypes(documents: DocumentSummary[]): number {
  return DOCUMENT_TYPES.filter(
    (docType) => getDocumentTypeStatus(documents, docType) === 'approved',
  ).length;
}
