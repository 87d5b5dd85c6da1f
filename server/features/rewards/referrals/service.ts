import { parseName, parseNote, parsePhone } from '../../../../contracts/fields';
import { MAX_UNDECIDED_REFERRALS, REFERRAL_REWARD_COINS } from '../../../../contracts/limits';
import type {
  Referral,
  ReferralCreation,
  ReferralDecision,
} from '../../../../contracts/schemas/rewards';
import { assertNotOwnRecord, type Actor } from '../../../utils/authorization';
import type { Dependencies } from '../../../config/dependencies';
import { AppError, assertPrecondition, ConflictError, requireValid } from '../../../utils/errors';
import { computeKeyedHash } from '../../../utils/secrets';
import { recordAuditEvents } from '../../../common/audit/repository';
import { insertCoinEntry } from '../coins/repository';
import { assertRepeatAllowed, runChange } from '../../../common/idempotency/runChange';
import { notifyUsers } from '../../../common/notifications/notifyUsers';
import { findUserByPhone, lockUser } from '../../registry/users/repository';
import { recordReferralAttempt } from './attemptLimit';
import {
  countUndecidedReferrals,
  getReferral,
  insertReferral,
  lockReferral,
  setReferralStatus,
} from './repository';

export async function createReferral(
  dependencies: Dependencies,
  actor: Actor,
  creation: ReferralCreation,
): Promise<Referral> {
  const input = {
    refereeName: requireValid('refereeName', parseName(creation.refereeName)),
    refereePhone: requireValid('refereePhone', parsePhone(creation.refereePhone)),
    city: requireValid('city', parseName(creation.city)),
  };
  const refereePhoneHash = computeKeyedHash(
    dependencies.config.secretKey,
    'referee',
    input.refereePhone,
  );
  await recordReferralAttempt(dependencies, actor, input.refereePhone);
  return runChange(
    dependencies,
    actor,
    async (transaction) => {
      const referrer = await lockUser(transaction, actor.id);
      if (referrer.phone === input.refereePhone) throw new AppError('SELF_REFERRAL');
      if ((await countUndecidedReferrals(transaction, actor.id)) >= MAX_UNDECIDED_REFERRALS)
        throw new AppError('REFERRAL_LIMIT_REACHED', { limitKind: 'undecided' });
      const referralId = await insertReferral(transaction, {
        ...input,
        refereePhoneHash,
        referrerId: actor.id,
      });
      if (!referralId) throw new AppError('ALREADY_REFERRED');
      if (await findUserByPhone(transaction, input.refereePhone))
        throw new AppError('REFEREE_IS_USER');
      return getReferral(transaction, referralId);
    },
    { input },
  );
}

/** Repeating a decision changes nothing. Only a reversal of its credit ends `joined`. */
export function decideReferral(
  dependencies: Dependencies,
  actor: Actor,
  referralId: string,
  status: 'joined' | 'rejected',
  { reason = '', expectedStatus }: ReferralDecision,
): Promise<Referral> {
  const rejectReason =
    status === 'rejected' ? requireValid('reason', parseNote(reason)) || null : null;
  return runChange(dependencies, actor, async (transaction) => {
    const { referrerId: userId, referrerPhone } = await getReferral(transaction, referralId);
    assertNotOwnRecord(actor, userId);
    if (referrerPhone === null) throw new ConflictError({ subjectIds: [userId] });
    await lockUser(transaction, userId);
    const { refereePhoneHash } = await lockReferral(transaction, referralId);
    const referral = await getReferral(transaction, referralId);
    assertPrecondition(expectedStatus, referral.status, ['referral_joined', 'referral_rejected']);
    if (referral.status === status) {
      assertRepeatAllowed(actor);
      return referral;
    }
    // A released number can be referred again, so crediting it here would let it earn twice.
    if (referral.status === 'joined' || !refereePhoneHash) throw new AppError('STATUS_CONFLICT');

    await setReferralStatus(transaction, referralId, status, rejectReason);
    if (status === 'joined') {
      await insertCoinEntry(transaction, {
        userId,
        type: 'earn',
        coins: REFERRAL_REWARD_COINS,
        referralId,
        status: 'converted',
        createdBy: actor.id,
      });
    }
    await recordAuditEvents(transaction, actor.id, `referral_${status}`, {
      userId,
      recordId: referralId,
    });
    const refereeName = referral.refereeName || undefined;
    await notifyUsers(transaction, dependencies, {
      userId,
      recordId: referralId,
      ...(status === 'joined'
        ? { kind: 'referral_joined', values: { refereeName, coins: REFERRAL_REWARD_COINS } }
        : {
            kind: 'referral_rejected',
            values: { refereeName, reason: rejectReason ?? undefined },
          }),
    });
    return getReferral(transaction, referralId);
  });
}
