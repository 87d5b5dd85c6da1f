import { parseName, parsePhone } from '../../../../contracts/fields';
import { REFERRAL_REWARD_COINS } from '../../../../contracts/limits';
import type { Referral, ReferralCreation } from '../../../../contracts/schemas/rewards';
import { assertNotOwnRecord, type Actor } from '../../../utils/authorization';
import type { Dependencies } from '../../../config/dependencies';
import { AppError, requireValid } from '../../../utils/errors';
import { computeKeyedHash } from '../../../utils/secrets';
import { recordAuditEvents } from '../../../common/audit/repository';
import { insertCoinEntry } from '../coins/repository';
import { runIdempotentTransaction } from '../../../common/idempotency/repository';
import { findUserByPhone, lockUser } from '../../registry/users/repository';
import { getReferral, insertReferral, setReferralStatus } from './repository';

export function createReferral(
  dependencies: Dependencies,
  actor: Actor,
  creation: ReferralCreation,
  key?: string,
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
  return runIdempotentTransaction(
    dependencies,
    { userId: actor.id, scope: 'referrals', key, input },
    async (transaction) => {
      await lockUser(transaction, actor.id);
      const referralId = await insertReferral(transaction, {
        ...input,
        refereePhoneHash,
        referrerId: actor.id,
      });
      if (!referralId) throw new AppError('ALREADY_REFERRED');
      const referee = await findUserByPhone(transaction, input.refereePhone);
      if (referee)
        throw new AppError(referee.id === actor.id ? 'SELF_REFERRAL' : 'REFEREE_IS_USER');
      return getReferral(transaction, referralId);
    },
  );
}

/** Repeating a decision changes nothing. `joined` is final and credits the referrer once. */
export function decideReferral(
  { database }: Dependencies,
  actor: Actor,
  referralId: string,
  status: 'joined' | 'rejected',
): Promise<Referral> {
  return database.transaction().execute(async (transaction) => {
    const { referrerId: userId, referrerPhone } = await getReferral(transaction, referralId);
    assertNotOwnRecord(actor, userId);
    if (referrerPhone === null) throw new AppError('STATUS_CONFLICT');
    await lockUser(transaction, userId);
    const referral = await getReferral(transaction, referralId);
    if (referral.status === status) return referral;
    if (referral.status === 'joined') throw new AppError('STATUS_CONFLICT');

    await setReferralStatus(transaction, referralId, status);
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
    return getReferral(transaction, referralId);
  });
}
