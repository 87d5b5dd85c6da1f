import { randomInt, timingSafeEqual } from 'node:crypto';
import { DAY_MS, HOUR_MS, toTimestamp } from '../../../../contracts/calendar';
import { parsePhone, parseSignInCode } from '../../../../contracts/fields';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCK_DURATION_MS,
  SIGN_IN_MAX_FAILURES,
  SIGN_IN_RESEND_DELAY_MS,
} from '../../../../contracts/limits';
import type {
  CodeReceipt,
  CodeRequest,
  CodeVerification,
  Session,
} from '../../../../contracts/schemas/users';
import type { Executor } from '../../../database/database';
import type { Dependencies } from '../../../config/dependencies';
import { AppError, requireValid } from '../../../utils/errors';
import { computeKeyedHash, deriveToken, generateToken } from '../../../utils/secrets';
import { getSmsFailure } from '../../../adapters/smsGateway';
import { sendDirectSms } from '../../../common/notifications/directSms';
import { renderSmsMessage } from '../../../common/notifications/templates';
import { findUserByPhone, getUser, upsertSignedInUser } from '../users/repository';
import {
  insertCode,
  listCodes,
  lockExistingSignInState,
  lockQuotaUsage,
  lockSignInState,
  setCodeStatus,
  updateSignInState,
  voidIssuedCodes,
  type SignInCode,
  type SignInState,
} from './codeRepository';
import { createSession, hasSession } from '../sessions/repository';

const MAX_UNUSED_CODES_PER_HOUR = 5;
const MAX_UNUSED_CODES_PER_DAY = 15;
/** How long after a code was issued its verification can be repeated with the same key. */
const REPEAT_WINDOW_MS = HOUR_MS;

function assertNotLocked({ lockedUntil }: SignInState, nowMs: number): void {
  if (lockedUntil && Date.parse(lockedUntil) > nowMs)
    throw new AppError('SIGN_IN_LOCKED', { lockedUntil });
}

/** Applies a sliding-window limit to `usage`, which is sorted newest first. */
function assertWithinQuota(
  usage: { createdAt: string }[],
  limit: number,
  windowMs: number,
  nowMs: number,
): void {
  const oldestCounted = usage[limit - 1];
  const retryAtMs = oldestCounted ? Date.parse(oldestCounted.createdAt) + windowMs : 0;
  if (retryAtMs > nowMs)
    throw new AppError('CODE_LIMIT_REACHED', { retryAt: toTimestamp(retryAtMs) });
}

function assertNumberMayRequest(recentCodes: SignInCode[], nowMs: number): void {
  const newestIssued = recentCodes.find((code) => code.status === 'issued');
  const resendAtMs = newestIssued
    ? Date.parse(newestIssued.createdAt) + SIGN_IN_RESEND_DELAY_MS
    : 0;
  if (resendAtMs > nowMs)
    throw new AppError('RESEND_TOO_SOON', { resendAt: toTimestamp(resendAtMs) });
  const unusedCodes = recentCodes.filter(
    (code) => code.status === 'issued' || code.status === 'voided',
  );
  assertWithinQuota(unusedCodes, MAX_UNUSED_CODES_PER_DAY, DAY_MS, nowMs);
  assertWithinQuota(unusedCodes, MAX_UNUSED_CODES_PER_HOUR, HOUR_MS, nowMs);
}

export async function sendSignInCode(
  dependencies: Dependencies,
  request: CodeRequest,
  clientAddress: string,
): Promise<CodeReceipt> {
  const { database, clock, config } = dependencies;
  const phone = requireValid('phone', parsePhone(request.phone));
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const phoneHash = computeKeyedHash(config.secretKey, 'phone', phone);
  const codeHash = computeKeyedHash(config.secretKey, 'code', phone + code);
  const addressHash = computeKeyedHash(config.secretKey, 'address', clientAddress);
  const { perAddressPerHour, newNumbersPerDay } = config.smsLimits;
  const user = await findUserByPhone(database, phone);
  const nowMs = clock.now();

  const { id: codeId } = await database.transaction().execute(async (transaction) => {
    assertNotLocked(await lockSignInState(transaction, phoneHash, nowMs), nowMs);
    assertNumberMayRequest(await listCodes(transaction, phoneHash, nowMs - DAY_MS), nowMs);
    const addressUsage = await lockQuotaUsage(transaction, addressHash, perAddressPerHour);
    assertWithinQuota(addressUsage, perAddressPerHour, HOUR_MS, nowMs);
    if (!user) {
      const newNumberUsage = await lockQuotaUsage(transaction, null, newNumbersPerDay);
      assertWithinQuota(newNumberUsage, newNumbersPerDay, DAY_MS, nowMs);
    }
    return insertCode(transaction, {
      phoneHash,
      codeHash,
      addressHash,
      hasAccount: user !== undefined,
      createdAt: toTimestamp(nowMs),
    });
  });

  const language = request.language ?? user?.language ?? 'en';
  const resendAt = toTimestamp(nowMs + SIGN_IN_RESEND_DELAY_MS);
  try {
    await sendDirectSms(
      dependencies,
      renderSmsMessage(config, 'signInCode', { phone, language }, { code }),
    );
  } catch (error) {
    // A code that may still arrive stays valid.
    if (getSmsFailure(error) === 'unconfirmed')
      throw new AppError(
        'SMS_FAILED',
        { mayHaveBeenSent: true, resendAt },
        { cause: error, message: 'The SMS gateway did not confirm the message' },
      );
    await setCodeStatus(database, codeId, 'unsent');
    throw new AppError('SMS_FAILED', { mayHaveBeenSent: false }, { cause: error });
  }
  return { resendAt };
}

