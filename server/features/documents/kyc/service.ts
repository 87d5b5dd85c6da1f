import {
  countApprovedTypes,
  hasBackSide,
  isAwaitingDecision,
} from '../../../../contracts/documentRules';
import type { AuditAction } from '../../../../contracts/enums';
import { parseNote } from '../../../../contracts/fields';
import { MAX_DOCUMENTS_PER_USER } from '../../../../contracts/limits';
import type {
  DocumentPrecondition,
  DocumentReview,
  DocumentUploadFields,
  KycDocument,
} from '../../../../contracts/schemas/documents';
import { assertNotOwnRecord, assertOwnerOrStaff, type Actor } from '../../../utils/authorization';
import type { Executor } from '../../../database/database';
import type { Dependencies } from '../../../config/dependencies';
import {
  AppError,
  assertPrecondition,
  createValidationError,
  requireValid,
} from '../../../utils/errors';
import { recordAuditEvents } from '../../../common/audit/repository';
import { deleteFiles, type StoredFile } from '../../../common/files/service';
import { runChange } from '../../../common/idempotency/runChange';
import { lockUser, updateUser } from '../../registry/users/repository';
import {
  deleteDocumentRow,
  getDocument,
  insertDocument,
  listDocuments,
  updateDocument,
} from './repository';
import { claimDocument } from './reviewQueue';

async function auditStaffAction(
  executor: Executor,
  actor: Actor,
  action: AuditAction,
  { id, userId, docType }: KycDocument,
): Promise<void> {
  if (actor.role === 'staff')
    await recordAuditEvents(executor, actor.id, action, {
      userId,
      recordId: id,
      details: { docType },
    });
}

/** Enforces the document limit and stores the KYC progress that the driver list filters on. */
async function reconcileUserDocuments(transaction: Executor, userId: string): Promise<void> {
  const { items, nextCursor } = await listDocuments(transaction, {
    userId,
    limit: MAX_DOCUMENTS_PER_USER,
  });
  if (nextCursor) throw new AppError('DOCUMENT_LIMIT_REACHED');
  await updateUser(transaction, userId, { approvedTypeCount: countApprovedTypes(items) });
}

/** Runs `applyChange` on the current state of a document, under its owner's lock. */
function changeDocument<Result>(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
  applyChange: (transaction: Executor, document: KycDocument) => Promise<Result>,
): Promise<Result> {
  return runChange(dependencies, actor, async (transaction) => {
    const { userId } = await getDocument(transaction, documentId);
    assertOwnerOrStaff(actor, userId);
    await lockUser(transaction, userId);
    const result = await applyChange(transaction, await getDocument(transaction, documentId));
    await reconcileUserDocuments(transaction, userId);
    return result;
  });
}

export function createDocument(
  dependencies: Dependencies,
  actor: Actor,
  fields: DocumentUploadFields,
  file: StoredFile,
): Promise<KycDocument> {
  const { docType, documentSide = 'front', userId = actor.id } = fields;
  assertOwnerOrStaff(actor, userId);
  if (documentSide === 'back' && !hasBackSide(docType))
    throw createValidationError('documentSide', `must be front for ${docType}`);
  const input = {
    userId,
    docType,
    documentSide,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
  };
  return runChange(
    dependencies,
    actor,
    async (transaction) => {
      await lockUser(transaction, userId);
      const document = await getDocument(
        transaction,
        await insertDocument(transaction, { ...input, fileKey: file.fileKey }),
      );
      await reconcileUserDocuments(transaction, userId);
      await auditStaffAction(transaction, actor, 'document_uploaded', document);
      return document;
    },
    { input },
  );
}

export async function authorizeDocumentRead(
  { database }: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<StoredFile> {
  const document = await getDocument(database, documentId);
  assertOwnerOrStaff(actor, document.userId);
  await auditStaffAction(database, actor, 'document_read', document);
  return document;
}

function assertReviewable(actor: Actor, document: KycDocument): void {
  assertNotOwnRecord(actor, document.userId);
  if (!isAwaitingDecision(document.status)) throw new AppError('STATUS_CONFLICT');
}

export function startReview(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<KycDocument> {
  return changeDocument(dependencies, actor, documentId, async (transaction, document) => {
    assertReviewable(actor, document);
    await claimDocument(transaction, actor.id, documentId, dependencies.clock.now());
    if (document.status === 'uploaded') {
      await updateDocument(transaction, documentId, { status: 'under_review' });
      await auditStaffAction(transaction, actor, 'document_review_started', document);
    }
    return { ...document, status: 'under_review' };
  });
}

export function reviewDocument(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
  review: DocumentReview,
): Promise<KycDocument> {
  const rejectReason = requireValid('reason', parseNote(review.reason ?? '')) || null;
  const rejectReasonCode = review.reasonCode ?? null;
  if (review.decision === 'reject' && !rejectReason && !rejectReasonCode) {
    throw createValidationError('reason', 'or reasonCode is required for a rejection');
  }
  const changes =
    review.decision === 'reject'
      ? ({ status: 'rejected', reviewedBy: actor.id, rejectReason, rejectReasonCode } as const)
      : ({ status: 'approved', reviewedBy: actor.id } as const);
  return changeDocument(dependencies, actor, documentId, async (transaction, document) => {
    assertReviewable(actor, document);
    await updateDocument(transaction, documentId, changes);
    await auditStaffAction(transaction, actor, `document_${changes.status}`, document);
    return { ...document, ...changes };
  });
}

export async function deleteDocument(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
  { expectedStatus }: DocumentPrecondition,
): Promise<void> {
  const fileKey = await changeDocument(
    dependencies,
    actor,
    documentId,
    async (transaction, document) => {
      // Opening a document for review decides nothing, so it does not fail the precondition.
      if (!(expectedStatus === 'uploaded' && document.status === 'under_review'))
        assertPrecondition(expectedStatus, document.status, [
          'document_approved',
          'document_rejected',
        ]);
      if (document.status === 'approved' && document.userId === actor.id)
        throw new AppError('STATUS_CONFLICT');
      await deleteDocumentRow(transaction, documentId);
      await auditStaffAction(transaction, actor, 'document_deleted', document);
      return document.fileKey;
    },
  );
  await deleteFiles(dependencies, [fileKey]);
}
