import type { Generated } from 'kysely';
import type {
  DocumentSide,
  DocumentStatus,
  DocumentType,
  RejectReasonCode,
} from '../../../contracts/enums';
import type { AgreementStatus } from '../../../contracts/schemas/agreements';
import type { SequencedRow } from './sequencedRow';

export interface DocumentTables {
  documents: SequencedRow & {
    userId: string;
    docType: DocumentType;
    documentSide: DocumentSide;
    fileKey: string;
    mimeType: string;
    sizeBytes: number;
    status: Generated<DocumentStatus>;
    rejectReason: string | null;
    rejectReasonCode: RejectReasonCode | null;
    uploadedAt: Generated<string>;
    reviewedBy: string | null;
    isFileDeleted: Generated<boolean>;
  };
  reviewClaims: { reviewerId: string; documentId: string; expiresAt: string };
  agreements: SequencedRow & {
    userId: string;
    title: string;
    status: Generated<AgreementStatus>;
    fileKey: string | null;
    sizeBytes: number | null;
    signedAt: string | null;
    createdAt: Generated<string>;
  };
}
