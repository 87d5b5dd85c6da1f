/** Record-level access rules. Route-level rules are in `http/access.ts`. */
import type { Role } from '../../contracts/enums';
import { AppError } from './errors';

export interface Actor {
  id: string;
  role: Role;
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
