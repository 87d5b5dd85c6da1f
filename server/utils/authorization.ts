/** Record-level access rules. Route-level rules are in `http/access.ts`. */
import type { Role } from '../../contracts/enums';
import { AppError } from './errors';

export interface IdempotentRequest {
  key: string;
  /** The route pattern without its leading slash. Stored keys depend on it. */
  scope: string;
  /** Hashes the path parameters with `input`, by default the method, query and body. */
  computeHash: (input?: object) => Buffer;
}

export interface Actor {
  id: string;
  role: Role;
  /** Set when a changing request carries an `Idempotency-Key`. */
  idempotentRequest?: IdempotentRequest;
}

/** Answers NOT_FOUND for another driver's record, so that its existence stays hidden. */
export function assertOwnerOrStaff(actor: Actor, ownerId: string | null): void {
  if (actor.role !== 'staff' && actor.id !== ownerId) throw new AppError('NOT_FOUND');
}

export function assertNotOwnRecord(actor: Actor, ownerId: string): void {
  if (actor.id === ownerId) throw new AppError('OWN_RECORD');
}

/** Restricts a driver's list query to their own records. */
export function scopeQuery<Query extends { userId?: string }>(actor: Actor, query: Query): Query {
  if (query.userId !== undefined) assertOwnerOrStaff(actor, query.userId);
  return actor.role === 'staff' ? query : { ...query, userId: actor.id };
}
