import { sql, type Insertable, type Updateable } from 'kysely';
import { DOCUMENT_TYPES } from '../../../../contracts/enums';
import type { Page } from '../../../../contracts/schemas/common';
import type { DocumentQuery, KycDocument } from '../../../../contracts/schemas/documents';
import type { Executor } from '../../../database/database';
import { fetchSequencePage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';
import { requireFound } from '../../../utils/errors';

/** Matches the `users` with a type whose `getDocumentTypeStatus` is null, `rejected` or `front_missing`. */
export const HAS_MISSING_DOCUMENTS = sql<boolean>`(
  users.approved_type_count < ${DOCUMENT_TYPES.length} and (
    select count(*) from (
      select from documents where user_id = users.id group by doc_type
      having bool_or(document_side = 'front' and status <> 'rejected') and (
        bool_and(document_side = 'front')
        or bool_or(status <> 'rejected' and (document_side = 'back' or mime_type = 'application/pdf'))
      )
    ) as submitted_types
  ) < ${DOCUMENT_TYPES.length}
)`;

function selectDocuments(executor: Executor) {
  return executor
    .selectFrom('documents')
    .innerJoin('users', 'users.id', 'documents.userId')
    .selectAll('documents')
    .select(['users.name as driverName', 'users.phone as driverPhone']);
}

export async function getDocument(executor: Executor, documentId: string): Promise<KycDocument> {
  return requireFound(
    await selectDocuments(executor).where('documents.id', '=', documentId).executeTakeFirst(),
  );
}

/** The review queue is oldest first; every other list is newest first. */
export function listDocuments(
  executor: Executor,
  { userId, status, ...page }: DocumentQuery,
): Promise<Page<KycDocument>> {
  let query = selectDocuments(executor);
  if (userId) query = query.where('userId', '=', userId);
  if (status)
    query = query.where(
      'status',
      'in',
      status === 'pending' ? ['uploaded', 'under_review'] : [status],
    );
  const isQueue = !userId && status !== 'approved' && status !== 'rejected';
  return fetchSequencePage(query, 'documents', page, isQueue ? 'asc' : 'desc');
}

/** Returns every document of `userIds`, newest first. */
export function listOwnersDocuments(executor: Executor, userIds: string[]): Promise<KycDocument[]> {
  return selectDocuments(executor)
    .where('userId', 'in', userIds)
    .orderBy('documents.sequenceNo', 'desc')
    .execute();
}

export async function upsertReviewClaim(
  executor: Executor,
  claim: Tables['reviewClaims'],
): Promise<void> {
  await executor
    .insertInto('reviewClaims')
    .values(claim)
    .onConflict((conflict) => conflict.column('reviewerId').doUpdateSet(claim))
    .execute();
}

export function listReviewClaims(
  executor: Executor,
  validAt: string,
): Promise<Tables['reviewClaims'][]> {
  return executor.selectFrom('reviewClaims').selectAll().where('expiresAt', '>', validAt).execute();
}

export async function insertDocument(
  executor: Executor,
  document: Insertable<Tables['documents']>,
): Promise<string> {
  return (
    await executor
      .insertInto('documents')
      .values(document)
      .returning('id')
      .executeTakeFirstOrThrow()
  ).id;
}

export async function updateDocument(
  executor: Executor,
  documentId: string,
  changes: Updateable<Tables['documents']>,
): Promise<void> {
  await executor.updateTable('documents').set(changes).where('id', '=', documentId).execute();
}

export async function deleteDocumentRow(executor: Executor, documentId: string): Promise<void> {
  await executor.deleteFrom('documents').where('id', '=', documentId).execute();
}

export function deleteUserDocuments(
  transaction: Executor,
  userId: string,
): Promise<{ fileKey: string }[]> {
  return transaction
    .deleteFrom('documents')
    .where('userId', '=', userId)
    .returning('fileKey')
    .execute();
}
