import { sql, type Updateable } from 'kysely';
import type {
  Agreement,
  AgreementCreation,
  AgreementQuery,
} from '../../../../contracts/schemas/agreements';
import type { Page } from '../../../../contracts/schemas/common';
import type { Executor } from '../../../database/database';
import { fetchSequencePage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';
import { requireFound } from '../../../utils/errors';

function selectAgreements(executor: Executor) {
  return executor
    .selectFrom('agreements')
    .innerJoin('users', 'users.id', 'agreements.userId')
    .selectAll('agreements')
    .select(['users.name as driverName', 'users.phone as driverPhone']);
}

export async function getAgreement(executor: Executor, agreementId: string): Promise<Agreement> {
  return requireFound(
    await selectAgreements(executor).where('agreements.id', '=', agreementId).executeTakeFirst(),
  );
}

export function listAgreements(
  executor: Executor,
  { userId, status, ...page }: AgreementQuery,
): Promise<Page<Agreement>> {
  let query = selectAgreements(executor);
  if (userId) query = query.where('userId', '=', userId);
  if (status)
    query = query.where('status', 'in', status === 'unsigned' ? ['pending', 'sent'] : [status]);
  return fetchSequencePage(query, 'agreements', page, status === 'unsigned' ? 'asc' : 'desc');
}

export async function insertAgreement(
  executor: Executor,
  agreement: AgreementCreation,
): Promise<string> {
  return (
    await executor
      .insertInto('agreements')
      .values(agreement)
      .returning('id')
      .executeTakeFirstOrThrow()
  ).id;
}

export async function updateAgreement(
  executor: Executor,
  agreementId: string,
  changes: Updateable<Tables['agreements']>,
): Promise<void> {
  await executor.updateTable('agreements').set(changes).where('id', '=', agreementId).execute();
}

export async function deleteAgreementRow(executor: Executor, agreementId: string): Promise<void> {
  await executor.deleteFrom('agreements').where('id', '=', agreementId).execute();
}

/** Stores whether the user has at least one agreement and has signed all of them. */
export async function refreshSignatureStatus(transaction: Executor, userId: string): Promise<void> {
  await sql`
    update users set has_signed_agreements =
      coalesce((select bool_and(status = 'signed') from agreements where user_id = users.id), false)
    where id = ${userId}`.execute(transaction);
}

export function deleteUserAgreements(
  transaction: Executor,
  userId: string,
): Promise<{ fileKey: string | null }[]> {
  return transaction
    .deleteFrom('agreements')
    .where('userId', '=', userId)
    .returning('fileKey')
    .execute();
}
