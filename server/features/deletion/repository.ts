import type { Executor } from '../../database/database';
import { eraseStoredResponses } from '../idempotency/repository';
import type { UserRow } from '../users/repository';

/** Erases the personal data in every table but `users`, and returns the keys of the files to delete. */
export async function erasePersonalRecords(
  transaction: Executor,
  { id: userId, phone }: UserRow,
  erasedAt: string,
): Promise<(string | null)[]> {
  await transaction
    .updateTable('vehicles')
    .set({ assignedUserId: null })
    .where('assignedUserId', '=', userId)
    .execute();
  await transaction
    .updateTable('coinEntries')
    .set({ note: '' })
    .where('userId', '=', userId)
    .execute();
  // An undecided referral can no longer credit anyone, so it leaves the staff queue.
  await transaction
    .updateTable('referrals')
    .set({ status: 'rejected', decidedAt: erasedAt })
    .where('referrerId', '=', userId)
    .where('status', '=', 'submitted')
    .execute();
  const referrals = await transaction
    .updateTable('referrals')
    .set({ refereeName: '', refereePhone: null, refereeUserId: null, city: '' })
    .where((builder) =>
      builder.or({ referrerId: userId, refereeUserId: userId, refereePhone: phone }),
    )
    .returning('id')
    .execute();
  await eraseStoredResponses(
    transaction,
    userId,
    referrals.map((referral) => referral.id),
  );
  const documents = await transaction
    .deleteFrom('documents')
    .where('userId', '=', userId)
    .returning('fileKey')
    .execute();
  const agreements = await transaction
    .deleteFrom('agreements')
    .where('userId', '=', userId)
    .returning('fileKey')
    .execute();
  return [...documents, ...agreements].map((row) => row.fileKey);
}
