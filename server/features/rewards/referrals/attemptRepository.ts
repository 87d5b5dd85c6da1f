import type { Executor } from '../../../database/database';
import type { Tables } from '../../../database/tables';

type ReferralAttempt = Tables['referralAttempts'];

export function listAttempts(executor: Executor, userId: string): Promise<ReferralAttempt[]> {
  return executor.selectFrom('referralAttempts').selectAll().where('userId', '=', userId).execute();
}

export async function insertAttempt(executor: Executor, attempt: ReferralAttempt): Promise<void> {
  await executor.insertInto('referralAttempts').values(attempt).execute();
}

/** Deletes the user's attempts up to `cutoff`, or without it all of them. */
export async function deleteAttempts(
  executor: Executor,
  userId: string,
  cutoff?: string,
): Promise<void> {
  const query = executor.deleteFrom('referralAttempts').where('userId', '=', userId);
  await (cutoff ? query.where('createdAt', '<=', cutoff) : query).execute();
}
