import {
  DOCUMENT_SIDES,
  DOCUMENT_TYPES,
  type DocumentSide,
  type DocumentStatus,
  type DocumentType,
} from './enums';

interface DocumentSummary {
  docType: DocumentType;
  documentSide: DocumentSide;
  mimeType: string;
  status: DocumentStatus;
}

const STATUS_PRECEDENCE: DocumentStatus[] = ['rejected', 'uploaded', 'under_review', 'approved'];
const PDF_HEADER_SEARCH_BYTES = 1024;

/** PDF readers accept the header anywhere in the first 1,024 bytes. Markup that quotes it is no PDF. */
export function hasPdfHeader(bytes: Uint8Array): boolean {
  const text = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_BYTES));
  return text.includes('%PDF-') && !/^\s*</.test(text);
}

export function hasBackSide(docType: DocumentType): boolean {
  return docType === 'aadhaar' || docType === 'driving_licence';
}

export function isAwaitingDecision(status: DocumentStatus): boolean {
  return status === 'uploaded' || status === 'under_review';
}

/** A PDF filed as the front holds the whole document. */
export function coversSide(
  document: { documentSide?: string; mimeType?: string },
  side: DocumentSide,
): boolean {
  return (
    document.documentSide === side ||
    (document.documentSide === 'front' && document.mimeType === 'application/pdf')
  );
}

/**
 * Returns the file that determines the status of one side: the newest approved one, else the newest
 * undecided one, else the newest rejected one. `documents` is newest first.
 */
export function findSideDocument<Item extends DocumentSummary>(
  documents: Item[],
  docType: DocumentType,
  side: DocumentSide,
): Item | undefined {
  const candidates = documents.filter(
    (document) => document.docType === docType && coversSide(document, side),
  );
  return (
    candidates.find(({ status }) => status === 'approved') ??
    candidates.find(({ status }) => isAwaitingDecision(status)) ??
    candidates.find(({ documentSide }) => documentSide === side)
  );
}

/** Returns the files that determine the status of `docType`. A side counts once it has been uploaded. */
export function getCurrentDocuments<Item extends DocumentSummary>(
  documents: Item[],
  docType: DocumentType,
): Item[] {
  return DOCUMENT_SIDES.filter((side) =>
    documents.some((document) => document.docType === docType && document.documentSide === side),
  ).flatMap((side) => findSideDocument(documents, docType, side) ?? []);
}

/** Returns the undecided files that a newer, unrejected one replaces. `documents` is newest first. */
export function findSupersededIds(
  documents: (DocumentSummary & { id: string; userId: string })[],
): string[] {
  return documents
    .filter(
      (document, index) =>
        isAwaitingDecision(document.status) &&
        documents.some(
          (other, otherIndex) =>
            otherIndex < index &&
            other.userId === document.userId &&
            other.docType === document.docType &&
            other.status !== 'rejected' &&
            coversSide(other, document.documentSide) &&
            (!hasBackSide(document.docType) ||
              !coversSide(document, 'back') ||
              coversSide(other, 'back')),
        ),
    )
    .map(({ id }) => id);
}

export type DocumentTypeStatus = DocumentStatus | 'front_missing';

/** Returns null while the type has no file, and `front_missing` for an unrejected back alone. */
export function getDocumentTypeStatus(
  documents: DocumentSummary[],
  docType: DocumentType,
): DocumentTypeStatus | null {
  const current = getCurrentDocuments(documents, docType);
  const status = STATUS_PRECEDENCE.find((candidate) =>
    current.some((document) => document.status === candidate),
  );
  if (status !== 'rejected' && current[0]?.documentSide === 'back') return 'front_missing';
  return status ?? null;
}

export function countApprovedTypes(documents: DocumentSummary[]): number {
  return DOCUMENT_TYPES.filter(
    (docType) => getDocumentTypeStatus(documents, docType) === 'approved',
  ).length;
}
