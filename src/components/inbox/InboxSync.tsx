import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useInbox, useInboxActions, useInboxRevisionSync } from '../../hooks/useInbox';
import { getKindDefinition, getNotificationRoute } from './notificationKinds';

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
  const lastRouteRef = useRef(route);
  useEffect(() => {
    // What arrives on a screen that is already open stays unread: nobody may be looking.
    if (route === lastRouteRef.current || !notifications) return;
    lastRouteRef.current = route;
    markAsRead(
      notifications.filter(
        (item) => getKindDefinition(item.kind).tabPath && getNotificationRoute(item) === route,
      ),
    );
  }, [route, notifications, markAsRead]);
  return null;
}
