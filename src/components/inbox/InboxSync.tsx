import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { SECOND_MS } from '../../../contracts/calendar';
import { useAccount } from '../../contexts/AccountContext';
import { useInbox, useInboxActions, useInboxRevisionSync } from '../../hooks/useInbox';
import { useLastChangeTime } from '../../hooks/useServerTime';
import { getKindDefinition, getNotificationRoute } from './notificationKinds';

/** The server's time is estimated from a header with whole seconds. */
const CLOCK_TOLERANCE_MS = 3 * SECOND_MS;

/** Returns the open screen in the form of a notification's route, or null for another user's. */
function useCurrentRoute(): string | null {
  const pathname = usePathname();
  const { segment = 'ledger', userId } = useGlobalSearchParams<{
    segment?: string;
    userId?: string;
  }>();
  const { user } = useAccount();
  if (userId && userId !== user.id) return null;
  return pathname === '/rewards' ? `${pathname}?segment=${segment}` : pathname;
}

/** Keeps the inbox current on every screen, and clears a tab's badge when its subject is opened. */
export function InboxSync(): ReactNode {
  const { data: notifications } = useInbox({ enabled: true });
  const { markAsRead } = useInboxActions();
  useInboxRevisionSync();

  const route = useCurrentRoute();
  const getOpenedAtMs = useLastChangeTime(route);
  useEffect(() => {
    // What is created on a screen that is already open stays unread: nobody may be looking.
    const cutoffMs = getOpenedAtMs() + CLOCK_TOLERANCE_MS;
    markAsRead(
      (notifications ?? []).filter(
        (item) =>
          getKindDefinition(item.kind).tabPath &&
          getNotificationRoute(item) === route &&
          Date.parse(item.createdAt) <= cutoffMs,
      ),
    );
  }, [route, notifications, getOpenedAtMs, markAsRead]);
  return null;
}
