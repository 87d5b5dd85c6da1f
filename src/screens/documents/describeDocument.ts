import type { TFunction } from 'i18next';
import { coversSide, hasBackSide } from '../../../contracts/documentRules';
import { DOCUMENT_SIDES, type DocumentType } from '../../../contracts/enums';
import type { KycDocument } from '../../../contracts/schemas/documents';
import { joinCaption } from '../../utils/format';

interface FileDescription {
  docType: DocumentType;
  documentSide?: string;
  mimeType?: string;
}

/** Returns false for a file that holds the whole document. */
export function describeSide(t: TFunction, file: FileDescription): string | false {
  return (
    hasBackSide(file.docType) &&
    !DOCUMENT_SIDES.every((side) => coversSide(file, side)) &&
    t(file.documentSide === 'back' ? 'documents.sides.back' : 'documents.sides.front')
  );
}

export function describeFile(t: TFunction, file: FileDescription): string {
  return joinCaption(
    t(file.mimeType === 'application/pdf' ? 'documents.pdfFile' : 'documents.photoFile'),
    describeSide(t, file),
  );
}

export function describeDocument(t: TFunction, document: FileDescription): string {
  return joinCaption(t(`documents.types.${document.docType}`), describeSide(t, document));
}

/** The preset reason in the reader's language, then the reviewer's own words as typed. */
export function describeRejection(
  t: TFunction,
  { rejectReasonCode, rejectReason }: KycDocument,
): string {
  return joinCaption(
    rejectReasonCode && t(`documents.rejectReasons.${rejectReasonCode}`),
    rejectReason,
  );
}
