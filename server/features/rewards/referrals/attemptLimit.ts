import { DAY_MS, toTimestamp } from '../../../../contracts/calendar';
import { MAX_REFERRAL_ATTEMPTS_PER_DAY } from '../../../../contracts/limits';
import { hasStoredKey } from '../../../common/idempotency/repository';
import type { Dependencies } from '../../../config/dependencies';
import type { Actor } from '../../../utils/authorization';
import { AppError } from '../../../utils/errors';
import { computeKeyedHash, generateToken } from '../../../utils/secrets';
import { lockUser } from '../../registry/users/repository';
import { deleteAttempts, insertAttempt, listAttempts } from './attemptRepository';

/**
 * Counts an attempt against the daily limit, unless it repeats an idempotent request. It commits
 * before the referral does: a refusal reveals whether `refereePhone` is known, so it counts too.
 */
export function recordReferralAttempt(
  { database, clock, config }: Dependencies,
  { id: userId, idempotentRequest }: Actor,
  refereePhone: string,
): Promise<void> {
  const key = idempotentRequest?.key ?? generateToken();
  const scope = idempotentRequest?.scope;
  const attemptHash = computeKeyedHash(config.secretKey, 'request', refereePhone + key);
  const nowMs = clock.now();
  return database.transaction().execute(async (transaction) => {
    if (scope && (await hasStoredKey(transaction, { userId, scope, key }))) return;
    await lockUser(transaction, userId);
    await deleteAttempts(transaction, userId, toTimestamp(nowMs - DAY_MS));
    const attempts = await listAttempts(transaction, userId);
    if (attempts.some((attempt) => attempt.attemptHash.equals(attemptHash))) return;
    if (attempts.length >= MAX_REFERRAL_ATTEMPTS_PER_DAY)
      throw new AppError('REFERRAL_LIMIT_REACHED', { limitKind: 'daily_attempts' });
    await insertAttempt(transaction, { userId, attemptHash, createdAt: toTimestamp(nowMs) });
  });
}
