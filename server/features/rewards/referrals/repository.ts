import { sql, type Insertable } from 'kysely';
import type { ReferralStatus } from '../../../../contracts/enums';
import type { Page } from '../../../../contracts/schemas/common';
import type { Referral, ReferralQuery } from '../../../../contracts/schemas/rewards';
import type { Executor } from '../../../database/database';
import { fetchSequencePage } from '../../../database/pagination';
import { matchAnyId } from '../../../database/queryHelpers';
import type { Tables } from '../../../database/tables';
import { requireFound } from '../../../utils/errors';
import type { UserRow } from '../../registry/users/repository';

function selectReferrals(executor: Executor) {
  return executor
    .selectFrom('referrals')
    .innerJoin('users as referrer', 'referrer.id', 'referrals.referrerId')
    .leftJoin('vehicles', 'vehicles.id', 'referrer.vehicleId')
    .select([
      'referrals.id',
      'referrals.sequenceNo',
      'referrerId',
      'refereeName',
      'refereePhone',
      'city',
      'status',
      'rejectReason',
      'referrals.createdAt',
      'decidedAt',
    ])
    .select([
      'referrer.name as referrerName',
      'referrer.phone as referrerPhone',
      'vehicles.registrationNo as referrerRegistrationNo',
      sql<boolean>`coalesce(referee_user_id, (select id from users where phone = referee_phone)) is not null`.as(
        'hasRefereeSignedUp',
      ),
    ]);
}

export async function getReferral(executor: Executor, referralId: string): Promise<Referral> {
  return requireFound(
    await selectReferrals(executor).where('referrals.id', '=', referralId).executeTakeFirst(),
  );
}

/** The staff queue is oldest first; every other list is newest first. */
export function listReferrals(
  executor: Executor,
  { userId, status, ...page }: ReferralQuery,
): Promise<Page<Referral>> {
  let query = selectReferrals(executor);
  if (userId) query = query.where('referrerId', '=', userId);
  if (status) query = query.where('status', '=', status);
  return fetchSequencePage(
    query,
    'referrals',
    page,
    !userId && status === 'submitted' ? 'asc' : 'desc',
  );
}

/** Returns undefined when the number was referred before. */
export async function insertReferral(
  executor: Executor,
  referral: Insertable<Tables['referrals']>,
): Promise<string | undefined> {
  const row = await executor
    .insertInto('referrals')
    .values(referral)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function setReferralStatus(
  executor: Executor,
  referralId: string,
  status: ReferralStatus,
  rejectReason: string | null = null,
): Promise<void> {
  await executor
    .updateTable('referrals')
    .set({ status, rejectReason, decidedAt: status === 'submitted' ? null : sql`now()` })
    .where('id', '=', referralId)
    .execute();
}

/** Ties the referral of the user's current number to the account, before that number changes. */
export async function linkRefereeAccount(
  executor: Executor,
  user: { id: string; phone: string },
): Promise<void> {
  await executor
    .updateTable('referrals')
    .set({ refereeUserId: user.id })
    .where('refereePhone', '=', user.phone)
    .execute();
}

/** Anonymises the referrals by and of a user, and returns the ids of the changed records. */
export async function eraseReferrals(
  transaction: Executor,
  { id: userId, phone }: UserRow,
  erasedAt: string,
): Promise<string[]> {
  // An undecided referral can no longer credit anyone, so it leaves the staff queue.
  await transaction
    .updateTable('referrals')
    .set({ status: 'rejected', decidedAt: erasedAt })
    .where('referrerId', '=', userId)
    .where('status', '=', 'submitted')
    .execute();
  const referrals = await transaction
    .updateTable('referrals')
    .set({ refereeName: '', refereePhone: null, refereeUserId: null, city: '', rejectReason: null })
    .where((builder) =>
      builder.or({ referrerId: userId, refereeUserId: userId, refereePhone: phone }),
    )
    .returning(['id', 'referrerId'])
    .execute();
  const referralIds = referrals.map((referral) => referral.id);
  // The reason for reversing a join can name the referee.
  const reversedCredits = await transaction
    .updateTable('coinEntries')
    .set({ reversalReason: null })
    .where(
      matchAnyId(
        'userId',
        referrals.map((referral) => referral.referrerId),
      ),
    )
    .where(matchAnyId('referralId', referralIds))
    .where('reversalReason', 'is not', null)
    .returning('id')
    .execute();
  return [...referralIds, ...reversedCredits.map((entry) => entry.id)];
}
