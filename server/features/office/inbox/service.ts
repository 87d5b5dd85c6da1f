import type { PageQuery } from '../../../../contracts/schemas/common';
import type {
  NotificationPage,
  NotificationSelection,
  UnreadCounts,
} from '../../../../contracts/schemas/notifications';
import { runChange } from '../../../common/idempotency/runChange';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '../../../common/notifications/inboxRepository';
import type { Dependencies } from '../../../config/dependencies';
import type { Actor } from '../../../utils/authorization';
import { createValidationError } from '../../../utils/errors';

export async function getInboxPage(
  { database, clock }: Dependencies,
  actor: Actor,
  page: PageQuery,
): Promise<NotificationPage> {
  const nowMs = clock.now();
  return {
    ...(await listNotifications(database, actor.id, page, nowMs)),
    ...(await countUnreadNotifications(database, actor.id, nowMs)),
  };
}

/** Ignores an id that is expired, already read or another account's. */
export function markSelectionRead(
  dependencies: Dependencies,
  actor: Actor,
  selection: NotificationSelection,
): Promise<UnreadCounts> {
  if (!selection.notificationIds && !selection.kinds)
    throw createValidationError('notificationIds', 'or kinds is required');
  const nowMs = dependencies.clock.now();
  return runChange(dependencies, actor, async (transaction) => {
    await markNotificationsRead(transaction, actor.id, selection, nowMs);
    return countUnreadNotifications(transaction, actor.id, nowMs);
  });
}