async function recordFailure(
  transaction: Executor,
  phoneHash: Buffer,
  failureCount: number,
  nowMs: number,
): Promise<AppError> {
  const remainingAttempts = SIGN_IN_MAX_FAILURES - failureCount;
  if (remainingAttempts > 0) {
    await updateSignInState(transaction, phoneHash, { failureCount, lockedUntil: null });
    return new AppError('CODE_INCORRECT', { remainingAttempts });
  }
  const lockedUntil = toTimestamp(nowMs + SIGN_IN_LOCK_DURATION_MS);
  await updateSignInState(transaction, phoneHash, { failureCount: 0, lockedUntil });
  await voidIssuedCodes(transaction, phoneHash);
  return new AppError('CODE_INCORRECT', { remainingAttempts, lockedUntil });
}

/** Returns the unexpired codes, and a used one while the session of its `getToken` exists. */
async function listValidCodes(
  transaction: Executor,
  phoneHash: Buffer,
  getToken: (code: SignInCode) => string,
  nowMs: number,
): Promise<SignInCode[]> {
  const validCodes = [];
  for (const code of await listCodes(transaction, phoneHash, nowMs - REPEAT_WINDOW_MS)) {
    const isValid =
      code.status === 'used'
        ? await hasSession(transaction, getToken(code))
        : code.status === 'issued' && Date.parse(code.createdAt) + SIGN_IN_CODE_LIFETIME_MS > nowMs;
    if (isValid) validCodes.push(code);
  }
  return validCodes;
}

/** A repeat with the same `idempotencyKey` and code returns the same session. */
export async function verifySignInCode(
  { database, clock, config }: Dependencies,
  request: CodeVerification,
  idempotencyKey = generateToken(),
): Promise<Session> {
  const phone = requireValid('phone', parsePhone(request.phone));
  const code = requireValid('code', parseSignInCode(request.code));
  const phoneHash = computeKeyedHash(config.secretKey, 'phone', phone);
  const codeHash = computeKeyedHash(config.secretKey, 'code', phone + code);
  // A repeat derives the same token, so neither the token nor `idempotencyKey` is stored.
  const getToken = ({ id }: SignInCode): string =>
    deriveToken(config.secretKey, `session:${id}:${idempotencyKey}`);
  const nowMs = clock.now();

  // A wrong code is returned, not thrown, so that the transaction commits the failure count.
  const result = await database
    .transaction()
    .execute(async (transaction): Promise<Session | AppError> => {
      const state = await lockExistingSignInState(transaction, phoneHash);
      if (!state) throw new AppError('CODE_EXPIRED');
      assertNotLocked(state, nowMs);
      const validCodes = await listValidCodes(transaction, phoneHash, getToken, nowMs);
      if (validCodes.length === 0) throw new AppError('CODE_EXPIRED');
      const match = validCodes.find((candidate) => timingSafeEqual(candidate.codeHash, codeHash));
      if (!match) return recordFailure(transaction, phoneHash, state.failureCount + 1, nowMs);

      const token = getToken(match);
      const user = await getUser(
        transaction,
        await upsertSignedInUser(transaction, phone, request.language),
      );
      if (match.status === 'issued') {
        await setCodeStatus(transaction, match.id, 'used');
        await voidIssuedCodes(transaction, phoneHash);
        await updateSignInState(transaction, phoneHash, { failureCount: 0, lockedUntil: null });
        await createSession(transaction, user, nowMs, token);
      }
      return { token, user };
    });
  if (result instanceof AppError) throw result;
  return result;
}
