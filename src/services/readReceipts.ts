/** Notifications that were read on this device, until the server knows. The query cache stores them. */
import {
  queryOptions,
  skipToken,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { MAX_COUNT } from '../../contracts/limits';
import type { NotificationPage } from '../../contracts/schemas/notifications';
import type { HttpClient } from './api/httpClient';
import { markNotificationsRead } from './api/notifications';

/** `readAt` by notification id. */
type ReadReceipts = Record<string, string>;

export const READ_RECEIPTS_QUERY = queryOptions<ReadReceipts>({
  queryKey: ['readReceipts'],
  queryFn: skipToken,
  gcTime: Infinity,
  meta: { isPersisted: true },
});

/** Returns `pages` as the server will send them once it has `receipts`. */
export function applyReadReceipts(
  pages: NotificationPage[],
  receipts: ReadReceipts = {},
): NotificationPage[] {
  const readItems = pages
    .flatMap(({ items }) => items)
    .filter(({ id, readAt }) => !readAt && receipts[id]);
  return pages.map((page) => {
    const unreadCountByKind = { ...page.unreadCountByKind };
    for (const { kind } of readItems)
      unreadCountByKind[kind] = Math.max(0, (unreadCountByKind[kind] ?? 0) - 1);
    return {
      ...page,
      items: page.items.map((item) => ({
        ...item,
        readAt: item.readAt ?? receipts[item.id] ?? null,
      })),
      unreadCount: Math.max(0, page.unreadCount - readItems.length),
      unreadCountByKind,
    };
  });
}

/** Sends up to MAX_COUNT stored receipts, and moves them into the cached inbox. */
export async function sendReadReceipts(http: HttpClient, queryClient: QueryClient): Promise<void> {
  const { queryKey } = READ_RECEIPTS_QUERY;
  const receipts = queryClient.getQueryData(queryKey) ?? {};
  const notificationIds = Object.keys(receipts).slice(0, MAX_COUNT);
  if (notificationIds.length === 0) return;
  await markNotificationsRead(http, { notificationIds });
  queryClient.setQueriesData<InfiniteData<NotificationPage>>(
    { queryKey: ['notifications'] },
    (data) => data && { ...data, pages: applyReadReceipts(data.pages, receipts) },
  );
  queryClient.setQueryData(queryKey, (current = {}) =>
    Object.fromEntries(Object.entries(current).filter(([id]) => !notificationIds.includes(id))),
  );
}
