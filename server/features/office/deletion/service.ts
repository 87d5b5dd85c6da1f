import { toTimestamp } from '../../../../contracts/calendar';
import type { User } from '../../../../contracts/schemas/users';
import type { Dependencies } from '../../../config/dependencies';
import { AppError } from '../../../utils/errors';
import { recordAuditEvents } from '../../../common/audit/repository';
import { deleteUserSessions } from '../../registry/sessions/repository';
import { listRedemptions } from '../../rewards/coins/repository';
import { deleteFiles } from '../../../common/files/service';
import { getUser, lockUser, updateUser } from '../../registry/users/repository';
import { assertNotLastStaff, eraseIdentity } from '../accounts/service';
import { erasePersonalRecords } from './erasePersonalRecords';

/** Ends every session. A repeated request keeps the first due date. */
export function requestDeletion(
  { database, clock }: Dependencies,
  actorId: string,
  userId: string,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await assertNotLastStaff(transaction, user);
    if (!user.deletionRequestedAt) {
      await updateUser(transaction, userId, { deletionRequestedAt: toTimestamp(clock.now()) });
      await recordAuditEvents(transaction, actorId, 'deletion_requested', { userId });
    }
    await deleteUserSessions(transaction, userId);
    return getUser(transaction, userId);
  });
}

export function cancelDeletion({ database }: Dependencies, userId: string): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    if ((await lockUser(transaction, userId)).deletionRequestedAt) {
      await updateUser(transaction, userId, { deletionRequestedAt: null });
      await recordAuditEvents(transaction, userId, 'deletion_cancelled', { userId });
    }
    return getUser(transaction, userId);
  });
}

export async function completeDeletion(
  dependencies: Dependencies,
  actorId: string,
  userId: string,
): Promise<void> {
  const fileKeys = await dependencies.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await assertNotLastStaff(transaction, user);
    if (!user.deletionRequestedAt) throw new AppError('STATUS_CONFLICT');
    const pending = await listRedemptions(transaction, { userId, status: 'pending', limit: 1 });
    if (pending.items.length > 0) throw new AppError('REDEMPTION_PENDING');
    await eraseIdentity(transaction, userId);
    await recordAuditEvents(transaction, actorId, 'deletion_completed', { userId });
    return erasePersonalRecords(transaction, user, toTimestamp(dependencies.clock.now()));
  });
  await deleteFiles(dependencies, fileKeys);
}
