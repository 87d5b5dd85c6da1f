import type { Dependencies } from '../../config/dependencies';
import type { Executor } from '../../database/database';
import type { Actor } from '../../utils/authorization';
import { AppError, ConflictError, type ConflictFilter } from '../../utils/errors';
import { claimKey, storeResponse } from './repository';

interface ChangeOptions {
  /**
   * Replaces the query and body when a repeat is compared with the first request. Multipart routes
   * need it. Keys of release 1.0 hold its hash for `POST /referrals`, `/documents`, `/redemptions`
   * and `/agreements`, so its fields and their order are fixed there.
   */
  input?: object;
}

/**
 * Runs `applyChange` in a transaction, at most once per `Idempotency-Key` of `actor`'s request.
 * A repeat gets the first result; a refused request stores nothing. Call it once per request.
 *
 * The result is stored as JSON. It must hold no secret (see `deriveToken`), and may name a person
 * only beside their account's id, by which `eraseStoredResponses` finds it.
 */
export function runChange<Result>(
  { database }: Pick<Dependencies, 'database'>,
  actor: Actor | null,
  applyChange: (transaction: Executor) => Promise<Result>,
  { input }: ChangeOptions = {},
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    if (!actor?.idempotentRequest) return applyChange(transaction);
    const { scope, key, computeHash } = actor.idempotentRequest;
    const identity = { userId: actor.id, scope, key };
    const requestHash = computeHash(input);
    const claim = await claimKey(transaction, identity, requestHash);
    if (!claim.requestHash.equals(requestHash)) throw new AppError('IDEMPOTENCY_KEY_REUSED');
    if (!claim.isNew) return claim.response as Result;

    const result = await applyChange(transaction);
    await storeResponse(transaction, identity, result);
    return result;
  });
}

/**
 * For an `applyChange` that finds its change already made. Under a new key another request made
 * it, which is a conflict. A request without a key may be its own repeat, and passes.
 */
export function assertRepeatAllowed(actor: Actor, filter?: ConflictFilter): void {
  if (actor.idempotentRequest) throw new ConflictError(filter);
}
